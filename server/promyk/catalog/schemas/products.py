from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, TypeAdapter, model_validator
from typing_extensions import TypeAliasType

from promyk.catalog.schemas.enums import LaborTask, UfhComponent
from promyk.catalog.schemas.money import Price
from promyk.schemas import Schema, SingleLineText

ProductText = Annotated[SingleLineText, Field(min_length=1, max_length=100)]
RatedPowerKw = Annotated[float, Field(ge=0.001, le=1000)]
EfficiencyRatio = Annotated[float, Field(ge=1, le=15)]


class HeatPumpSpecs(Schema):
    """EN 14825 ratings for water at 35 °C (w35) and 55 °C (w55)."""

    series: ProductText
    refrigerant: ProductText
    sound_power_dba: float = Field(ge=20, le=100)
    power_w55_kw: RatedPowerKw
    scop_w35: EfficiencyRatio
    cop_minus7_w35: EfficiencyRatio
    cop_plus2_w35: EfficiencyRatio
    cop_plus7_w35: EfficiencyRatio
    cop_plus12_w35: EfficiencyRatio
    scop_w55: EfficiencyRatio
    cop_minus7_w55: EfficiencyRatio
    cop_plus2_w55: EfficiencyRatio
    cop_plus7_w55: EfficiencyRatio
    cop_plus12_w55: EfficiencyRatio


class PanelSpecs(Schema):
    area_m2: float = Field(gt=0, le=10)


class InverterSpecs(Schema):
    is_hybrid: bool


class BatterySpecs(Schema):
    capacity_kwh: float = Field(gt=0, le=1000)


class AcIndoorSpecs(Schema):
    seer: EfficiencyRatio


class AcOutdoorSpecs(Schema):
    port_count: int = Field(ge=1, le=12, description="1 for a single-split unit.")


class RadiatorSpecs(Schema):
    height_mm: int = Field(ge=100, le=3000)
    length_mm: int = Field(ge=100, le=6000)


class UfhSpecs(Schema):
    component: UfhComponent
    loop_count: int | None = Field(ge=1, le=24, description="Set for a manifold only.")

    @model_validator(mode="after")
    def validate_loop_count(self) -> Self:
        if (self.component is UfhComponent.MANIFOLD) != (self.loop_count is not None):
            raise ValueError("loop_count must be set for a manifold and null for other components")
        return self


class TankSpecs(Schema):
    volume_l: int = Field(ge=10, le=5000)


class LaborSpecs(Schema):
    task: LaborTask


class BaseProduct(Schema):
    id: UUID
    brand: ProductText
    model: ProductText
    power_kw: float = Field(ge=0, le=1000, description="0 where power is meaningless.")
    price_pln: Price
    active: bool


class HeatPumpProduct(BaseProduct):
    category: Literal["heat_pump"]
    power_kw: RatedPowerKw = Field(description="Rated output at -10 °C for water at 35 °C.")
    specs: HeatPumpSpecs


class PanelProduct(BaseProduct):
    category: Literal["panel"]
    power_kw: float = Field(ge=0.05, le=2)
    specs: PanelSpecs


class InverterProduct(BaseProduct):
    category: Literal["inverter"]
    power_kw: RatedPowerKw
    specs: InverterSpecs


class BatteryProduct(BaseProduct):
    category: Literal["battery"]
    specs: BatterySpecs


class AcIndoorProduct(BaseProduct):
    category: Literal["ac_indoor"]
    power_kw: RatedPowerKw
    specs: AcIndoorSpecs


class AcOutdoorProduct(BaseProduct):
    category: Literal["ac_outdoor"]
    power_kw: RatedPowerKw
    specs: AcOutdoorSpecs


class RadiatorProduct(BaseProduct):
    category: Literal["radiator"]
    power_kw: float = Field(ge=0.05, le=20, description="Output at 75/65/20 °C.")
    specs: RadiatorSpecs


class UfhProduct(BaseProduct):
    category: Literal["ufh"]
    specs: UfhSpecs


class TankProduct(BaseProduct):
    category: Literal["tank"]
    specs: TankSpecs


class LaborProduct(BaseProduct):
    category: Literal["labor"]
    specs: LaborSpecs


Product = TypeAliasType(
    "Product",
    Annotated[
        HeatPumpProduct
        | PanelProduct
        | InverterProduct
        | BatteryProduct
        | AcIndoorProduct
        | AcOutdoorProduct
        | RadiatorProduct
        | UfhProduct
        | TankProduct
        | LaborProduct,
        Field(discriminator="category"),
    ],
)

PRODUCT_ADAPTER: TypeAdapter[Product] = TypeAdapter(Product)


class ProductPage(Schema):
    items: list[Product]
    next_cursor: str | None
