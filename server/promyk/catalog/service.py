"""Reading the catalog, and the parts that every change to it shares."""

from typing import Any
from uuid import uuid4

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.catalog.models import CATALOG_STATE_ID, CatalogState, ProductRow, SubsidyProgramRow
from promyk.catalog.product_keys import build_product_key
from promyk.catalog.schemas.catalog import Catalog, Company
from promyk.catalog.schemas.products import PRODUCT_ADAPTER, Product
from promyk.catalog.schemas.subsidies import SubsidyProgram
from promyk.catalog.starter.loader import (
    STARTER_CATALOG_DATE,
    load_starter_energy_prices,
    load_starter_products,
    load_starter_programs,
)


async def fetch_catalog(session: AsyncSession) -> Catalog:
    state = await session.get(CatalogState, CATALOG_STATE_ID)
    if state is None:
        state = CatalogState(**_build_initial_state())

    return Catalog.model_validate(
        {
            "products": await fetch_products(session, ProductRow.active.is_(True)),
            "subsidy_programs": await fetch_programs(session, SubsidyProgramRow.active.is_(True)),
            "energy_prices": state.energy_prices,
            "company": state.company,
            "updated_on": state.updated_on,
        }
    )


async def fetch_products(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Product]:
    rows = await session.scalars(select(ProductRow).where(*conditions))
    products = [PRODUCT_ADAPTER.validate_python(row, from_attributes=True) for row in rows]
    # Sorted here, because the order of text in SQL depends on the database's locale.
    return sorted(products, key=_get_product_sort_key)


async def fetch_programs(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[SubsidyProgram]:
    rows = await session.scalars(select(SubsidyProgramRow).where(*conditions))
    programs = [SubsidyProgram.model_validate(row) for row in rows]
    return sorted(programs, key=lambda program: (program.name, program.rule.percent, program.id))


async def fetch_company(session: AsyncSession) -> Company | None:
    company = await session.scalar(select(CatalogState.company))
    return None if company is None else Company.model_validate(company)


async def start_catalog_change(session: AsyncSession) -> CatalogState:
    """Give the catalog a new version. The row lock makes concurrent changes run one at a time."""
    statement = (
        insert(CatalogState)
        .values(_build_initial_state())
        .on_conflict_do_update(index_elements=[CatalogState.id], set_={"version": uuid4()})
        .returning(CatalogState)
    )
    return (await session.scalars(statement)).one()


async def seed_catalog(session: AsyncSession) -> int:
    """Add the starter entries that are missing, change no other, and return the number added."""
    await start_catalog_change(session)

    rows_by_model = {
        ProductRow: [build_product_columns(product) for product in load_starter_products()],
        SubsidyProgramRow: [build_program_columns(program) for program in load_starter_programs()],
    }
    added_count = 0
    for model, rows in rows_by_model.items():
        statement = insert(model).on_conflict_do_nothing().returning(model)
        added_count += len((await session.scalars(statement, rows)).all())
    return added_count


def build_product_columns(product: Product) -> dict[str, Any]:
    key = build_product_key(product.category, product.brand, product.model)
    return product.model_dump() | {"key": key}


def build_program_columns(program: SubsidyProgram) -> dict[str, Any]:
    return program.model_dump() | program.model_dump(mode="json", include={"rule", "applies_to"})


def _get_product_sort_key(product: Product) -> tuple[object, ...]:
    return (product.category, product.brand, product.power_kw, product.price_pln, product.model)


def _build_initial_state() -> dict[str, Any]:
    return {
        "id": CATALOG_STATE_ID,
        "version": uuid4(),
        "updated_on": STARTER_CATALOG_DATE,
        "energy_prices": load_starter_energy_prices().model_dump(),
    }
