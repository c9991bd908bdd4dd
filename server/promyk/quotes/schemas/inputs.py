from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from promyk.catalog.schemas.enums import BuildingStandard, Fuel, IncomeTier
from promyk.catalog.schemas.money import Amount
from promyk.catalog.schemas.products import ProductText
from promyk.schemas import Schema, SingleLineText

MAX_AC_ROOM_COUNT = 5
MAX_HEATING_ROOM_COUNT = 30

AreaM2 = Annotated[float, Field(ge=5, le=2000)]
HotWaterUserCount = Annotated[int, Field(ge=0, le=20)]
RoomName = Annotated[SingleLineText, Field(min_length=1, max_length=40)]


class ClimateZone(StrEnum):
    """The winter design zones of PN-EN 12831."""

    ZONE_I = "I"
    ZONE_II = "II"
    ZONE_III = "III"
    ZONE_IV = "IV"
    ZONE_V = "V"


class Tariff(StrEnum):
    G11 = "g11"
    G12W = "g12w"


class Emitter(StrEnum):
    RADIATORS = "radiators"
    UNDERFLOOR = "underfloor"


class Orientation(StrEnum):
    SOUTH = "south"
    SOUTH_EAST = "south_east"
    SOUTH_WEST = "south_west"
    EAST = "east"
    WEST = "west"
    NORTH = "north"


class HeatPumpInputs(Schema):
    heated_area_m2: AreaM2
    building_standard: BuildingStandard
    hot_water_user_count: HotWaterUserCount
    climate_zone: ClimateZone
    emitter: Emitter
    current_fuel: Fuel
    annual_fuel_use: float | None = Field(gt=0, le=10_000_000, description="In trade units.")
    tariff: Tariff
    income_tier: IncomeTier
    product_id: UUID | None


class PvInputs(Schema):
    annual_consumption_kwh: float = Field(
        ge=500, le=200_000, description="The household's, without the heat pump."
    )
    monthly_bill_pln: Amount | None
    orientation: Orientation
    tilt_degrees: float = Field(ge=0, le=90)
    has_storage: bool
    is_existing_house: bool
    panel_id: UUID | None
    battery_id: UUID | None
    heat_pump: HeatPumpInputs | None


class AcRoom(Schema):
    name: RoomName
    area_m2: AreaM2
    is_sunny: bool


class AcInputs(Schema):
    rooms: list[AcRoom] = Field(min_length=1, max_length=MAX_AC_ROOM_COUNT)
    brand: ProductText | None


class HeatingRoom(Schema):
    name: RoomName
    area_m2: AreaM2
    emitter: Emitter


class HeatingInputs(Schema):
    building_standard: BuildingStandard
    water_temperature_c: Literal[45, 55, 75]
    hot_water_user_count: HotWaterUserCount
    rooms: list[HeatingRoom] = Field(min_length=1, max_length=MAX_HEATING_ROOM_COUNT)
