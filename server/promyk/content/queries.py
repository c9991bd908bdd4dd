import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, and_, cast, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, QueryableAttribute, joinedload

from promyk.accounts.models import Language, Profile, Role
from promyk.content.models import ContentKind, ContentRow
from promyk.content.schemas import Content, ContentSummary
from promyk.errors import NotFoundError
from promyk.pagination import Page, PageRequest, SortKeys, fetch_page
from promyk.search import match_search, split_search_terms

# Trigram word similarity is too loose for shorter terms: "pomp" would find "pomoc".
MIN_SIMILARITY_TERM_LENGTH = 5

SearchText = ColumnElement[str] | QueryableAttribute[str]

_FINAL_VOWEL = re.compile(r"(?<=\w{3})[aąeęiouy]$", re.IGNORECASE)
_SUMMARY_COLUMNS = [getattr(ContentRow, name) for name in ContentSummary.model_fields]


@dataclass(frozen=True)
class ContentFilter:
    kind: ContentKind | None
    language: Language | None
    search: str
    include_drafts: bool


async def list_content(
    session: AsyncSession, content_filter: ContentFilter, page_request: PageRequest
) -> Page[ContentSummary]:
    """Newest first. A search lists the matches in the title before the other matches."""
    conditions = [_match_inflected_words(ContentRow.search_text, content_filter.search)]
    if content_filter.kind is not None:
        conditions.append(ContentRow.kind == content_filter.kind)
    if content_filter.language is not None:
        conditions.append(ContentRow.language == content_filter.language)
    if not content_filter.include_drafts:
        conditions.append(ContentRow.is_published.expression)

    title_text = func.normalize_search_text(ContentRow.title, type_=ContentRow.title.type)
    rank = cast(_match_inflected_words(title_text, content_filter.search), Integer).label("rank")
    date_keys = (ContentRow.published_at, ContentRow.id)
    sort_keys: SortKeys = (rank, *date_keys) if content_filter.search else date_keys

    return await fetch_page(
        session,
        select(Bundle("content", *_SUMMARY_COLUMNS, rank)).where(*conditions),
        page_request,
        item_schema=ContentSummary,
        sort_keys=sort_keys,
    )


async def fetch_content(session: AsyncSession, user: Profile, content_id: UUID) -> Content:
    content = await session.get(
        ContentRow, content_id, options=[joinedload(ContentRow.file)], populate_existing=True
    )
    if content is None or not (content.is_published or user.role is Role.STAFF):
        raise NotFoundError(f"Content {content_id} does not exist or is not published")
    return Content.model_validate(content)


def _match_inflected_words(search_text: SearchText, search: str) -> ColumnElement[bool]:
    """PostgreSQL has no Polish stemmer, so "pompa" finds "pompy" by approximation."""
    return and_(true(), *(_match_term(search_text, term) for term in split_search_terms(search)))


def _match_term(search_text: SearchText, term: str) -> ColumnElement[bool]:
    contains_stem = match_search(search_text, _FINAL_VOWEL.sub("", term))
    if len(term) < MIN_SIMILARITY_TERM_LENGTH:
        return contains_stem
    return contains_stem | search_text.bool_op("%>")(func.normalize_search_text(term))
