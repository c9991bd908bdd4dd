from decimal import Decimal

import pytest
from pydantic import TypeAdapter, ValidationError

from promyk.schemas import Email, Money, MultilineText, PersonName, Phone


def parse_field(field_type, value):
    return TypeAdapter(field_type).validate_python(value)


@pytest.mark.parametrize(
    "phone",
    [
        "+48 600-000-001",
        "0048600000001",
        "48600000001",
        "600 000 001",
        "(+48) 600\u00a0000\u00a0001",
        "\u202a+48 600 000 001\u202c",
    ],
)
def test_phone_is_normalized_to_nine_digits(phone):
    assert parse_field(Phone, phone) == "600000001"


def test_nine_digits_starting_with_48_are_kept():
    assert parse_field(Phone, "480000001") == "480000001"


@pytest.mark.parametrize("phone", ["60000000", "6000000011", "+49600000001", "+480000001", ""])
def test_phone_without_nine_national_digits_is_refused(phone):
    with pytest.raises(ValidationError):
        parse_field(Phone, phone)


def test_email_ignores_case_and_surrounding_spaces():
    assert parse_field(Email, " Anna@Example.COM ") == "anna@example.com"


@pytest.mark.parametrize("name", ["  ", "A\x00", "A\ud800", "A\nB", "A" * 101])
def test_blank_unstorable_or_long_name_is_refused(name):
    with pytest.raises(ValidationError):
        parse_field(PersonName, name)


def test_multiline_text_keeps_inner_line_breaks():
    assert parse_field(MultilineText, " one\ntwo\n") == "one\ntwo"


def test_money_is_read_exactly():
    assert parse_field(Money, 34900.1) == Decimal("34900.10")


def test_money_is_written_as_a_json_number():
    assert TypeAdapter(Money).dump_json(Decimal("34900.10")) == b"34900.1"


@pytest.mark.parametrize("amount", [0.001, 1e10, float("nan"), float("inf")])
def test_money_that_the_column_cannot_hold_is_refused(amount):
    with pytest.raises(ValidationError):
        parse_field(Money, amount)
