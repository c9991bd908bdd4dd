import json

from sqlalchemy.ext.asyncio import AsyncSession

from dev.settings import SERVER_DIRECTORY
from promyk.accounts.models import Profile, Role
from promyk.accounts.schemas import AccountDetails
from promyk.accounts.service import create_verified_profile

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"


async def load_accounts(session: AsyncSession) -> dict[Role, Profile]:
    """Create the test logins, one for each role."""
    profiles = {}
    for account in json.loads(ACCOUNTS_PATH.read_bytes()):
        role = Role(account.pop("role"))
        profiles[role] = await create_verified_profile(session, AccountDetails(**account), role)
    return profiles
