"""Create the table of media files."""

import sqlalchemy as sa
from alembic import op

revision = "media"
down_revision = "quotes"


def upgrade() -> None:
    op.create_table(
        "media_files",
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "ticket_attachment",
                "document",
                "reward_image",
                "knowledge_file",
                name="mediapurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "uploaded", "attached", "released", name="mediastate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("image", "video", "pdf", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("duration_seconds", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["profiles.id"],
            name=op.f("fk_media_files_customer_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["profiles.id"],
            name=op.f("fk_media_files_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("file_key", name=op.f("pk_media_files")),
        sa.UniqueConstraint(
            "uploader_id", "upload_id", name=op.f("uq_media_files_uploader_id_upload_id")
        ),
    )
    op.create_index(
        op.f("ix_media_files_customer_id"), "media_files", ["customer_id"], unique=False
    )
    op.create_index(
        "ix_media_files_unattached",
        "media_files",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state <> 'attached'"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_media_files_unattached",
        table_name="media_files",
        postgresql_where=sa.text("state <> 'attached'"),
    )
    op.drop_index(op.f("ix_media_files_customer_id"), table_name="media_files")
    op.drop_table("media_files")
