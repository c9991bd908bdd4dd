from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from promyk.catalog.schemas.enums import ProductCategory, QuoteType
from promyk.media.schemas import FileKey, MediaFile
from promyk.schemas import Schema, SingleLineText

InstallationDate = Annotated[date, Field(ge=date(1990, 1, 1), le=date(2100, 1, 1))]


class EquipmentItem(Schema):
    category: ProductCategory
    name: SingleLineText = Field(min_length=1, max_length=200, description="Brand and model.")
    quantity: int = Field(ge=1, le=10_000)
    serial_number: Annotated[SingleLineText, Field(max_length=100)] | None


class InstallationUpdate(Schema):
    type: QuoteType
    address: SingleLineText = Field(min_length=1, max_length=200, description="Street and number.")
    city: SingleLineText = Field(min_length=1, max_length=100)
    equipment: list[EquipmentItem] = Field(min_length=1, max_length=50)
    installed_on: InstallationDate
    warranty_until: InstallationDate

    @field_validator("warranty_until")
    @classmethod
    def check_warranty_end(cls, warranty_until: date, info: ValidationInfo) -> date:
        if warranty_until < info.data.get("installed_on", date.min):
            raise ValueError("warranty_until must not precede installed_on")
        return warranty_until


class InstallationCreate(InstallationUpdate):
    id: UUID
    customer_id: UUID


class DocumentCreate(Schema):
    id: UUID
    title: SingleLineText = Field(min_length=1, max_length=120)
    file_key: FileKey


class Document(Schema):
    id: UUID
    title: str
    file: MediaFile
    uploaded_at: datetime


class InstallationSummary(Schema):
    id: UUID
    type: QuoteType
    address: str
    city: str
    equipment: list[EquipmentItem]
    installed_on: date
    warranty_until: date


class Installation(InstallationSummary):
    customer_id: UUID | None
    documents: list[Document] = Field(description="Newest first.")
