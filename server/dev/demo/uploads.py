from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.media.models import MediaFileRow, MediaPurpose
from promyk.media.schemas import UploadFields
from promyk.media.storage import publish_staged_file
from promyk.media.uploads import stage_file
from promyk.settings import Settings

FILES_DIRECTORY = Path(__file__).parent / "files"


def store_demo_file(
    settings: Settings, staff: Profile, fields: UploadFields, path: Path
) -> MediaFileRow:
    with path.open("rb") as source:
        media_file = stage_file(settings, staff, fields, source)
    publish_staged_file(settings, media_file.file_key)
    return media_file


def upload_demo_file(
    session: AsyncSession, settings: Settings, staff: Profile, name: str, purpose: MediaPurpose
) -> str:
    """Store a file of FILES_DIRECTORY and return its key."""
    fields = UploadFields(purpose=purpose, name=name)
    media_file = store_demo_file(settings, staff, fields, FILES_DIRECTORY / name)
    session.add(media_file)
    return media_file.file_key
