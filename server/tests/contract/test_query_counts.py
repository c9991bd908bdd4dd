from contextlib import contextmanager

from sqlalchemy import Engine, event

from tests.contract.access_matrix import build_access_matrix
from tests.contract.records import create_records


@contextmanager
def record_statements():
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)


async def count_queries(client, path, params, item_count):
    with record_statements() as statements:
        response = await client.get(path, params=params | {"limit": item_count})

    assert len(response.raise_for_status().json()["items"]) == item_count, path
    return len(statements)


def is_list(operation):
    return "cursor" in [parameter.name for parameter in operation.query]


async def test_a_longer_page_runs_no_more_queries(
    clients, operations, records, customer, salesperson
):
    await create_records(clients, customer, salesperson, index=1)
    short_page_counts, long_page_counts = {}, {}

    for case in build_access_matrix(records):
        operation = operations[case.operation_id]
        if not is_list(operation):
            continue
        caller = "staff" if "staff" in case.allowed_callers else min(case.allowed_callers)
        request = (clients[caller], operation.path.format_map(records), case.params or {})
        short_page_counts[case.name] = await count_queries(*request, item_count=1)
        long_page_counts[case.name] = await count_queries(*request, item_count=2)

    assert long_page_counts == short_page_counts
    assert max(long_page_counts.values()) == 4
