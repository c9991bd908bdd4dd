from typing import Annotated

from pydantic import Field
from typing_extensions import TypedDict

from promyk.schemas import Schema

PricePerKwh = Annotated[float, Field(gt=0, le=100)]
ExportPrice = Annotated[float, Field(ge=0, le=100)]

# Zero is valid: some households have their own firewood.
UnitPrice = Annotated[float, Field(ge=0, le=100_000)]


class EnergyPrices(Schema):
    """Gross prices. g11_energy_pln_per_kwh is the part of the tariff that a PV deposit can pay."""

    g11_pln_per_kwh: PricePerKwh
    g11_energy_pln_per_kwh: PricePerKwh
    g12w_peak_pln_per_kwh: PricePerKwh
    g12w_off_peak_pln_per_kwh: PricePerKwh
    fixed_charge_pln_per_month: UnitPrice
    export_pln_per_kwh: ExportPrice
    coal_pln_per_t: UnitPrice
    wood_pln_per_m3: UnitPrice
    pellet_pln_per_t: UnitPrice
    natural_gas_pln_per_kwh: PricePerKwh
    lpg_pln_per_l: UnitPrice
    heating_oil_pln_per_l: UnitPrice
    district_heat_pln_per_gj: UnitPrice


class EnergyPriceOverrides(TypedDict, total=False):
    """The prices that the user changed for one quote. The other keys are absent, never null."""

    g11_pln_per_kwh: PricePerKwh
    g11_energy_pln_per_kwh: PricePerKwh
    g12w_peak_pln_per_kwh: PricePerKwh
    g12w_off_peak_pln_per_kwh: PricePerKwh
    fixed_charge_pln_per_month: UnitPrice
    export_pln_per_kwh: ExportPrice
    coal_pln_per_t: UnitPrice
    wood_pln_per_m3: UnitPrice
    pellet_pln_per_t: UnitPrice
    natural_gas_pln_per_kwh: PricePerKwh
    lpg_pln_per_l: UnitPrice
    heating_oil_pln_per_l: UnitPrice
    district_heat_pln_per_gj: UnitPrice
