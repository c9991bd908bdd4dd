from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from promyk.catalog.schemas.enums import ProductCategory
from promyk.database import Base, UuidPrimaryKey
from promyk.search import create_search_column, create_search_index

CATALOG_STATE_ID = 1


class ProductRow(Base):
    __tablename__ = "products"
    __table_args__ = (
        Index(None, "category", "brand", "power_kw", "model"),
        create_search_index(__tablename__),
    )

    id: Mapped[UuidPrimaryKey]
    category: Mapped[ProductCategory]
    brand: Mapped[str]
    model: Mapped[str]
    power_kw: Mapped[float]
    price_pln: Mapped[Decimal]
    specs: Mapped[dict[str, Any]]
    active: Mapped[bool]
    # See build_product_key.
    key: Mapped[str] = mapped_column(unique=True)
    search_text: Mapped[str] = create_search_column("brand", "model", "specs ->> 'series'")


class SubsidyProgramRow(Base):
    __tablename__ = "subsidy_programs"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    applies_to: Mapped[list[str]] = mapped_column(ARRAY(Text))
    rule: Mapped[dict[str, Any]]
    valid_from: Mapped[date]
    valid_to: Mapped[date]
    active: Mapped[bool]
    conditions: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    income_limit: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class CatalogState(Base):
    """A single row, created by the first change to the catalog."""

    __tablename__ = "catalog_state"
    __table_args__ = (CheckConstraint(f"id = {CATALOG_STATE_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # Random, not a counter, so that a restored backup cannot reuse a version that is cached.
    version: Mapped[UUID]
    updated_on: Mapped[date]
    energy_prices: Mapped[dict[str, Any]]
    company: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
