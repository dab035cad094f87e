from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import time_machine

from dev.fakes import APPROVED_CARD_TOKEN
from rostrum.clock import get_current_time
from tests.support.clients import Client


def format_time(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def advance_clock(**offset):
    return time_machine.travel(get_current_time() + timedelta(**offset))


def build_convention_fields(**fields):
    return {
        "title": "State Convention",
        "location": "Civic Center",
        "startsAt": format_time(days=30),
        "endsAt": format_time(days=32),
        **fields,
    }


def build_ticket_type_fields(**fields):
    return {
        "name": "Full weekend",
        "priceCents": 3500,
        "quantity": 100,
        "salesEnd": format_time(days=20),
        **fields,
    }


def confirm_payment(member, registration, token=APPROVED_CARD_TOKEN):
    return member.post(f"/registrations/{registration['id']}/confirm", json={"paymentToken": token})


def record_payment(officer, registration, method="cash", reference=""):
    body = {"method": method, "reference": reference}
    return officer.post(f"/registrations/{registration['id']}/payment", json=body)


def refund_registration(officer, registration):
    return officer.post(f"/registrations/{registration['id']}/refund")


@dataclass
class Convention:
    """A convention with one ticket type, and the requests that tests make about it."""

    officer: Client
    id: str
    ticket_type_id: str

    @property
    def path(self):
        return f"/conventions/{self.id}"

    async def add_ticket_type(self, **fields):
        body = build_ticket_type_fields(**fields)
        convention = await self.officer.post_json(f"{self.path}/ticket-types", body)
        return convention["ticketTypes"][-1]["id"]

    def update_ticket_type(self, **fields):
        path = f"{self.path}/ticket-types/{self.ticket_type_id}"
        return self.officer.put(path, json=build_ticket_type_fields(**fields))

    async def get_ticket_type(self):
        return (await self.officer.get_json(self.path))["ticketTypes"][0]

    async def get_registration(self, member):
        return (await member.get_json(self.path))["registration"]

    def register(self, member, ticket_type_id=None):
        body = {"ticketTypeId": ticket_type_id or self.ticket_type_id}
        return member.post("/registrations", json=body)

    async def reserve_seat(self, member):
        return (await self.register(member)).raise_for_status().json()

    async def buy_ticket(self, member):
        response = await confirm_payment(member, await self.reserve_seat(member))
        return response.raise_for_status().json()

    async def scan_code(self, code, staff=None, **fields):
        body = {"clientId": str(uuid4()), "code": code, **fields}
        return await (staff or self.officer).post_json(f"{self.path}/scans", body)

    def get_check_in_counts(self):
        return self.officer.get_json(f"{self.path}/check-in-counts")


async def create_convention(officer, *, published=True, fields=None, **ticket_type_fields):
    draft = await officer.post_json("/conventions", build_convention_fields(**fields or {}))
    convention = Convention(officer, draft["id"], "")
    convention.ticket_type_id = await convention.add_ticket_type(**ticket_type_fields)
    if published:
        await officer.post_json(f"{convention.path}/publish")
    return convention
