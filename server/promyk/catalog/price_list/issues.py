from promyk.catalog.price_list.schemas import PriceListIssue, PriceListIssueCode

MAX_VALUE_LENGTH = 100


class PriceListError(Exception):
    """A defect of the file, a row or a cell, which the report lists as an issue."""

    def __init__(
        self, code: PriceListIssueCode, *, column: str | None = None, value: object = None
    ) -> None:
        super().__init__(f"{code}: column={column}, value={value!r}")
        self.code = code
        self.column = column
        self.value = value

    def build_issue(self, row_number: int | None = None) -> PriceListIssue:
        value = None if self.value is None else str(self.value)[:MAX_VALUE_LENGTH]
        return PriceListIssue(code=self.code, row=row_number, column=self.column, value=value)
