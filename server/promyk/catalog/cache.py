"""Serialises the catalog once per version in each API process."""

import gzip
from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.catalog.models import CatalogState
from promyk.catalog.service import fetch_catalog

_SELECT_VERSION = select(CatalogState.version)


@dataclass(frozen=True)
class SerializedCatalog:
    version: UUID | None
    etag: str
    body: bytes
    gzip_body: bytes


class CatalogCache:
    def __init__(self) -> None:
        self._catalog: SerializedCatalog | None = None

    async def fetch_current(self, session: AsyncSession) -> SerializedCatalog:
        # The version is read first, so a concurrent change can only make the body newer than it.
        version = await session.scalar(_SELECT_VERSION)
        if self._catalog is None or self._catalog.version != version:
            body = (await fetch_catalog(session)).model_dump_json().encode()
            etag = f'"{sha256(body).hexdigest()}"'
            self._catalog = SerializedCatalog(version, etag, body, gzip.compress(body))
        return self._catalog
