"""The priced lines of a quote and the subsidies considered for it."""

from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from typing_extensions import TypeAliasType

from promyk.catalog.schemas.enums import IncomeTier
from promyk.catalog.schemas.localized_text import LocalizedText
from promyk.catalog.schemas.money import Amount
from promyk.catalog.schemas.products import Product
from promyk.catalog.schemas.subsidies import Percent, ProgramName, SubsidyProgram
from promyk.quotes.schemas.inputs import RoomName
from promyk.schemas import Money, Schema

ROUNDING_TOLERANCE_PLN = Decimal("0.01")


class ProductItem(Schema):
    kind: Literal["product"]
    product: Product
    quantity: float = Field(gt=0, le=1_000_000)
    room_name: RoomName | None
    total_pln: Amount

    @model_validator(mode="after")
    def validate_total(self) -> Self:
        expected_pln = self.product.price_pln * Decimal(self.quantity)
        if abs(self.total_pln - expected_pln) >= ROUNDING_TOLERANCE_PLN:
            raise ValueError(
                f"total_pln {self.total_pln} is not price_pln * quantity ({expected_pln:.2f})"
            )
        return self


class VatSurchargeItem(Schema):
    """The higher VAT rate on the part of a house above 300 m²."""

    kind: Literal["vat_surcharge"]
    total_pln: Amount


class DiscountItem(Schema):
    kind: Literal["discount"]
    total_pln: Money = Field(lt=0)


QuoteItem = TypeAliasType(
    "QuoteItem",
    Annotated[ProductItem | VatSurchargeItem | DiscountItem, Field(discriminator="kind")],
)


class AppliedSubsidy(Schema):
    program_id: UUID
    name: ProgramName
    amount_pln: Amount
    percent: Percent
    income_tier: IncomeTier | None
    is_capped: bool
    conditions: LocalizedText | None


class SubsidyRejectionReason(StrEnum):
    ENDED = "ended"
    NOT_STARTED = "not_started"
    INCOME_TIER = "income_tier"
    BUILDING_STANDARD = "building_standard"
    CURRENT_FUEL = "current_fuel"
    NO_ELIGIBLE_EQUIPMENT = "no_eligible_equipment"
    BATTERY_TOO_SMALL = "battery_too_small"


class RejectedSubsidy(Schema):
    program_id: UUID
    name: ProgramName
    reason: SubsidyRejectionReason
    program: SubsidyProgram
