from datetime import timedelta

from dev.seed.demo import Demo
from rostrum.support.schemas import SupportTicketCreate
from rostrum.support.service import close_ticket, create_reply, create_ticket

# Opener, age, subject, body, the state officer's answer, and whether the ticket is closed.
TICKETS = [
    (
        "sam",
        timedelta(days=21),
        "Changing my campus email",
        "My campus address expires when I transfer credits this summer. Will I lose my account?",
        "You won’t. Open Settings, choose Change email and confirm the new address.",
        True,
    ),
    (
        "sam",
        timedelta(days=2),
        "Is the convention venue step-free?",
        "A friend from my chapter uses a wheelchair. Are all the session rooms reachable?",
        "Yes. Every room is on an elevator, and the main hall has reserved space at the front.",
        False,
    ),
    (
        "drew",
        timedelta(days=1),
        "Appealing my suspension",
        "I posted my tutoring flyer too many times, and I’m sorry. Could you take another look?",
        None,
        False,
    ),
    (
        "imani",
        timedelta(hours=3),
        "Transferring to Alder State",
        "I start at Alder State next term. Can you move me to their chapter?",
        None,
        False,
    ),
]


async def seed_support(demo: Demo) -> None:
    for opener_key, age, subject, body, answer, is_closed in TICKETS:
        async with demo.open_context(age) as context:
            opener = await demo.get_profile(context, opener_key)
            request = SupportTicketCreate(subject=subject, body=body)
            ticket = await create_ticket(context, opener, request)
        if answer:
            async with demo.open_context(age - timedelta(hours=2)) as context:
                officer = await demo.get_profile(context, "camille")
                await create_reply(context, officer, ticket.id, answer)
                if is_closed:
                    await close_ticket(context, officer, ticket.id)
