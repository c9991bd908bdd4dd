import pytest

from promyk.accounts.models import Role
from tests.contract.access_case import EVERYONE
from tests.contract.access_matrix import build_access_matrix

CUSTOMER_RECORDS = {
    "customer_id",
    "quote_id",
    "installation_id",
    "document_id",
    "document_key",
    "ticket_id",
    "file_key",
    "referral_id",
    "redemption_id",
}
SALES_RECORDS = {"sales_id", "lead_id", "sales_quote_id"}
PRIVATE_RECORDS = CUSTOMER_RECORDS | SALES_RECORDS | {"invite_id"}


@pytest.fixture
async def send_matrix(clients, operations, records, roll_back_requests, create_profile):
    """Send every case as one caller. Returns pairs of a case and its response."""
    # The last staff account could not be deleted.
    await create_profile(role=Role.STAFF)

    async def _send_matrix(caller):
        results = []
        for case in build_access_matrix(records):
            async with roll_back_requests():
                response = await case.send_request(clients[caller], operations, records)
            results.append((case, response))
        return results

    return _send_matrix


def test_every_operation_is_in_the_access_matrix(operations, records):
    covered_ids = {case.operation_id for case in build_access_matrix(records)}

    assert covered_ids == set(operations)


@pytest.mark.parametrize("caller", sorted(EVERYONE))
async def test_a_caller_succeeds_only_where_the_matrix_allows(send_matrix, caller):
    results = await send_matrix(caller)

    outcomes = {
        case.name: "success" if response.is_success else response.status_code
        for case, response in results
    }
    assert outcomes == {case.name: case.get_expected_outcome(caller) for case, _ in results}


@pytest.mark.parametrize(
    ("caller", "expected_names"),
    [
        ("anonymous", set()),
        ("other_customer", set()),
        ("other_salesperson", set()),
        ("customer", CUSTOMER_RECORDS),
        ("salesperson", SALES_RECORDS | {"quote_id", "customer_id"}),
    ],
)
async def test_responses_name_no_foreign_record(send_matrix, records, caller, expected_names):
    results = await send_matrix(caller)

    bodies = " ".join(response.text for _, response in results if response.is_success)
    assert {name for name in PRIVATE_RECORDS if records[name] in bodies} == expected_names


@pytest.mark.parametrize("caller", ["customer", "salesperson", "staff"])
async def test_responses_about_real_records_match_the_schema(send_matrix, operations, caller):
    results = await send_matrix(caller)

    mismatched_names = [
        case.name
        for case, response in results
        if not operations[case.operation_id].is_valid_response(response)
    ]
    assert mismatched_names == []
