from sqlalchemy.ext.asyncio import AsyncSession

from promyk.catalog.management import save_company
from promyk.catalog.schemas.catalog import Company
from promyk.catalog.schemas.localized_text import LocalizedText
from promyk.catalog.service import seed_catalog

COMPANY = Company(
    name="Promyk Energia sp. z o.o.",
    address="ul. Słoneczna 12, 90-001 Łódź",
    tax_id="123-456-32-18",
    phone="420000100",
    emergency_phone="600000112",
    email="biuro@example.com",
    service_email="serwis@example.com",
    privacy_notice=LocalizedText(
        pl="Administratorem Twoich danych jest Promyk Energia sp. z o.o. Używamy ich, aby "
        "przygotować wycenę, obsłużyć serwis i rozliczyć polecenia.\n\nW profilu możesz pobrać "
        "swoje dane, poprawić je albo usunąć konto. Masz też prawo złożyć skargę do Prezesa UODO.",
        en="Promyk Energia sp. z o.o. is the controller of your data. We use it to prepare quotes, "
        "provide service and settle referrals.\n\nIn your profile you can download your data, "
        "correct it or delete your account. You can also complain to the President of the UODO.",
    ),
)


async def load_catalog(session: AsyncSession) -> None:
    await seed_catalog(session)
    await save_company(session, COMPANY)
