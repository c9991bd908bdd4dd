from uuid import UUID

from fastapi import APIRouter, Depends

from promyk.accounts.dependencies import require_role
from promyk.accounts.models import Role
from promyk.catalog import management
from promyk.catalog.schemas.catalog import Company
from promyk.catalog.schemas.energy_prices import EnergyPrices
from promyk.catalog.schemas.enums import ProductCategory
from promyk.catalog.schemas.products import Product, ProductPage
from promyk.catalog.schemas.subsidies import SubsidyProgram
from promyk.catalog.service import seed_catalog
from promyk.database import DatabaseSession
from promyk.errors import InvalidInputError
from promyk.pagination import Page, Pagination
from promyk.search import SearchQuery

router = APIRouter(
    prefix="/staff", tags=["catalog"], dependencies=[Depends(require_role(Role.STAFF))]
)


def check_same_id(path_id: UUID, body_id: UUID) -> None:
    if body_id != path_id:
        raise InvalidInputError(
            f"id {body_id} differs from {path_id} in the path", fields={"id": "Must match the path"}
        )


@router.get("/products")
async def list_products(
    session: DatabaseSession,
    page: Pagination,
    category: ProductCategory | None = None,
    search: SearchQuery = "",
) -> ProductPage:
    """By category, brand and power, inactive products included."""
    return await management.list_products(session, category, search, page)


@router.get("/products/{product_id}")
async def get_product(product_id: UUID, session: DatabaseSession) -> Product:
    return await management.fetch_product(session, product_id)


@router.put("/products/{product_id}")
async def save_product(product_id: UUID, body: Product, session: DatabaseSession) -> Product:
    """Create or replace. 409 if another product has the same category, brand and model."""
    check_same_id(product_id, body.id)
    await management.save_product(session, body)
    return body


@router.get("/subsidy-programs")
async def list_subsidy_programs(session: DatabaseSession, page: Pagination) -> Page[SubsidyProgram]:
    """By name, inactive programmes included."""
    return await management.list_programs(session, page)


@router.get("/subsidy-programs/{program_id}")
async def get_subsidy_program(program_id: UUID, session: DatabaseSession) -> SubsidyProgram:
    return await management.fetch_program(session, program_id)


@router.put("/subsidy-programs/{program_id}")
async def save_subsidy_program(
    program_id: UUID, body: SubsidyProgram, session: DatabaseSession
) -> SubsidyProgram:
    """Create or replace."""
    check_same_id(program_id, body.id)
    await management.save_program(session, body)
    return body


@router.put("/energy-prices")
async def save_energy_prices(body: EnergyPrices, session: DatabaseSession) -> EnergyPrices:
    await management.save_energy_prices(session, body)
    return body


@router.put("/company")
async def save_company(body: Company, session: DatabaseSession) -> Company:
    await management.save_company(session, body)
    return body


@router.post("/starter-catalog", status_code=204)
async def add_starter_catalog(session: DatabaseSession) -> None:
    """Add the starter products and programmes that are missing. Changes nothing else."""
    await seed_catalog(session)
