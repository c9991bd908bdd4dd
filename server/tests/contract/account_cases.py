"""The access matrix of accounts, the catalog and the knowledge area."""

from promyk.catalog.starter.loader import load_starter_energy_prices
from tests.catalog.builders import build_company, build_product, build_program
from tests.content.builders import build_content, build_content_update
from tests.contract.access_case import EVERYONE, SIGNED_IN, STAFF
from tests.contract.access_case import AccessCase as Case

PERSONAL_DETAILS = {"email": "new@example.com", "full_name": "Jan Nowy", "phone": "600000009"}
PASSWORD = "correct horse battery"
PRICE_LIST = "category;brand;model;price_pln\nbattery;Żubr;Magazyn 0;9000\n".encode()


def build_account_cases():
    registration = PERSONAL_DETAILS | {"password": PASSWORD, "role": "customer"}
    credentials = {"email": "anna@example.com", "password": PASSWORD}
    return [
        Case("get_health", EVERYONE),
        Case("get_privacy_notice", EVERYONE),
        Case("register", EVERYONE, registration),
        Case("log_in", EVERYONE, credentials, allowed_status_code=401),
        Case("refresh_tokens", EVERYONE, {"refresh_token": "unknown"}, allowed_status_code=401),
        Case("log_out", EVERYONE, {"refresh_token": "unknown"}),
        Case("request_magic_link", EVERYONE, {"email": "anna@example.com"}),
        Case("consume_link", EVERYONE, {"token": "unknown"}, allowed_status_code=410),
        Case("get_profile", SIGNED_IN),
        Case("update_profile", SIGNED_IN, {"language": "en"}),
        Case("set_password", SIGNED_IN, {"new_password": PASSWORD}),
        Case("resend_verification_link", SIGNED_IN),
        Case("register_push_token", SIGNED_IN, {"token": "device", "platform": "ios"}),
        Case("export_own_data", SIGNED_IN),
        Case("delete_own_account", SIGNED_IN),
        Case("list_accounts", STAFF),
        Case("set_account_status", STAFF, {"is_disabled": True}),
        Case("list_invites", STAFF),
        Case("create_invite", STAFF, {"label": "Ewa", "valid_days": 7}),
        Case("revoke_invite", STAFF),
        Case("list_salespeople", STAFF),
        Case("list_customers", STAFF),
        Case("create_customer", STAFF, PERSONAL_DETAILS),
        Case("get_customer", STAFF),
    ]


def build_catalog_cases(records):
    price_list = {"file": ("prices.csv", PRICE_LIST)}
    return [
        Case("get_catalog", SIGNED_IN),
        Case("list_products", STAFF),
        Case("get_product", STAFF),
        Case("save_product", STAFF, build_product(id=records["product_id"])),
        Case("list_subsidy_programs", STAFF),
        Case("get_subsidy_program", STAFF),
        Case("save_subsidy_program", STAFF, build_program(id=records["program_id"])),
        Case("save_energy_prices", STAFF, load_starter_energy_prices().model_dump()),
        Case("save_company", STAFF, build_company()),
        Case("add_starter_catalog", STAFF),
        Case("export_price_list", STAFF, params={"format": "csv"}),
        Case("preview_price_list", STAFF, files=price_list),
        Case("import_price_list", STAFF, files=price_list),
    ]


def build_content_cases():
    return [
        Case("list_content", SIGNED_IN),
        Case("get_content", SIGNED_IN),
        Case("list_staff_content", STAFF),
        Case("create_content", STAFF, build_content()),
        Case("update_content", STAFF, build_content_update()),
        Case("delete_content", STAFF),
    ]
