"""Customers with their installations and documents."""

from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.uploads import store_demo_file
from promyk.accounts.models import Profile, Role
from promyk.catalog.schemas.enums import QuoteType
from promyk.clock import get_business_date, get_now
from promyk.installations.models import DocumentRow, InstallationRow
from promyk.media.models import MediaFileRow, MediaPurpose
from promyk.media.schemas import UploadFields
from promyk.media.service import attach_file
from promyk.settings import Settings

FILES_DIRECTORY = Path(__file__).parent / "service_files"
REGISTRATION_LEAD_TIME = timedelta(days=45)
WARRANTY_YEARS = 5

# Category, name and quantity.
HEAT_PUMP = [("heat_pump", "LG Therma V R290", 1), ("tank", "Galmet Maxi 200 l", 1)]
SOLAR = [("panel", "JA Solar JAM54D40 450 W", 14), ("inverter", "Huawei SUN2000-6KTL-M1", 1)]
BATTERY = [("battery", "Huawei LUNA2000-10-S1", 1)]
SPLIT = [("ac_indoor", "Daikin Perfera 3,5 kW", 2), ("ac_outdoor", "Daikin 2MXM50", 1)]

# Name, street, city, type and equipment.
OTHER_CUSTOMERS = [
    ("Adam Wójcik", "ul. Ogrodowa 18", "Radom", QuoteType.HEAT_PUMP, HEAT_PUMP),
    ("Maria Król", "ul. Świerkowa 4", "Kielce", QuoteType.HEAT_PUMP, HEAT_PUMP + SOLAR),
    ("Igor Baran", "ul. Nałęczowska 102", "Lublin", QuoteType.HEAT_PUMP, HEAT_PUMP),
    ("Zofia Mazur", "ul. Krótka 9", "Opole", QuoteType.AC, SPLIT),
    ("Leon Sowa", "al. Niepodległości 51", "Piła", QuoteType.PV, SOLAR + BATTERY),
    ("Halina Żukowska", "ul. Łąkowa 27", "Zgierz", QuoteType.HEAT_PUMP, HEAT_PUMP),
    ("Robert Czarnecki", "ul. Polna 3", "Piotrków Trybunalski", QuoteType.PV, SOLAR),
]
DOCUMENTS = [
    ("Protokół odbioru", "handover.pdf"),
    ("Schemat instalacji", "wiring.png"),
    ("Karta gwarancyjna", "warranty.pdf"),
]


@dataclass(frozen=True)
class DemoFiles:
    session: AsyncSession
    settings: Settings
    staff: Profile

    async def attach_demo_file(
        self, file_name: str, purpose: MediaPurpose, name: str, customer: Profile
    ) -> MediaFileRow:
        fields = UploadFields(purpose=purpose, name=name)
        media_file = store_demo_file(self.settings, self.staff, fields, FILES_DIRECTORY / file_name)

        self.session.add(media_file)
        await self.session.flush()
        return await attach_file(
            self.session, self.staff, media_file.file_key, purpose, customer_id=customer.id
        )


async def add_installation(
    files: DemoFiles,
    customer: Profile,
    details: tuple[str, str, QuoteType, list[tuple[str, str, int]]],
    age_days: int,
) -> InstallationRow:
    address, city, installation_type, equipment = details
    installed_on = (get_business_date() - timedelta(days=age_days)).replace(day=14)
    customer.created_at = get_now() - timedelta(days=age_days) - REGISTRATION_LEAD_TIME

    documents = [
        DocumentRow(
            title=title,
            file=await files.attach_demo_file(file_name, MediaPurpose.DOCUMENT, title, customer),
        )
        for title, file_name in DOCUMENTS
    ]
    installation = InstallationRow(
        customer_id=customer.id,
        type=installation_type,
        address=address,
        city=city,
        equipment=[
            {
                "category": category,
                "name": name,
                "quantity": quantity,
                "serial_number": f"SN{age_days}K{index}4821" if quantity == 1 else None,
            }
            for index, (category, name, quantity) in enumerate(equipment)
        ],
        installed_on=installed_on,
        warranty_until=installed_on.replace(year=installed_on.year + WARRANTY_YEARS),
        documents=documents,
    )
    files.session.add(installation)
    await files.session.flush()
    return installation


async def load_installations(files: DemoFiles, test_customer: Profile) -> list[InstallationRow]:
    """Return one installation per customer, starting with that of the test login."""
    home = ("ul. Lipowa 7", "Łódź", QuoteType.HEAT_PUMP, HEAT_PUMP + SOLAR)
    installations = [await add_installation(files, test_customer, home, age_days=600)]

    for index, row in enumerate(OTHER_CUSTOMERS):
        customer = Profile(
            role=Role.CUSTOMER,
            full_name=row[0],
            phone=f"60020030{index}",
            email=f"klient{index + 1}@example.com",
            email_verified_at=get_now(),
        )
        files.session.add(customer)
        await files.session.flush()
        installations.append(await add_installation(files, customer, row[1:], 120 + 190 * index))
    return installations
