import pytest

from tests.catalog.price_list.builders import HEADER, build_csv, create_plan, read_issues


def test_a_change_lists_old_and_new_values():
    content = build_csv(f"{HEADER};active;capacity_kwh", "battery;żubr;MAGAZYN 10;11000;nie;")

    [change] = create_plan(content).changes

    assert change.model_dump() == {
        "row": 2,
        "category": "battery",
        "brand": "Żubr",
        "model": "Magazyn 10",
        "is_new": False,
        "fields": [
            {"column": "price_pln", "old_value": 12_000.5, "new_value": 11_000},
            {"column": "active", "old_value": True, "new_value": False},
        ],
    }


def test_an_identical_row_changes_nothing():
    plan = create_plan(build_csv(HEADER, "battery;Żubr;Magazyn 10;12000,50"))

    assert (plan.changes, plan.unchanged_count) == ([], 1)


def test_a_row_with_specs_creates_an_active_product():
    plan = create_plan(build_csv(f"{HEADER};component", "ufh;Żubr;Rura 16;5,20;Pipe"))

    [product] = plan.products
    assert (product.active, product.specs.component) == (True, "pipe")
    assert plan.changes[0].is_new


def test_unknown_columns_are_reported_as_ignored():
    plan = create_plan(build_csv(f"{HEADER};Uwagi", "battery;Żubr;Magazyn 10;100;promocja"))

    assert plan.ignored_columns == ["Uwagi"]


@pytest.mark.parametrize(
    ("row", "expected_code", "expected_column"),
    [
        ("battery;Żubr;Magazyn 1O;100", "unknown_product", None),
        ("boiler;Żubr;Magazyn 10;100", "unknown_category", "category"),
        ("battery;Żubr;Magazyn 10;100;może", "invalid_boolean", "active"),
        ("battery;Żubr;Magazyn 10;100;;600", "not_applicable", "height_mm"),
        ("battery;Żubr;Magazyn 10;100;;;;extra", "too_many_cells", None),
        ("radiator;Żubr;C22;100;;600", "missing_value", "power_kw"),
        ("ufh;Żubr;R8;100;;;manifold", "missing_value", "loop_count"),
        ("ufh;Żubr;R8;100;;;valve", "invalid_value", "component"),
    ],
)
def test_names_the_cause_of_an_unusable_row(row, expected_code, expected_column):
    content = build_csv(f"{HEADER};active;height_mm;component", row)

    assert read_issues(content) == [(expected_code, 2, expected_column)]


def test_a_product_listed_twice_is_refused():
    content = build_csv(HEADER, "battery;Żubr;Magazyn 10;100", "battery;ŻUBR;Magazyn 10;200")

    assert read_issues(content) == [("duplicate_product", 3, None)]


def test_the_report_holds_the_first_hundred_issues():
    report = create_plan(build_csv(HEADER, *["boiler;A;B;1"] * 150)).build_report()

    assert (len(report.issues), report.issue_count) == (100, 150)
