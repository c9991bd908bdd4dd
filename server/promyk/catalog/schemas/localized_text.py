from pydantic import Field

from promyk.schemas import MultilineText, Schema


class LocalizedText(Schema):
    pl: MultilineText = Field(min_length=1, max_length=20_000)
    en: MultilineText = Field(min_length=1, max_length=20_000)
