"""Reads the starter articles: articles.toml holds the metadata, LANGUAGE/SLUG.md each body."""

import tomllib
from pathlib import Path
from typing import Any
from uuid import UUID, uuid5

from promyk.accounts.models import Language
from promyk.content.models import ContentKind
from promyk.content.schemas import ContentCreate

_DATA_DIRECTORY = Path(__file__).parent
# IDs are derived from the slug, so seeding again recognises articles that staff have edited.
_ID_NAMESPACE = UUID("0b7d5a1e-48c2-4c6f-9d13-7e2a6f90c5b4")


def load_starter_articles() -> list[ContentCreate]:
    """In the order of the list in the app."""
    articles = tomllib.loads((_DATA_DIRECTORY / "articles.toml").read_text(encoding="utf-8"))
    return [
        _parse_article(slug, fields, language)
        for slug, fields in articles.items()
        for language in Language
    ]


def _parse_article(slug: str, fields: dict[str, Any], language: Language) -> ContentCreate:
    return ContentCreate(
        id=uuid5(_ID_NAMESPACE, f"{language}/{slug}"),
        kind=ContentKind.ARTICLE,
        language=language,
        body=(_DATA_DIRECTORY / language / f"{slug}.md").read_text(encoding="utf-8"),
        cover=fields["cover"],
        calculator=fields.get("calculator"),
        is_published=True,
        **fields[language],
    )
