"""Staff's changes to the catalog. Entries are deactivated, never deleted."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.catalog.models import ProductRow, SubsidyProgramRow
from promyk.catalog.product_keys import build_product_key
from promyk.catalog.schemas.catalog import Company
from promyk.catalog.schemas.energy_prices import EnergyPrices
from promyk.catalog.schemas.enums import ProductCategory
from promyk.catalog.schemas.products import BaseProduct, Product, ProductPage
from promyk.catalog.schemas.subsidies import SubsidyProgram
from promyk.catalog.service import (
    build_product_columns,
    build_program_columns,
    fetch_products,
    fetch_programs,
    start_catalog_change,
)
from promyk.clock import get_business_date
from promyk.errors import ConflictError, ErrorCode, NotFoundError
from promyk.pagination import Page, PageRequest, fetch_page
from promyk.search import match_search


class _StoredProduct(BaseProduct):
    """A product of any category, since fetch_page needs a class and Product is a union."""

    category: ProductCategory
    specs: dict[str, Any]


async def list_products(
    session: AsyncSession, category: ProductCategory | None, search: str, page_request: PageRequest
) -> ProductPage:
    statement = select(ProductRow).where(match_search(ProductRow.search_text, search))
    if category is not None:
        statement = statement.where(ProductRow.category == category)

    page = await fetch_page(
        session,
        statement,
        page_request,
        item_schema=_StoredProduct,
        sort_keys=(ProductRow.category, ProductRow.brand, ProductRow.power_kw, ProductRow.model),
        descending=False,
    )
    return ProductPage.model_validate(page.model_dump())


async def fetch_product(session: AsyncSession, product_id: UUID) -> Product:
    products = await fetch_products(session, ProductRow.id == product_id)
    if not products:
        raise NotFoundError(f"Product {product_id} does not exist")
    return products[0]


async def save_product(session: AsyncSession, product: Product) -> None:
    state = await start_catalog_change(session)

    key = build_product_key(product.category, product.brand, product.model)
    if await fetch_products(session, ProductRow.key == key, ProductRow.id != product.id):
        raise ConflictError(
            "Another product has the same category, brand and model",
            code=ErrorCode.DUPLICATE_PRODUCT,
            fields={"model": "Already in the catalog"},
        )

    await upsert_products(session, [product])
    state.updated_on = get_business_date()


async def upsert_products(session: AsyncSession, products: Sequence[Product]) -> None:
    """Write at least one product. The caller has called start_catalog_change."""
    rows = [build_product_columns(product) for product in products]
    statement = insert(ProductRow)
    new_values = {name: statement.excluded[name] for name in rows[0]}
    await session.execute(
        statement.on_conflict_do_update(index_elements=[ProductRow.id], set_=new_values), rows
    )


async def list_programs(session: AsyncSession, page_request: PageRequest) -> Page[SubsidyProgram]:
    return await fetch_page(
        session,
        select(SubsidyProgramRow),
        page_request,
        item_schema=SubsidyProgram,
        sort_keys=(SubsidyProgramRow.name, SubsidyProgramRow.id),
        descending=False,
    )


async def fetch_program(session: AsyncSession, program_id: UUID) -> SubsidyProgram:
    programs = await fetch_programs(session, SubsidyProgramRow.id == program_id)
    if not programs:
        raise NotFoundError(f"Subsidy programme {program_id} does not exist")
    return programs[0]


async def save_program(session: AsyncSession, program: SubsidyProgram) -> None:
    state = await start_catalog_change(session)
    await session.merge(SubsidyProgramRow(**build_program_columns(program)))
    state.updated_on = get_business_date()


async def save_energy_prices(session: AsyncSession, energy_prices: EnergyPrices) -> None:
    state = await start_catalog_change(session)
    state.energy_prices = energy_prices.model_dump()
    state.updated_on = get_business_date()


async def save_company(session: AsyncSession, company: Company) -> None:
    state = await start_catalog_change(session)
    state.company = company.model_dump()
