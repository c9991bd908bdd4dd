"""Create installations, tickets and push, and make customers searchable."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "service"
down_revision = "sales_totals"


def upgrade() -> None:
    op.create_table(
        "installations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "heat_pump", "pv", "ac", "heating", name="quotetype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("equipment", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("installed_on", sa.Date(), nullable=False),
        sa.Column("warranty_until", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["profiles.id"],
            name=op.f("fk_installations_customer_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_installations")),
    )
    op.create_index(
        op.f("ix_installations_customer_id_installed_on_id"),
        "installations",
        ["customer_id", "installed_on", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_installations_installed_on_id"),
        "installations",
        ["installed_on", "id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_key"], ["media_files.file_key"], name=op.f("fk_documents_file_key")
        ),
        sa.ForeignKeyConstraint(
            ["installation_id"], ["installations.id"], name=op.f("fk_documents_installation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("file_key", name=op.f("uq_documents_file_key")),
    )
    op.create_index(
        op.f("ix_documents_installation_id"), "documents", ["installation_id"], unique=False
    )
    op.create_table(
        "push_devices",
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("auth_session_id", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_push_devices_token")),
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "no_heat",
                "error_code",
                "leak",
                "noise",
                "other",
                name="ticketcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "assigned",
                "scheduled",
                "in_progress",
                "resolved",
                "closed",
                name="ticketstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("technician_name", sa.Text(), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "is_open",
            sa.Boolean(),
            sa.Computed("status NOT IN ('resolved', 'closed')", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "is_urgent",
            sa.Boolean(),
            sa.Computed(
                "category IN ('no_heat', 'leak') AND status NOT IN ('resolved', 'closed')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("has_customer_reply", sa.Boolean(), nullable=False),
        sa.Column("customer_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_id", sa.Uuid(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"],
            ["profiles.id"],
            name=op.f("fk_tickets_customer_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["installation_id"], ["installations.id"], name=op.f("fk_tickets_installation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint("number", name=op.f("uq_tickets_number")),
    )
    op.create_index(
        op.f("ix_tickets_customer_id_is_open_number"),
        "tickets",
        ["customer_id", "is_open", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_installation_id"), "tickets", ["installation_id"], unique=False
    )
    op.create_index(
        "ix_tickets_queue", "tickets", ["is_urgent", "customer_activity_at", "number"], unique=False
    )
    op.create_index(
        "ix_tickets_queue_by_category",
        "tickets",
        ["category", "is_urgent", "customer_activity_at", "number"],
        unique=False,
    )
    op.create_index(
        "ix_tickets_queue_by_status",
        "tickets",
        ["status", "is_urgent", "customer_activity_at", "number"],
        unique=False,
    )
    op.create_index(
        "ix_tickets_queue_by_status_and_category",
        "tickets",
        ["status", "category", "is_urgent", "customer_activity_at", "number"],
        unique=False,
    )
    op.create_index(
        "ix_tickets_queue_open",
        "tickets",
        ["is_urgent", "customer_activity_at", "number"],
        unique=False,
        postgresql_where=sa.text("is_open"),
    )
    op.create_index(
        "ix_tickets_queue_open_by_category",
        "tickets",
        ["category", "is_urgent", "customer_activity_at", "number"],
        unique=False,
        postgresql_where=sa.text("is_open"),
    )
    op.create_index(
        "ix_tickets_queue_replied",
        "tickets",
        ["is_urgent", "customer_activity_at", "number"],
        unique=False,
        postgresql_where=sa.text("has_customer_reply"),
    )
    op.create_index(
        "ix_tickets_search_text",
        "tickets",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "pending_pushes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["push_devices.auth_session_id"],
            name=op.f("fk_pending_pushes_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_pushes")),
    )
    op.create_index(
        op.f("ix_pending_pushes_device_id"), "pending_pushes", ["device_id"], unique=False
    )
    op.create_index(
        op.f("ix_pending_pushes_next_attempt_at"),
        "pending_pushes",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "ticket_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_key"], ["media_files.file_key"], name=op.f("fk_ticket_attachments_file_key")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_attachments_ticket_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_attachments")),
        sa.UniqueConstraint("file_key", name=op.f("uq_ticket_attachments_file_key")),
    )
    op.create_index(
        op.f("ix_ticket_attachments_ticket_id"), "ticket_attachments", ["ticket_id"], unique=False
    )
    op.create_table(
        "ticket_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "author_role",
            sa.Enum("customer", "sales", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("status", "message", name="ticketeventkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "assigned",
                "scheduled",
                "in_progress",
                "resolved",
                "closed",
                name="ticketstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["profiles.id"],
            name=op.f("fk_ticket_events_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_events_ticket_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_events")),
    )
    op.create_index(
        op.f("ix_ticket_events_author_id"), "ticket_events", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_ticket_events_ticket_id"), "ticket_events", ["ticket_id"], unique=False
    )
    op.add_column(
        "profiles",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(coalesce(full_name, '') || ' ' || coalesce(phone, '') "
                "|| ' ' || coalesce(email, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_profiles_role_created_at_id"),
        "profiles",
        ["role", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_profiles_search_text",
        "profiles",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_index(
        "ix_profiles_search_text",
        table_name="profiles",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_profiles_role_created_at_id"), table_name="profiles")
    op.drop_column("profiles", "search_text")
    op.drop_index(op.f("ix_ticket_events_ticket_id"), table_name="ticket_events")
    op.drop_index(op.f("ix_ticket_events_author_id"), table_name="ticket_events")
    op.drop_table("ticket_events")
    op.drop_index(op.f("ix_ticket_attachments_ticket_id"), table_name="ticket_attachments")
    op.drop_table("ticket_attachments")
    op.drop_index(op.f("ix_pending_pushes_next_attempt_at"), table_name="pending_pushes")
    op.drop_index(op.f("ix_pending_pushes_device_id"), table_name="pending_pushes")
    op.drop_table("pending_pushes")
    op.drop_index(
        "ix_tickets_search_text",
        table_name="tickets",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_tickets_queue_replied",
        table_name="tickets",
        postgresql_where=sa.text("has_customer_reply"),
    )
    op.drop_index(
        "ix_tickets_queue_open_by_category",
        table_name="tickets",
        postgresql_where=sa.text("is_open"),
    )
    op.drop_index(
        "ix_tickets_queue_open", table_name="tickets", postgresql_where=sa.text("is_open")
    )
    op.drop_index("ix_tickets_queue_by_status_and_category", table_name="tickets")
    op.drop_index("ix_tickets_queue_by_status", table_name="tickets")
    op.drop_index("ix_tickets_queue_by_category", table_name="tickets")
    op.drop_index("ix_tickets_queue", table_name="tickets")
    op.drop_index(op.f("ix_tickets_installation_id"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_customer_id_is_open_number"), table_name="tickets")
    op.drop_table("tickets")
    op.drop_table("push_devices")
    op.drop_index(op.f("ix_documents_installation_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_installations_installed_on_id"), table_name="installations")
    op.drop_index(op.f("ix_installations_customer_id_installed_on_id"), table_name="installations")
    op.drop_table("installations")
