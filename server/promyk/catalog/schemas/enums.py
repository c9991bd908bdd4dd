from enum import StrEnum


class ProductCategory(StrEnum):
    HEAT_PUMP = "heat_pump"
    PANEL = "panel"
    INVERTER = "inverter"
    BATTERY = "battery"
    AC_INDOOR = "ac_indoor"
    AC_OUTDOOR = "ac_outdoor"
    RADIATOR = "radiator"
    UFH = "ufh"
    TANK = "tank"
    LABOR = "labor"


class UfhComponent(StrEnum):
    """Pipe is priced per metre, insulation per square metre and a manifold per piece."""

    PIPE = "pipe"
    INSULATION = "insulation"
    MANIFOLD = "manifold"


class LaborTask(StrEnum):
    """Priced per job, except per panel, room (multi-split), radiator or m² (underfloor)."""

    HEAT_PUMP_INSTALLATION = "heat_pump_installation"
    PV_INSTALLATION = "pv_installation"
    PANEL_MOUNTING = "panel_mounting"
    BATTERY_INSTALLATION = "battery_installation"
    SPLIT_INSTALLATION = "split_installation"
    MULTI_SPLIT_INSTALLATION = "multi_split_installation"
    RADIATOR_INSTALLATION = "radiator_installation"
    UNDERFLOOR_INSTALLATION = "underfloor_installation"
    TANK_INSTALLATION = "tank_installation"


class QuoteType(StrEnum):
    HEAT_PUMP = "heat_pump"
    PV = "pv"
    AC = "ac"
    HEATING = "heating"


class BuildingStandard(StrEnum):
    PASSIVE = "passive"
    NEW_BUILD = "new_build"
    MODERNISED = "modernised"
    OLD = "old"


class Fuel(StrEnum):
    OLD_COAL = "old_coal"
    MODERN_COAL = "modern_coal"
    OLD_WOOD = "old_wood"
    PELLET = "pellet"
    NATURAL_GAS = "natural_gas"
    LPG = "lpg"
    HEATING_OIL = "heating_oil"
    DISTRICT_HEAT = "district_heat"
    ELECTRIC = "electric"


class IncomeTier(StrEnum):
    BASIC = "basic"
    RAISED = "raised"
    HIGHEST = "highest"
    ABOVE_LIMITS = "above_limits"


class CostBasis(StrEnum):
    INCLUDING_VAT = "including_vat"
    EXCLUDING_VAT = "excluding_vat"
