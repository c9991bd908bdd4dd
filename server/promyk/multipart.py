"""Shared by routes that take a file.

They read the form themselves, since a File parameter makes FastAPI read the whole body before it
authenticates the caller.
"""

from typing import Annotated, Any

from fastapi import Depends, Request
from starlette.datastructures import FormData, UploadFile

from promyk.accounts.dependencies import BearerCredentials, get_current_auth_session
from promyk.accounts.models import Profile
from promyk.errors import InvalidInputError
from promyk.settings import AppSettings

MULTIPART_OVERHEAD_BYTES = 16 * 1024


async def get_uploader(
    request: Request, credentials: BearerCredentials, settings: AppSettings
) -> Profile:
    # A request-long session would hold a pooled connection for the whole transfer.
    async with request.app.state.session_factory() as session:
        return (await get_current_auth_session(credentials, session, settings)).profile


Uploader = Annotated[Profile, Depends(get_uploader)]


def get_file_part(form: FormData) -> UploadFile:
    file = form.get("file")
    if not isinstance(file, UploadFile):
        raise InvalidInputError("The form has no file part", fields={"file": "Field required"})
    return file


def describe_form(schema: dict[str, Any]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route whose form has this JSON schema."""
    content = {"multipart/form-data": {"schema": schema}}
    return {"requestBody": {"required": True, "content": content}}
