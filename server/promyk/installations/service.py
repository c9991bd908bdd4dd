from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from promyk.accounts.models import Profile, Role
from promyk.customers.access import can_access_customer_record, check_customer_record_access
from promyk.customers.service import fetch_customer
from promyk.errors import ConflictError, ErrorCode, NotFoundError
from promyk.installations.models import DocumentRow, InstallationRow
from promyk.installations.schemas import (
    DocumentCreate,
    Installation,
    InstallationCreate,
    InstallationUpdate,
)
from promyk.media.models import MediaFileRow, MediaPurpose
from promyk.media.service import attach_file, release_files
from promyk.pagination import Page, PagedSelect, PageRequest
from promyk.tombstones.service import lock_row

MAX_DOCUMENT_COUNT = 100

_SELECT_INSTALLATIONS = select(InstallationRow).options(joinedload(InstallationRow.documents))
_SELECT_INSTALLATION = _SELECT_INSTALLATIONS.where(InstallationRow.id == bindparam("id"))
_INSTALLATION_LIST = PagedSelect(
    _SELECT_INSTALLATIONS,
    item_schema=Installation,
    sort_keys=(InstallationRow.installed_on, InstallationRow.id),
)
_CUSTOMER_LIST = _INSTALLATION_LIST.where(InstallationRow.customer_id == bindparam("customer_id"))


async def list_installations(
    session: AsyncSession, user: Profile, customer_id: UUID | None, page_request: PageRequest
) -> Page[Installation]:
    if customer_id is None and user.role is Role.STAFF:
        return await _INSTALLATION_LIST.fetch_page(session, page_request)

    customer_id = customer_id or user.id
    if not can_access_customer_record(user, customer_id):
        return Page(items=[], next_cursor=None)

    return await _CUSTOMER_LIST.fetch_page(session, page_request, customer_id=customer_id)


async def fetch_installation(
    session: AsyncSession, user: Profile, installation_id: UUID
) -> InstallationRow:
    installations = await session.scalars(_SELECT_INSTALLATION, {"id": installation_id})
    installation = installations.unique().one_or_none()
    if installation is None:
        raise NotFoundError(f"Installation {installation_id} does not exist")

    check_customer_record_access(user, installation.customer_id)
    return installation


async def lock_installation(
    session: AsyncSession, staff: Profile, installation_id: UUID
) -> InstallationRow:
    await lock_row(session, InstallationRow, installation_id)
    return await fetch_installation(session, staff, installation_id)


async def create_installation(
    session: AsyncSession, staff: Profile, body: InstallationCreate
) -> InstallationRow:
    """A replay returns the stored installation."""
    if await lock_row(session, InstallationRow, body.id) is None:
        await fetch_customer(session, body.customer_id)
        session.add(InstallationRow(**body.model_dump()))
    return await fetch_installation(session, staff, body.id)


async def update_installation(
    session: AsyncSession, staff: Profile, installation_id: UUID, body: InstallationUpdate
) -> InstallationRow:
    installation = await lock_installation(session, staff, installation_id)
    for name, value in body.model_dump().items():
        setattr(installation, name, value)
    return installation


async def add_document(
    session: AsyncSession, staff: Profile, installation_id: UUID, body: DocumentCreate
) -> InstallationRow:
    installation = await lock_installation(session, staff, installation_id)
    if stored_document := await session.get(DocumentRow, body.id):
        if stored_document.installation_id != installation.id:
            raise ConflictError(f"Document {body.id} belongs to another installation")
        return installation

    if len(installation.documents) >= MAX_DOCUMENT_COUNT:
        raise ConflictError(
            f"An installation has at most {MAX_DOCUMENT_COUNT} documents",
            code=ErrorCode.TOO_MANY_FILES,
        )

    media_file = await attach_file(
        session, staff, body.file_key, MediaPurpose.DOCUMENT, customer_id=installation.customer_id
    )
    installation.documents.insert(0, DocumentRow(id=body.id, title=body.title, file=media_file))
    await session.flush()
    return installation


async def remove_document(
    session: AsyncSession, staff: Profile, installation_id: UUID, document_id: UUID
) -> InstallationRow:
    installation = await lock_installation(session, staff, installation_id)
    document = await session.get(DocumentRow, document_id)

    if document is not None and document in installation.documents:
        installation.documents.remove(document)
        await release_files(session, MediaFileRow.file_key == document.file_key)
    return installation
