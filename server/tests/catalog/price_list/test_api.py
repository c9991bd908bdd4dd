import io

import openpyxl
import pytest

from tests.catalog.builders import build_product, get_catalog, save_product
from tests.catalog.price_list.builders import HEADER, build_csv

VALID_ROW = "battery;Żubr;Magazyn 10;11 000,00 zł"


async def upload_price_list(client, action, content):
    return await client.post(f"/staff/price-list/{action}", files={"file": ("cennik", content)})


async def export_price_list(client, file_format):
    response = await client.get("/staff/price-list", params={"format": file_format})
    return response.raise_for_status().content


async def get_prices(client):
    return [product["price_pln"] for product in (await get_catalog(client))["products"]]


async def test_a_preview_changes_nothing(staff_client):
    await save_product(staff_client, build_product())

    response = await upload_price_list(staff_client, "preview", build_csv(HEADER, VALID_ROW))

    assert len(response.json()["changes"]) == 1
    assert await get_prices(staff_client) == [12_000.5]


async def test_an_import_updates_and_creates_products(staff_client):
    await save_product(staff_client, build_product())
    await get_catalog(staff_client)
    content = build_csv(f"{HEADER};volume_l", VALID_ROW, "tank;Żubr;CWU 200;4100;200")

    await upload_price_list(staff_client, "import", content)

    assert await get_prices(staff_client) == [11_000, 4100]


async def test_one_bad_row_stops_the_whole_import(staff_client):
    await save_product(staff_client, build_product())
    content = build_csv(HEADER, VALID_ROW, "tank;Żubr;CWU 200;4.100")

    response = await upload_price_list(staff_client, "import", content)

    assert (response.status_code, response.json()["fields"]) == (422, {"row.3": "ambiguous_number"})
    assert await get_prices(staff_client) == [12_000.5]


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
async def test_an_export_imports_without_changes(staff_client, starter_catalog, file_format):
    await save_product(staff_client, build_product(brand="=1+1", model='\'-A;"B"', active=False))
    content = await export_price_list(staff_client, file_format)

    report = (await upload_price_list(staff_client, "import", content)).json()

    assert (report["changes"], report["ignored_columns"]) == ([], [])


async def test_a_csv_export_is_in_the_dialect_of_polish_excel(staff_client):
    await save_product(staff_client, build_product())

    header, row = (await export_price_list(staff_client, "csv")).decode().splitlines()

    assert header.startswith("\ufeffcategory;brand;model;price_pln;active;power_kw;")
    assert row.startswith("battery;Żubr;Magazyn 10;12000,50;True;0;")


@pytest.mark.parametrize("model", ["=SUM(A1)", "+1", "-1", "@A1"])
async def test_text_in_a_csv_export_is_not_a_formula(staff_client, model):
    await save_product(staff_client, build_product(model=model))

    content = await export_price_list(staff_client, "csv")

    assert f";'{model};" in content.decode()


async def test_text_in_a_workbook_export_is_not_a_formula(staff_client):
    await save_product(staff_client, build_product(model="=SUM(A1)"))

    content = await export_price_list(staff_client, "xlsx")

    assert openpyxl.load_workbook(io.BytesIO(content)).active["C2"].data_type == "s"


async def test_a_file_above_the_json_limit_is_read(staff_client):
    content = build_csv(f"{HEADER};note", *[f"{VALID_ROW};{'x' * 20_000}"] * 100)

    response = await upload_price_list(staff_client, "preview", content)

    assert response.status_code == 200


async def test_a_file_above_five_megabytes_is_refused(staff_client):
    response = await upload_price_list(staff_client, "preview", bytes(6 * 1024 * 1024))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_a_request_without_a_file_is_refused(staff_client):
    response = await staff_client.post("/staff/price-list/preview", data={"file": "text"})

    assert response.json()["fields"] == {"file": "Field required"}


@pytest.mark.parametrize("action", ["preview", "import"])
async def test_a_salesperson_cannot_upload_a_price_list(salesperson_client, action):
    response = await upload_price_list(salesperson_client, action, build_csv(HEADER, VALID_ROW))

    assert response.status_code == 403


async def test_a_salesperson_cannot_export_the_price_list(salesperson_client):
    response = await salesperson_client.get("/staff/price-list", params={"format": "csv"})

    assert response.status_code == 403
