from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from promyk.accounts.models import Profile, Role
from promyk.clock import get_now
from promyk.leads.models import LeadRow

INTERVAL_BETWEEN_LEADS = timedelta(hours=31)

# Name, city, email and notes, newest first.
LEADS = [
    ("Ewa Nowak", "Łódź", "ewa.nowak@example.com", "Dom 150 m², stary piec na węgiel."),
    ("Jan Zieliński", "Płock", "jan.zielinski@example.com", "Fotowoltaika, dach na południe."),
    ("Piotr Lis", "Zgierz", None, "Dzwonić po 16:00."),
    ("Małgorzata Dąbrowska", "Pabianice", "m.dabrowska@example.com", "Klimatyzacja, 3 pokoje."),
    ("Krzysztof Żak", "Skierniewice", None, "Budowa w toku, wylewki w kwietniu."),
    ("Agnieszka Wróbel", "Sieradz", "a.wrobel@example.com", "Pyta o Czyste Powietrze."),
    ("Tomasz Kaczmarek", "Kutno", "t.kaczmarek@example.com", "Ma ofertę konkurencji na 48 tys."),
    ("Barbara Szymańska", "Łowicz", None, "Zależy jej na cichej pompie, sąsiad tuż za płotem."),
    ("Łukasz Pawłowski", "Bełchatów", "l.pawlowski@example.com", "Panele z magazynem energii."),
    ("Joanna Król", "Piotrków Trybunalski", "joanna.krol@example.com", ""),
    ("Stanisław Gajewski", "Zduńska Wola", None, "Wymiana grzejników przed montażem pompy."),
    ("Katarzyna Michalak", "Łęczyca", "k.michalak@example.com", "Z polecenia. Decyzja wiosną."),
]
SECOND_SALESPERSON_LEADS = [
    ("Paweł Sobczak", "Radomsko", None, "Pompa ciepła do nowego domu."),
    ("Monika Głowacka", "Wieluń", "m.glowacka@example.com", "Fotowoltaika na garażu."),
]


async def load_leads(session: AsyncSession, test_salesperson: Profile) -> None:
    """Also create a second salesperson, without a password, to whom staff can reassign a lead."""
    second_salesperson = Profile(
        role=Role.SALES,
        full_name="Natalia Bąk",
        phone="600100500",
        email="natalia@example.com",
        email_verified_at=get_now(),
    )
    session.add(second_salesperson)
    await session.flush()

    assignments = [(test_salesperson, lead) for lead in LEADS]
    assignments += [(second_salesperson, lead) for lead in SECOND_SALESPERSON_LEADS]

    for index, (salesperson, (name, city, email, notes)) in enumerate(assignments):
        session.add(
            LeadRow(
                owner_id=salesperson.id,
                sales_id=salesperson.id,
                name=name,
                phone=f"6000002{index:02}",
                email=email,
                city=city,
                notes=notes,
                created_at=get_now() - index * INTERVAL_BETWEEN_LEADS,
            )
        )
