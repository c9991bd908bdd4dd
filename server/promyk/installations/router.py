from uuid import UUID

from fastapi import APIRouter

from promyk.accounts.dependencies import CurrentStaff, CurrentUser
from promyk.database import DatabaseSession
from promyk.installations import service
from promyk.installations.schemas import (
    DocumentCreate,
    Installation,
    InstallationCreate,
    InstallationUpdate,
)
from promyk.pagination import Page, Pagination

router = APIRouter(tags=["installations"])


@router.get("/installations")
async def list_installations(
    session: DatabaseSession, user: CurrentUser, page: Pagination, customer_id: UUID | None = None
) -> Page[Installation]:
    """Newest first: a verified customer's own installations, or everyone's for staff."""
    return await service.list_installations(session, user, customer_id, page)


@router.get("/installations/{installation_id}")
async def get_installation(
    installation_id: UUID, session: DatabaseSession, user: CurrentUser
) -> Installation:
    installation = await service.fetch_installation(session, user, installation_id)
    return Installation.model_validate(installation)


@router.post("/staff/installations", status_code=201)
async def create_installation(
    body: InstallationCreate, session: DatabaseSession, user: CurrentStaff
) -> Installation:
    """A replay returns the stored installation."""
    return Installation.model_validate(await service.create_installation(session, user, body))


@router.put("/staff/installations/{installation_id}")
async def update_installation(
    installation_id: UUID, body: InstallationUpdate, session: DatabaseSession, user: CurrentStaff
) -> Installation:
    installation = await service.update_installation(session, user, installation_id, body)
    return Installation.model_validate(installation)


@router.post("/staff/installations/{installation_id}/documents", status_code=201)
async def add_document(
    installation_id: UUID, body: DocumentCreate, session: DatabaseSession, user: CurrentStaff
) -> Installation:
    """Attach a file uploaded with the purpose `document`. A replay changes nothing."""
    installation = await service.add_document(session, user, installation_id, body)
    return Installation.model_validate(installation)


@router.delete("/staff/installations/{installation_id}/documents/{document_id}")
async def remove_document(
    installation_id: UUID, document_id: UUID, session: DatabaseSession, user: CurrentStaff
) -> Installation:
    """Delete the document with its file. A replay changes nothing."""
    installation = await service.remove_document(session, user, installation_id, document_id)
    return Installation.model_validate(installation)
