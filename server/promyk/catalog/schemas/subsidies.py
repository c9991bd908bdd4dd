from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from promyk.catalog.schemas.enums import (
    BuildingStandard,
    CostBasis,
    Fuel,
    IncomeTier,
    ProductCategory,
    QuoteType,
)
from promyk.catalog.schemas.localized_text import LocalizedText
from promyk.catalog.schemas.money import Amount
from promyk.schemas import Schema, SingleLineText

ProgramName = Annotated[SingleLineText, Field(min_length=1, max_length=100)]
Percent = Annotated[float, Field(ge=0, le=100)]


class SubsidyRule(Schema):
    """amount = min(base * percent / 100, cap_pln). An absent or null field restricts nothing."""

    percent: Percent
    cap_pln: Amount
    income_tier: IncomeTier | None = None
    building_standards: list[BuildingStandard] | None = Field(
        default=None, min_length=1, max_length=len(BuildingStandard)
    )
    current_fuels: list[Fuel] | None = Field(default=None, min_length=1, max_length=len(Fuel))
    eligible_categories: list[ProductCategory] | None = Field(
        default=None, min_length=1, max_length=len(ProductCategory)
    )
    cost_basis: CostBasis | None = None
    cap_per_kwh_pln: Amount | None = None
    min_battery_kwh: float | None = Field(default=None, ge=0, le=1000)
    min_battery_kwh_per_kwp: float | None = Field(default=None, ge=0, le=100)


class SubsidyProgram(Schema):
    id: UUID
    name: ProgramName
    applies_to: list[QuoteType] = Field(min_length=1, max_length=len(QuoteType))
    rule: SubsidyRule
    valid_from: date
    valid_to: date = Field(description="Inclusive.")
    active: bool
    conditions: LocalizedText | None
    income_limit: LocalizedText | None

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.valid_to < self.valid_from:
            raise ValueError(f"valid_to {self.valid_to} is before valid_from {self.valid_from}")
        return self
