"""Schemathesis. For a deeper run: `GENERATED_CASE_COUNT=100 pytest tests/contract`."""

import asyncio
import os

import hypothesis
import pytest
import requests
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.helpers import serve_application

CASE_COUNT = int(os.environ.get("GENERATED_CASE_COUNT", "5"))
CALLERS = ["anonymous", "customer", "salesperson", "staff"]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def generate_cases(operation, mode):
    """Generating costs more than sending, so the callers share the cases."""
    cases = []

    @hypothesis.settings(
        max_examples=CASE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def substitute_record_ids(case, records):
    """A generated ID names no record, so its request would stop at a 404."""
    for values in (case.path_parameters, case.body):
        if isinstance(values, dict):
            values.update({name: records[name] for name in values.keys() & records.keys()})


def has_input(operation):
    return any((*operation.path_parameters, *operation.query, *operation.body))


@pytest.mark.parametrize("mode", list(GenerationMode))
async def test_generated_requests_get_documented_responses(
    app, settings, clients, operations, records, roll_back_requests, monkeypatch, subtests, mode
):
    monkeypatch.setattr(settings, "rate_limit_multiplier", 1000)

    def send_case(http_session, case, caller):
        authorization = clients[caller].headers.get("Authorization", "")
        case.call_and_validate(
            base_url, http_session, {"Authorization": authorization}, checks=CHECKS
        )

    async with serve_application(app) as base_url:
        for operation_id, operation in operations.items():
            if not has_input(operation):
                continue
            with subtests.test(operation_id), requests.Session() as http_session:
                cases = await asyncio.to_thread(generate_cases, operation, mode)
                for case in cases[1:]:
                    substitute_record_ids(case, records)

                for caller in CALLERS:
                    async with roll_back_requests():
                        for case in cases:
                            await asyncio.to_thread(send_case, http_session, case, caller)
