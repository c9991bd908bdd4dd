import json

import pytest

from dev.demo.accounts import ACCOUNTS_PATH
from dev.demo.loader import load_demo_data_once
from promyk.accounts.models import Profile
from tests.accounts.helpers import log_in
from tests.helpers import count_rows

ACCOUNTS = json.loads(ACCOUNTS_PATH.read_bytes())


@pytest.mark.parametrize("account", ACCOUNTS, ids=lambda account: account["role"])
async def test_each_test_login_signs_in(settings, anonymous_client, account):
    await load_demo_data_once(settings)

    response = await log_in(anonymous_client, account["email"], account["password"])

    assert response.json()["profile"]["role"] == account["role"]


async def test_a_database_with_accounts_gets_no_demo_data(settings, session_factory, customer):
    await load_demo_data_once(settings)

    assert await count_rows(session_factory, Profile) == 1
