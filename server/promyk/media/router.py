from datetime import timedelta
from typing import Annotated, Any

from fastapi import APIRouter, Path, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile

from promyk.accounts.dependencies import CurrentUser
from promyk.body_limit import set_body_limit
from promyk.database import DatabaseSession, SessionFactory
from promyk.errors import NotFoundError
from promyk.media.models import MediaKind, MediaPurpose
from promyk.media.policies import get_max_upload_bytes
from promyk.media.schemas import FILE_KEY_PATTERN, MediaFile, UploadFields
from promyk.media.service import fetch_readable_file
from promyk.media.storage import get_file_location
from promyk.media.throttle import UploadThrottle
from promyk.media.uploads import save_upload
from promyk.multipart import MULTIPART_OVERHEAD_BYTES, Uploader, describe_form, get_file_part
from promyk.rate_limits.limiter import Limiter, RateLimit
from promyk.settings import AppSettings

UPLOADS_PER_USER = RateLimit("upload_per_user", 100, timedelta(hours=1))

UPLOAD_BODY_SCHEMA = {
    "type": "object",
    "required": ["file", "purpose"],
    "properties": {
        "file": {"type": "string", "format": "binary"},
        "purpose": {"type": "string", "enum": list(MediaPurpose)},
        "name": {"type": "string", "maxLength": 255},
        "upload_id": {"type": "string", "format": "uuid"},
    },
}
BINARY_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {"*/*": {}}}}

router = APIRouter(tags=["media"])

FileKeyPath = Annotated[str, Path(pattern=FILE_KEY_PATTERN)]


def parse_upload_form(form: FormData) -> tuple[UploadFile, UploadFields]:
    file = get_file_part(form)
    values = {name: value for name, value in form.items() if name != "file"}

    try:
        return file, UploadFields.model_validate({"name": file.filename, **values})
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


@router.post("/media", status_code=201, openapi_extra=describe_form(UPLOAD_BODY_SCHEMA))
async def upload_file(
    request: Request, user: Uploader, settings: AppSettings, limiter: Limiter
) -> MediaFile:
    """Store a file to attach to a record. A repeated `upload_id` returns the stored file."""
    session_factory: SessionFactory = request.app.state.session_factory
    throttle: UploadThrottle = request.app.state.upload_throttle
    set_body_limit(request, get_max_upload_bytes(user.role) + MULTIPART_OVERHEAD_BYTES)
    await limiter.count_attempt(UPLOADS_PER_USER, user.id)

    throttled_request = Request(request.scope, throttle.wrap_receive(request.receive))
    field_count = len(UploadFields.model_fields)
    async with throttled_request.form(max_files=1, max_fields=field_count) as form:
        file, fields = parse_upload_form(form)
        media_file = await save_upload(session_factory, settings, user, fields, file.file)
    return MediaFile.model_validate(media_file)


@router.get("/media/{file_key}", response_class=FileResponse, responses=BINARY_RESPONSES)
async def download_file(
    file_key: FileKeyPath, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> FileResponse:
    """Supports the Range header."""
    media_file = await fetch_readable_file(session, user, file_key)
    location = get_file_location(settings, media_file.file_key)
    return FileResponse(location.content_path, media_type=media_file.mime, filename=media_file.name)


@router.get("/media/{file_key}/thumbnail", response_class=FileResponse, responses=BINARY_RESPONSES)
async def download_thumbnail(
    file_key: FileKeyPath, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> FileResponse:
    """A WebP image of at most 640 pixels a side."""
    media_file = await fetch_readable_file(session, user, file_key)
    if media_file.kind is MediaKind.PDF:
        raise NotFoundError("A PDF has no thumbnail")

    location = get_file_location(settings, media_file.file_key)
    return FileResponse(location.thumbnail_path, media_type="image/webp")
