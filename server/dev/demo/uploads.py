from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile
from promyk.media.models import MediaPurpose
from promyk.media.schemas import UploadFields
from promyk.media.uploads import store_file
from promyk.settings import Settings

FILES_DIRECTORY = Path(__file__).parent / "files"


def upload_demo_file(
    session: AsyncSession, settings: Settings, staff: Profile, name: str, purpose: MediaPurpose
) -> str:
    """Store a file of FILES_DIRECTORY and return its key."""
    with (FILES_DIRECTORY / name).open("rb") as source:
        media_file = store_file(settings, staff, UploadFields(purpose=purpose, name=name), source)
    session.add(media_file)
    return media_file.file_key
