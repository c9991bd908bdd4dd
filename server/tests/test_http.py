"""Behaviour that every route shares."""

from uuid import uuid4

import pytest
from fastapi import Request
from httpx import ASGITransport, AsyncClient
from pydantic import PostgresDsn
from structlog.testing import capture_logs

from dev.postgres import get_database_url
from promyk.accounts.models import Profile
from promyk.body_limit import set_body_limit
from promyk.database import DatabaseSession, open_session_factory
from promyk.main import create_app
from tests.helpers import get_error

MEBIBYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def probe_app(settings, session_factory):
    """An app with two additional routes."""
    app = create_app(settings)
    app.state.session_factory = session_factory

    @app.post("/failing-commit")
    async def add_invalid_row(session: DatabaseSession):
        session.add(Profile())

    @app.post("/upload")
    async def count_bytes(request: Request):
        set_body_limit(request, 2 * MEBIBYTE)
        return len(await request.body())

    return app


@pytest.fixture
async def probe_client(probe_app):
    transport = ASGITransport(probe_app, raise_app_exceptions=False)
    async with AsyncClient(transport=transport, base_url="https://api.example.com") as client:
        yield client


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_needs_no_token(anonymous_client, method):
    assert (await anonymous_client.request(method, "/health")).status_code == 200


async def test_a_database_outage_gives_503(probe_app, probe_client, settings):
    url = PostgresDsn(get_database_url(f"missing_{uuid4().hex}"))

    async with open_session_factory(settings.model_copy(update={"database_url": url})) as factory:
        probe_app.state.session_factory = factory
        response = await probe_client.get("/health")

    assert get_error(response) == (503, "service_unavailable")


async def test_a_failed_commit_is_not_reported_as_success(probe_client):
    assert get_error(await probe_client.post("/failing-commit")) == (500, "internal_error")


async def test_an_unhandled_error_has_the_request_id_and_hsts(probe_client):
    response = await probe_client.post("/failing-commit")

    assert len(response.headers["X-Request-ID"]) == 32
    assert response.headers["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains"


async def test_an_unknown_path_has_the_error_format(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_a_validation_error_does_not_echo_the_input(anonymous_client):
    response = await anonymous_client.post("/auth/register", json={"password": "s3cret"})

    assert "password" in response.json()["fields"]
    assert "s3cret" not in response.text


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b"[]",
        b"\xff",
        b"[" * 100_000,
        b'{"email": NaN, "password": "x"}',
        rb'{"email": "a\u0000@example.com", "password": "x"}',
        rb'{"email": "a\ud800@example.com", "password": "x"}',
        rb'{"email": "a@example.com", "password": "\ud800"}',
        rb'{"email": "a@example.com", "password": "x", "\ud800": 1}',
    ],
    ids=lambda content: repr(content[:60]),
)
async def test_a_malformed_body_is_a_validation_error(anonymous_client, content):
    response = await anonymous_client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.json()["code"] == "validation_failed"


async def test_a_body_over_1_mib_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/login", content=b" " * (MEBIBYTE + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_a_body_without_content_length_is_limited_too(anonymous_client):
    async def generate_chunks():
        yield b" " * MEBIBYTE
        yield b" "

    response = await anonymous_client.post("/auth/login", content=generate_chunks())

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(2 * MEBIBYTE, 200), (2 * MEBIBYTE + 1, 413)]
)
async def test_a_route_can_replace_the_body_limit(probe_client, size_bytes, expected_status):
    response = await probe_client.post("/upload", content=b" " * size_bytes)

    assert response.status_code == expected_status


async def test_responses_require_https_and_forbid_caching(customer_client):
    headers = (await customer_client.get("/me")).headers

    assert headers["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains"
    assert headers["Cache-Control"] == "no-store"


async def test_the_request_log_omits_the_query_string(anonymous_client):
    with capture_logs() as records:
        await anonymous_client.get("/auth/link?token=s3cret")

    assert [record["route"] for record in records] == ["/auth/link"]
    assert "s3cret" not in str(records)
