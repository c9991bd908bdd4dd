"""The figures that explain a quote. The app calculates them and the server only stores them."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field

from promyk.catalog.schemas.money import Amount
from promyk.catalog.schemas.products import BatteryProduct
from promyk.catalog.schemas.subsidies import ProgramName
from promyk.quotes.schemas.inputs import (
    MAX_AC_ROOM_COUNT,
    MAX_HEATING_ROOM_COUNT,
    Emitter,
    RoomName,
)
from promyk.schemas import Money, Schema

Count = Annotated[int, Field(ge=0, le=1_000_000)]
PowerW = Annotated[int, Field(ge=0, le=100_000_000)]
EnergyKwh = Annotated[float, Field(ge=0)]
MonthlyEnergyKwh = Annotated[list[EnergyKwh], Field(min_length=12, max_length=12)]
Years = Annotated[float, Field(ge=0)]


class HeatPumpDetails(Schema):
    space_heat_kwh: EnergyKwh
    hot_water_heat_kwh: EnergyKwh
    electricity_kwh: EnergyKwh
    current_cost_pln: Amount
    heat_pump_cost_pln: Amount
    backup_heater_below_c: float | None
    is_oversized: bool
    fuel_use_deviation_percent: float | None
    g12w_savings_pln: Money


class GrantBattery(Schema):
    """The smallest battery that qualifies for a grant."""

    product: BatteryProduct
    program_name: ProgramName
    subsidy_pln: Amount
    price_after_subsidy_pln: Amount


class CombinedInvestment(Schema):
    """A PV installation together with the heat pump that it supplies."""

    heat_pump_size_w: PowerW
    heat_pump_net_pln: Amount
    heat_pump_savings_pln: Money
    heat_pump_electricity_kwh: EnergyKwh
    net_pln: Amount
    annual_savings_pln: Money
    payback_years: Years | None


class PvDetails(Schema):
    required_power_w: PowerW
    panel_count: Count
    suggested_battery_kwh: EnergyKwh
    annual_production_kwh: EnergyKwh
    annual_consumption_kwh: EnergyKwh
    monthly_production_kwh: MonthlyEnergyKwh
    monthly_consumption_kwh: MonthlyEnergyKwh
    self_consumed_kwh: EnergyKwh
    exported_kwh: EnergyKwh
    self_consumption_savings_pln: Amount
    deposit_used_pln: Amount
    refund_pln: Amount
    grant_battery: GrantBattery | None
    combined: CombinedInvestment | None


class AcSystem(StrEnum):
    SPLIT = "split"
    MULTI_SPLIT = "multi_split"


class AcRoomDetails(Schema):
    name: RoomName
    load_w: PowerW
    indoor_power_w: PowerW


class AcDetails(Schema):
    system: AcSystem
    rooms: list[AcRoomDetails] = Field(max_length=MAX_AC_ROOM_COUNT)
    season_electricity_kwh: EnergyKwh
    season_cost_pln: Amount


class HeatingRoomDetails(Schema):
    name: RoomName
    emitter: Emitter
    load_w: PowerW
    pipe_length_m: Count | None
    loop_count: Count | None
    radiator_count: Count | None
    radiator_output_w: PowerW | None
    exceeds_underfloor_limit: bool


class HeatingDetails(Schema):
    rooms: list[HeatingRoomDetails] = Field(max_length=MAX_HEATING_ROOM_COUNT)
    manifold_count: Count
    tank_volume_l: Count | None
