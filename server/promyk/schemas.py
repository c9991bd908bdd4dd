"""The base class and field types that every API schema is built from."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

PHONE_SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015\u202a-\u202e]")
POLISH_PHONE = re.compile(r"(?:\+48|0048|48)?([0-9]{9})")


class Schema(BaseModel):
    model_config = ConfigDict(from_attributes=True, allow_inf_nan=False, extra="forbid")


def normalize_phone(phone: str) -> str:
    """Return the 9 national digits. Numbers pasted from contacts can hold direction marks."""
    match = POLISH_PHONE.fullmatch(PHONE_SEPARATORS.sub("", phone))
    if match is None:
        raise ValueError("phone must have 9 digits, optionally preceded by +48")
    return match[1]


def format_phone(phone: str) -> str:
    """Group the 9 stored digits in threes, as the app shows them."""
    return f"{phone[:3]} {phone[3:6]} {phone[6:]}"


# Both text types reject NUL and lone surrogates, which PostgreSQL cannot store.
# Give every use a length: Annotated[SingleLineText, Field(min_length=1, max_length=40)].
SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x1f\x7f]*$")
]
MultilineText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

PersonName = Annotated[SingleLineText, Field(min_length=1, max_length=100)]
TypedCode = Annotated[SingleLineText, Field(max_length=32), AfterValidator(str.upper)]
Phone = Annotated[str, Field(max_length=32), AfterValidator(normalize_phone)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]

# PLN: an exact Decimal in Python and PostgreSQL, a number in JSON.
Money = Annotated[
    Decimal,
    Field(max_digits=12, decimal_places=2),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
