from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.uploads import upload_demo_file
from promyk.accounts.models import Language, Profile
from promyk.catalog.schemas.enums import QuoteType
from promyk.content.models import ContentCover, ContentKind, ContentRow
from promyk.content.schemas import ContentCreate
from promyk.content.service import create_content, seed_content
from promyk.media.models import MediaPurpose
from promyk.settings import Settings

PUBLICATION_INTERVAL = timedelta(days=6)

# File name, kind, calculator, cover, and the title and summary by language. Oldest first.
ITEMS = [
    (
        "solar-day.{language}.mp4",
        ContentKind.VIDEO,
        QuoteType.PV,
        ContentCover.BATTERY,
        {
            "pl": ("Doba z panelami i magazynem", "Dokąd płynie prąd od świtu do nocy."),
            "en": ("A day with solar and a battery", "Where the power goes from dawn to night."),
        },
    ),
    (
        "heat-pump-cycle.{language}.mp4",
        ContentKind.VIDEO,
        QuoteType.HEAT_PUMP,
        ContentCover.HEAT_PUMP,
        {
            "pl": ("Jak działa pompa ciepła", "Cztery kroki od mroźnego powietrza do ciepła."),
            "en": ("How a heat pump works", "Four steps from frosty air to a warm house."),
        },
    ),
    (
        "installation-day.{language}.pdf",
        ContentKind.GUIDE,
        QuoteType.PV,
        ContentCover.PV,
        {
            "pl": ("Montaż fotowoltaiki krok po kroku", "Co przygotować i o co zapytać ekipę."),
            "en": ("Solar installation, step by step", "What to prepare and what to ask."),
        },
    ),
    (
        "winter-checklist.{language}.pdf",
        ContentKind.GUIDE,
        QuoteType.HEAT_PUMP,
        ContentCover.SERVICE,
        {
            "pl": ("Pompa ciepła przed zimą", "Lista kontrolna na pół godziny."),
            "en": ("Your heat pump before winter", "A half-hour checklist."),
        },
    ),
]


async def load_content(session: AsyncSession, settings: Settings, staff: Profile) -> None:
    for file_name, kind, calculator, cover, texts in ITEMS:
        for language in Language:
            title, summary = texts[language]
            name = file_name.format(language=language)
            file_key = upload_demo_file(session, settings, staff, name, MediaPurpose.KNOWLEDGE_FILE)
            body = ContentCreate(
                id=uuid4(),
                kind=kind,
                language=language,
                title=title,
                summary=summary,
                file_key=file_key,
                cover=cover,
                calculator=calculator,
                tags=[],
                is_published=True,
            )
            await create_content(session, staff, body)

    await seed_content(session)
    await _backdate_content(session)


async def _backdate_content(session: AsyncSession) -> None:
    """Spaces each language's items PUBLICATION_INTERVAL apart and keeps their order."""
    for language in Language:
        rows = await session.scalars(
            select(ContentRow)
            .where(ContentRow.language == language)
            .order_by(ContentRow.published_at.desc())
        )
        for index, row in enumerate(rows, start=1):
            row.published_at -= index * PUBLICATION_INTERVAL
