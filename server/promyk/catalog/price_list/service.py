from anyio import CapacityLimiter, to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from promyk.catalog.management import upsert_products
from promyk.catalog.price_list.export import write_csv, write_xlsx
from promyk.catalog.price_list.plan import ImportPlan, plan_import
from promyk.catalog.price_list.schemas import PriceListFormat, PriceListReport
from promyk.catalog.service import fetch_products, start_catalog_change
from promyk.clock import get_business_date
from promyk.errors import InvalidInputError

_WRITERS = {PriceListFormat.CSV: write_csv, PriceListFormat.XLSX: write_xlsx}

# Reading and writing files is CPU-bound, so it runs off the event loop, one file at a time.
_file_limiter = CapacityLimiter(1)


async def export_price_list(session: AsyncSession, file_format: PriceListFormat) -> bytes:
    products = await fetch_products(session)
    return await to_thread.run_sync(_WRITERS[file_format], products, limiter=_file_limiter)


async def preview_price_list(session: AsyncSession, content: bytes) -> PriceListReport:
    return (await _create_plan(session, content)).build_report()


async def import_price_list(session: AsyncSession, content: bytes) -> PriceListReport:
    """Apply every row, or none if the file has an issue."""
    state = await start_catalog_change(session)
    plan = await _create_plan(session, content)
    report = plan.build_report()

    if report.issues:
        raise InvalidInputError(
            f"Nothing was imported: the price list has {report.issue_count} issues",
            fields={
                f"row.{issue.row}" if issue.row else "file": issue.code for issue in report.issues
            },
        )

    if plan.products:
        await upsert_products(session, plan.products)
        state.updated_on = get_business_date()
    return report


async def _create_plan(session: AsyncSession, content: bytes) -> ImportPlan:
    products = await fetch_products(session)
    return await to_thread.run_sync(plan_import, content, products, limiter=_file_limiter)
