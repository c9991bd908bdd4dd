from dataclasses import dataclass, field

CUSTOMER = {"customer"}
CUSTOMERS = {"customer", "other_customer"}
SALESPERSON = {"salesperson"}
SALESPEOPLE = {"salesperson", "other_salesperson"}
STAFF = {"staff"}
SIGNED_IN = CUSTOMERS | SALESPEOPLE | STAFF
EVERYONE = SIGNED_IN | {"anonymous"}


@dataclass
class AccessCase:
    """A request, and the callers for whom it succeeds. The others get 403, or 401 if anonymous."""

    operation_id: str
    allowed_callers: set[str]
    json: dict | None = None
    # Tells the cases of one operation apart.
    label: str = ""
    # Replaces the record that a path parameter names by default.
    path_ids: dict = field(default_factory=dict)
    params: dict | None = None
    files: dict | None = None
    data: dict | None = None
    # What an allowed caller gets instead of a 2xx, where the body is refused on its merits.
    allowed_status_code: int | None = None

    @property
    def name(self):
        return f"{self.operation_id} {self.label}".strip()

    def get_expected_outcome(self, caller):
        if caller in self.allowed_callers:
            return self.allowed_status_code or "success"
        return 401 if caller == "anonymous" else 403

    async def send_request(self, client, operations, records):
        operation = operations[self.operation_id]
        request = client.build_request(
            operation.method,
            operation.path.format_map(records | self.path_ids),
            json=self.json,
            params=self.params,
            files=self.files,
            data=self.data,
        )
        # Schemathesis reads the request's content, which httpx would only stream.
        await request.aread()
        return await client.send(request)
