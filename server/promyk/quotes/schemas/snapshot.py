from datetime import date
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator
from typing_extensions import TypeAliasType

from promyk.catalog.schemas.energy_prices import EnergyPriceOverrides, EnergyPrices
from promyk.catalog.schemas.money import Amount
from promyk.quotes.schemas.details import (
    AcDetails,
    HeatingDetails,
    HeatPumpDetails,
    PowerW,
    PvDetails,
    Years,
)
from promyk.quotes.schemas.inputs import AcInputs, HeatingInputs, HeatPumpInputs, PvInputs
from promyk.quotes.schemas.lines import AppliedSubsidy, QuoteItem, RejectedSubsidy
from promyk.schemas import Money, Schema


class IndividualDesignReason(StrEnum):
    POWER_EXCEEDS_CATALOG = "power_exceeds_catalog"
    NORTH_ROOF = "north_roof"
    PV_EXCEEDS_50_KWP = "pv_exceeds_50_kwp"
    ROOM_EXCEEDS_CATALOG = "room_exceeds_catalog"
    NO_MATCHING_OUTDOOR_UNIT = "no_matching_outdoor_unit"
    CATALOG_INCOMPLETE = "catalog_incomplete"


class BaseSnapshot(Schema):
    """A quote as the app calculated it, independent of later changes to the catalog."""

    individual_design_reason: IndividualDesignReason | None
    size_w: PowerW = Field(description="Heat pump power, PV power, cooling load or heat load.")
    items: list[QuoteItem] = Field(max_length=200)
    subsidies: list[AppliedSubsidy] = Field(max_length=200)
    rejected_subsidies: list[RejectedSubsidy] = Field(max_length=200)
    gross_pln: Amount
    subsidy_pln: Amount
    net_pln: Amount
    annual_savings_pln: Money
    payback_years: Years | None
    payback_min_years: Years | None
    payback_max_years: Years | None = Field(description="Null with a minimum means 'or longer'.")
    tax_relief_pln: Amount
    co2_avoided_kg: float
    energy_prices: EnergyPrices
    energy_price_overrides: EnergyPriceOverrides
    catalog_date: date
    calculated_on: date

    @model_validator(mode="after")
    def validate_totals(self) -> Self:
        expected_totals = {
            "gross_pln": sum(item.total_pln for item in self.items),
            "subsidy_pln": sum(subsidy.amount_pln for subsidy in self.subsidies),
            "net_pln": self.gross_pln - self.subsidy_pln,
        }
        for field_name, expected_pln in expected_totals.items():
            actual_pln = getattr(self, field_name)
            if actual_pln != expected_pln:
                raise ValueError(f"{field_name} is {actual_pln}, expected {expected_pln}")
        return self

    @model_validator(mode="after")
    def validate_unique_programs(self) -> Self:
        if len({subsidy.program_id for subsidy in self.subsidies}) < len(self.subsidies):
            raise ValueError("subsidies contains a program_id more than once")
        return self

    @model_validator(mode="after")
    def validate_individual_design(self) -> Self:
        if (self.individual_design_reason is None) != bool(self.items):
            raise ValueError("items must be empty if and only if individual_design_reason is set")
        return self


class HeatPumpSnapshot(BaseSnapshot):
    type: Literal["heat_pump"]
    inputs: HeatPumpInputs
    details: HeatPumpDetails | None


class PvSnapshot(BaseSnapshot):
    type: Literal["pv"]
    inputs: PvInputs
    details: PvDetails | None


class AcSnapshot(BaseSnapshot):
    type: Literal["ac"]
    inputs: AcInputs
    details: AcDetails | None


class HeatingSnapshot(BaseSnapshot):
    type: Literal["heating"]
    inputs: HeatingInputs
    details: HeatingDetails | None


QuoteSnapshot = TypeAliasType(
    "QuoteSnapshot",
    Annotated[
        HeatPumpSnapshot | PvSnapshot | AcSnapshot | HeatingSnapshot, Field(discriminator="type")
    ],
)
