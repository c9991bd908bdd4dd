"""Who may upload what, for each purpose."""

from dataclasses import dataclass

from promyk.accounts.models import Role
from promyk.errors import ForbiddenError
from promyk.media.models import MediaKind, MediaPurpose

MEBIBYTE = 1024 * 1024


@dataclass(frozen=True)
class MediaPolicy:
    uploader_roles: set[Role]
    # A kind that is absent is refused.
    max_bytes_by_kind: dict[MediaKind, int]
    max_duration_seconds: int | None = None
    # Whether any signed-in user may read the file once it is attached.
    is_shared: bool = False

    @property
    def max_bytes(self) -> int:
        return max(self.max_bytes_by_kind.values())


POLICIES = {
    MediaPurpose.TICKET_ATTACHMENT: MediaPolicy(
        uploader_roles={Role.CUSTOMER, Role.STAFF},
        max_bytes_by_kind={MediaKind.IMAGE: 2 * MEBIBYTE, MediaKind.VIDEO: 50 * MEBIBYTE},
        max_duration_seconds=60,
    ),
    MediaPurpose.DOCUMENT: MediaPolicy(
        uploader_roles={Role.STAFF},
        max_bytes_by_kind={MediaKind.IMAGE: 20 * MEBIBYTE, MediaKind.PDF: 20 * MEBIBYTE},
    ),
    MediaPurpose.REWARD_IMAGE: MediaPolicy(
        uploader_roles={Role.STAFF},
        max_bytes_by_kind={MediaKind.IMAGE: 5 * MEBIBYTE},
        is_shared=True,
    ),
    MediaPurpose.KNOWLEDGE_FILE: MediaPolicy(
        uploader_roles={Role.STAFF},
        max_bytes_by_kind={
            MediaKind.IMAGE: 5 * MEBIBYTE,
            MediaKind.PDF: 20 * MEBIBYTE,
            MediaKind.VIDEO: 200 * MEBIBYTE,
        },
        is_shared=True,
    ),
}


def get_max_upload_bytes(role: Role) -> int:
    """The limit that applies before the purpose is known: that field can follow the file."""
    limits = [policy.max_bytes for policy in POLICIES.values() if role in policy.uploader_roles]
    if not limits:
        raise ForbiddenError(f"role {role} may not upload files")
    return max(limits)
