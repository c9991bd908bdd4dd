from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from promyk.accounts.dependencies import CurrentStaff, check_role
from promyk.accounts.models import Role
from promyk.body_limit import set_body_limit
from promyk.catalog.price_list import service
from promyk.catalog.price_list.schemas import PriceListFormat, PriceListReport
from promyk.clock import get_business_date
from promyk.database import DatabaseSession
from promyk.multipart import MULTIPART_OVERHEAD_BYTES, Uploader, describe_form, get_file_part

MAX_FILE_BYTES = 5 * 1024 * 1024

MEDIA_TYPES = {
    PriceListFormat.CSV: "text/csv",
    PriceListFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_OPENAPI = describe_form(
    {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}
)
DOWNLOAD_RESPONSE = {
    "content": {media_type: {"schema": BINARY_SCHEMA} for media_type in MEDIA_TYPES.values()}
}

router = APIRouter(prefix="/staff/price-list", tags=["catalog"])


async def read_staff_upload(request: Request, user: Uploader) -> bytes:
    check_role(user, Role.STAFF)

    set_body_limit(request, MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
    async with request.form(max_files=1) as form:
        return await get_file_part(form).read()


StaffUpload = Annotated[bytes, Depends(read_staff_upload)]


@router.get("", response_class=Response, responses={200: DOWNLOAD_RESPONSE})
async def export_price_list(
    session: DatabaseSession,
    _user: CurrentStaff,
    file_format: Annotated[PriceListFormat, Query(alias="format")],
) -> Response:
    file_name = f"promyk-cennik-{get_business_date()}.{file_format}"
    return Response(
        await service.export_price_list(session, file_format),
        media_type=MEDIA_TYPES[file_format],
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )


@router.post("/preview", openapi_extra=UPLOAD_OPENAPI)
async def preview_price_list(content: StaffUpload, session: DatabaseSession) -> PriceListReport:
    """Report the changes and issues of a CSV or .xlsx file of at most 5 MB. Changes nothing."""
    return await service.preview_price_list(session, content)


@router.post("/import", openapi_extra=UPLOAD_OPENAPI)
async def import_price_list(content: StaffUpload, session: DatabaseSession) -> PriceListReport:
    """Apply the whole file, or answer 422 and change nothing if its preview has an issue."""
    return await service.import_price_list(session, content)
