from uuid import UUID

from fastapi import APIRouter

from promyk.accounts.dependencies import CurrentStaff, CurrentUser
from promyk.accounts.models import Language
from promyk.content import queries, service
from promyk.content.models import ContentKind
from promyk.content.queries import ContentFilter
from promyk.content.schemas import Content, ContentCreate, ContentSummary, ContentUpdate
from promyk.database import DatabaseSession
from promyk.pagination import Page, Pagination
from promyk.search import SearchQuery

router = APIRouter(tags=["content"])


@router.get("/content")
async def list_content(
    session: DatabaseSession,
    user: CurrentUser,
    page: Pagination,
    kind: ContentKind | None = None,
    language: Language | None = None,
    search: SearchQuery = "",
) -> Page[ContentSummary]:
    """Published content in `language`, which defaults to the language of the profile."""
    content_filter = ContentFilter(kind, language or user.language, search, include_drafts=False)
    return await queries.list_content(session, content_filter, page)


@router.get("/content/{content_id}")
async def get_content(content_id: UUID, session: DatabaseSession, user: CurrentUser) -> Content:
    return await queries.fetch_content(session, user, content_id)


@router.get("/staff/content")
async def list_staff_content(
    session: DatabaseSession,
    _user: CurrentStaff,
    page: Pagination,
    kind: ContentKind | None = None,
    language: Language | None = None,
    search: SearchQuery = "",
) -> Page[ContentSummary]:
    """Drafts too, in every language unless `language` is given."""
    content_filter = ContentFilter(kind, language, search, include_drafts=True)
    return await queries.list_content(session, content_filter, page)


@router.post("/staff/content", status_code=201)
async def create_content(
    body: ContentCreate, session: DatabaseSession, user: CurrentStaff
) -> Content:
    """A replay returns the stored content."""
    await service.create_content(session, user, body)
    return await queries.fetch_content(session, user, body.id)


@router.put("/staff/content/{content_id}")
async def update_content(
    content_id: UUID, body: ContentUpdate, session: DatabaseSession, user: CurrentStaff
) -> Content:
    await service.update_content(session, user, content_id, body)
    return await queries.fetch_content(session, user, content_id)


@router.delete("/staff/content/{content_id}", status_code=204)
async def delete_content(content_id: UUID, session: DatabaseSession, _user: CurrentStaff) -> None:
    await service.delete_content(session, content_id)
