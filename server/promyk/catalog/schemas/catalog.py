from datetime import date

from pydantic import Field

from promyk.catalog.schemas.energy_prices import EnergyPrices
from promyk.catalog.schemas.localized_text import LocalizedText
from promyk.catalog.schemas.products import Product
from promyk.catalog.schemas.subsidies import SubsidyProgram
from promyk.schemas import Email, Phone, Schema, SingleLineText


class Company(Schema):
    name: SingleLineText = Field(min_length=1, max_length=200)
    address: SingleLineText = Field(min_length=1, max_length=300)
    tax_id: SingleLineText = Field(min_length=1, max_length=20)
    phone: Phone
    emergency_phone: Phone
    email: Email = Field(description="Receives contact requests.")
    service_email: Email = Field(description="Receives urgent tickets.")
    privacy_notice: LocalizedText


class Catalog(Schema):
    products: list[Product] = Field(description="Active products only.")
    subsidy_programs: list[SubsidyProgram] = Field(description="Active ones, ended or not.")
    energy_prices: EnergyPrices
    company: Company | None = Field(description="Null until staff enter the details.")
    updated_on: date = Field(description="When a product, programme or energy price last changed.")
