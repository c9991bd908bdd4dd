"""Loads the demo data. Each domain has a module in this package, called in dependency order."""

from sqlalchemy import exists, select

from dev.demo.accounts import load_accounts
from dev.demo.catalog import load_catalog
from dev.demo.content import load_content
from dev.demo.installations import DemoFiles, load_installations
from dev.demo.leads import load_leads
from dev.demo.quotes import load_quotes
from dev.demo.rewards import load_rewards
from dev.demo.tickets import load_tickets
from promyk.accounts.models import Profile, Role
from promyk.database import open_transaction
from promyk.settings import Settings


async def load_demo_data_once(settings: Settings) -> None:
    async with open_transaction(settings) as session:
        if await session.scalar(select(exists(Profile))):
            return

        profiles = await load_accounts(session)
        await load_catalog(session)
        await load_leads(session, profiles[Role.SALES])
        await load_quotes(session, profiles)
        await load_content(session, settings, profiles[Role.STAFF])

        files = DemoFiles(session, settings, profiles[Role.STAFF])
        installations = await load_installations(files, profiles[Role.CUSTOMER])
        await load_tickets(files, installations)

        customer_ids = [row.customer_id for row in installations if row.customer_id]
        await load_rewards(session, settings, profiles[Role.STAFF], customer_ids)
