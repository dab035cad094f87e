"""Demo chapters and accounts. `dev/README.md` lists the logins."""

import unicodedata
from datetime import timedelta
from typing import Any

from dev.factories import PASSWORD, AccountOptions, create_account
from dev.seed.demo import Demo
from rostrum.chapters.models import Chapter
from rostrum.clock import get_current_time
from rostrum.members.models import Role, Standing, Status
from rostrum.workflows.bootstrap import BootstrapInput, create_federation
from rostrum.workflows.chapter_creation import create_chapter

FEDERATION_AGE = timedelta(days=140)
MEMBER_AGE = timedelta(days=120)

CHAPTERS = [
    ("Alder State", "Alder State University"),
    ("Juniper College", "Juniper College"),
    ("Lake Marrow Tech", "Lake Marrow Institute of Technology"),
    ("Tamarack Valley", "Tamarack Valley Community College"),
]

# Name, chapter key and `AccountOptions` fields.
MEMBERS: list[tuple[str, str, dict[str, Any]]] = [
    (
        "Maya Okafor",
        "alder",
        {"role": Role.CHAPTER_PRESIDENT, "bio": "Political science. Ask me about tabling."},
    ),
    ("Priya Raman", "alder", {"role": Role.CHAPTER_OFFICER, "bio": "Voter outreach lead."}),
    ("Theo Lindqvist", "alder", {"role": Role.CHAPTER_OFFICER, "bio": "Secretary and timekeeper."}),
    ("Sam Delgado", "alder", {"bio": "History major. I own the extension cord."}),
    ("Noor Haddad", "alder", {"bio": "Designing flyers between labs."}),
    ("Eli Brandt", "alder", {}),
    ("Wen Zhao", "alder", {}),
    ("Ava Kessler", "alder", {}),
    ("José Núñez", "alder", {"standing": Standing.PROBATION}),
    ("Cyrus Malhotra", "alder", {"standing": Standing.LAPSED}),
    (
        "Drew Pruitt",
        "alder",
        {"status": Status.SUSPENDED, "status_reason": "Repeated spam after two warnings."},
    ),
    ("Amara Nwosu", "juniper", {"role": Role.CHAPTER_PRESIDENT}),
    ("Caleb Moore", "juniper", {}),
    ("Imani Clarke", "juniper", {}),
    ("Ben Takahashi", "port", {"role": Role.CHAPTER_OFFICER}),
    ("Freya Sandoval", "port", {}),
    ("Maximiliana Featherstonehaugh-Villanueva", "port", {}),
    ("Andre Whitlock", "lake", {}),
    ("Grace Adeyemi", "lake", {"role": Role.CHAPTER_PRESIDENT}),
    ("Bianca Ortiz", "tamarack", {}),
    ("Owen Gallagher", "tamarack", {"role": Role.CHAPTER_PRESIDENT}),
]

# Name, age of the application and `AccountOptions` fields. All apply to Alder State.
APPLICANTS: list[tuple[str, timedelta, dict[str, Any]]] = [
    (
        "Luis Ferreira",
        timedelta(days=3),
        {"bio": "Transfer student in economics. I helped run a voter drive at my last campus."},
    ),
    (
        "Hana Sato",
        timedelta(days=1),
        {
            "bio": "I cover student government for the campus paper and want to learn to debate.",
            "email_confirmed": False,
        },
    ),
    (
        "Jordan Reyes",
        timedelta(hours=2),
        {"bio": "First-year, undeclared, curious about everything."},
    ),
    (
        "Riley Novak",
        timedelta(days=6),
        {
            "status": Status.REJECTED,
            "status_reason": "You’re enrolled at Juniper College, which has its own chapter.",
        },
    ),
]


def get_key(name: str) -> str:
    return remove_accents(name).split()[0].lower()


def remove_accents(name: str) -> str:
    return unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()


async def add_account(
    demo: Demo, name: str, chapter_key: str, age: timedelta, fields: dict[str, Any]
) -> None:
    options = AccountOptions(
        name=name,
        email=f"{remove_accents(name).lower().replace(' ', '.')}@{chapter_key}.example",
        chapter_id=demo.chapters[chapter_key].id,
        years_to_graduation=len(name) % 4,
        **fields,
    )
    async with demo.open_context(age) as context:
        demo.profile_ids[get_key(name)] = (await create_account(context, options)).id


async def seed_members(demo: Demo) -> None:
    async with demo.open_context(FEDERATION_AGE) as context:
        officer = await create_federation(
            context,
            BootstrapInput(
                federation_name="State Federation of College Civic Clubs",
                time_zone="America/New_York",
                chapter_name="Port Ellery",
                campus="Port Ellery University",
                officer_name="Camille Duval",
                officer_email="camille.duval@port.example",
                password=PASSWORD,
            ),
        )
        officer.grad_year = get_current_time().year + 1
        officer.bio = (
            "Convention chair and public policy major. I’ll debate anything over a decent coffee."
        )
        demo.profile_ids["camille"] = officer.id
        demo.chapters["port"] = await context.session.get_one(Chapter, officer.chapter_id)
        for name, campus in CHAPTERS:
            demo.chapters[get_key(name)] = await create_chapter(context, name, campus)

    for name, chapter_key, fields in MEMBERS:
        await add_account(demo, name, chapter_key, MEMBER_AGE, fields)
    for name, age, fields in APPLICANTS:
        await add_account(demo, name, "alder", age, {"status": Status.PENDING, **fields})
