"""Creates the callers and one record of every kind, through the API."""

import io
from datetime import timedelta
from uuid import uuid4

from PIL import Image

from rostrum.clock import get_current_time
from rostrum.members.models import Status
from rostrum.notifications.models import NotificationCategory
from tests.access.callers import (
    ACCOUNTS,
    CHAPTER_TEXT,
    PRIVATE_TEXT,
    SUBJECT_EMAIL,
    SUBJECT_NAME,
    SUPPORT_TEXT,
)
from tests.support.channels import create_committee, create_group, join_channel, open_dm

START_TIME = get_current_time() + timedelta(days=7)
TIMES = {
    "startsAt": START_TIME.isoformat(),
    "endsAt": (START_TIME + timedelta(hours=2)).isoformat(),
}
EVENT = {"title": "Debate night", "location": "Hollis Hall", **TIMES}
TICKET_TYPE = {"name": "Delegate", "priceCents": 2500, "quantity": 50, "salesEnd": TIMES["endsAt"]}
NOTE = {"title": "Minutes", "meetingDate": "2027-01-07", "body": CHAPTER_TEXT}
RESOURCE = {"title": CHAPTER_TEXT, "linkUrl": "https://campusvotes.example/checklist"}
MEDIA_STATE = {"microphoneOn": True, "cameraOn": False}
ROSTER_FILE = b"Name,Email\nDana Whitfield,dana@alder.example\n"


def build_png():
    buffer = io.BytesIO()
    Image.new("RGB", (8, 8)).save(buffer, "PNG")
    return buffer.getvalue()


PNG_FILE = build_png()


async def upload_file(client, path, content):
    return (await client.post(path, files={"file": content})).raise_for_status().json()


class Scenario:
    def __init__(self, factory):
        self.factory = factory
        self.clients = {"visitor": factory.create_client()}
        self.values = {"chapter_id": str(factory.chapter.id), "client_id": str(uuid4())}

    async def create_record(self, value_name, caller_name, path, body):
        """Post `body`, and store the new record's id as `value_name`."""
        record = await self.clients[caller_name].post_json(path.format(**self.values), body)
        self.values[value_name] = record["id"]
        return record

    async def create_accounts(self):
        other_chapter = await self.factory.create_chapter()
        for name, (is_home, role, status) in ACCOUNTS.items():
            chapter = self.factory.chapter if is_home else other_chapter
            self.clients[name] = await self.factory.create_member(chapter, role=role, status=status)
        # The subject is the target of actions on a member, and never a caller.
        subject = await self.factory.create_member(name=SUBJECT_NAME, email=SUBJECT_EMAIL)
        self.clients["subject"] = subject
        await subject.post_json(f"/friends/{self.clients['owner'].id}")
        applicant = await self.factory.create_member(status=Status.PENDING)
        self.values |= {
            "other_chapter_id": str(other_chapter.id),
            "profile_id": subject.id,
            "applicant_id": applicant.id,
            "founder_id": self.factory.officer.id,
            "peer_id": self.clients["peer"].id,
        }

    async def create_conversations(self):
        owner, peer = self.clients["owner"], self.clients["peer"]
        channel = await owner.find_channel("chapter")
        await join_channel(self.clients["other_state_officer"], channel)
        group = await create_group(owner, peer, self.clients["subject"])
        dm = await open_dm(owner, peer)
        socket = await owner.connect_socket()
        message = await socket.send_message(channel["id"], f"Agenda {CHAPTER_TEXT}")
        private_message = await socket.send_message(dm["id"], f"Agenda {PRIVATE_TEXT}")
        admission = await socket.send_event("meeting.start", channelId=channel["id"], **MEDIA_STATE)
        subject_socket = await self.clients["subject"].connect_socket()
        second_admission = await subject_socket.send_event(
            "meeting.start", channelId=channel["id"], **MEDIA_STATE
        )
        self.values |= {
            "channel_id": channel["id"],
            "dm_id": dm["id"],
            "group_id": group["id"],
            "committee_id": (await create_committee(self.factory.officer))["id"],
            "state_board_id": (await owner.find_channel("state_board"))["id"],
            "message_id": message["result"]["id"],
            "private_message_id": private_message["result"]["id"],
            "meeting_id": admission["result"]["meeting"]["id"],
            "participant_id": admission["result"]["participantId"],
            "recipient_id": second_admission["result"]["participantId"],
        }

    async def create_content(self):
        create = self.create_record
        await create("post_id", "president", "/posts", {"scope": "chapter", "text": CHAPTER_TEXT})
        await create("own_post_id", "owner", "/posts", {"scope": "profile", "text": "Hello"})
        await create("comment_id", "owner", "/posts/{post_id}/comments", {"text": CHAPTER_TEXT})
        note = await create("note_id", "president", "/chapters/{chapter_id}/notes", NOTE)
        await create("resource_id", "president", "/chapters/{chapter_id}/resources", RESOURCE)
        categories = await self.clients["owner"].list_items("/forum/categories")
        self.values |= {
            "note_revision": note["revision"],
            "category_id": categories[0]["id"],
            "empty_category_id": categories[1]["id"],
            "category_ids": [category["id"] for category in categories],
        }
        thread = {"categoryId": categories[0]["id"], "title": "Rides", "body": "Who drives?"}
        await create("thread_id", "owner", "/forum/threads", thread)
        await create("reply_id", "owner", "/forum/threads/{thread_id}/replies", {"body": "I do"})
        image = await upload_file(self.clients["state_officer"], "/media?purpose=emoji", PNG_FILE)
        emoji = {"shortcode": "gavel", "imageId": image["id"]}
        await create("emoji_id", "state_officer", "/emoji", emoji)
        self.values["media_id"] = image["id"]

    async def create_events(self):
        create = self.create_record
        event = EVENT | {"title": CHAPTER_TEXT}
        await create("event_id", "president", "/events", event | {"kind": "chapter"})
        tabling = event | {"kind": "tabling", "slots": [TIMES | {"maxVolunteers": 2}]}
        await create("tabling_id", "president", "/events", tabling)
        await create("state_event_id", "state_officer", "/events", EVENT | {"kind": "state"})
        detail = await self.clients["owner"].get_json(f"/events/{self.values['tabling_id']}")
        self.values |= {"slot_id": detail["slots"][0]["id"], "event_revision": detail["revision"]}

    async def create_convention(self):
        create, officer = self.create_record, self.clients["state_officer"]
        await create("draft_id", "state_officer", "/conventions", EVENT)
        await create("convention_id", "state_officer", "/conventions", EVENT)
        path = f"/conventions/{self.values['convention_id']}"
        await officer.post(f"{path}/ticket-types", json=TICKET_TYPE)
        await officer.post(f"{path}/ticket-types", json=TICKET_TYPE | {"name": "Guest"})
        await officer.post(f"{path}/agenda", json={"title": "Keynote", **TIMES})
        await officer.post(f"{path}/publish")
        await officer.put(f"{path}/staff/{self.values['peer_id']}")
        convention = await officer.get_json(path)
        self.values |= {
            "ticket_type_id": convention["ticketTypes"][0]["id"],
            "unsold_type_id": convention["ticketTypes"][1]["id"],
            "item_id": convention["agenda"][0]["id"],
        }
        registration = {"ticketTypeId": self.values["ticket_type_id"]}
        await create("registration_id", "owner", "/registrations", registration)
        await create("paid_id", "subject", "/registrations", registration)
        paid_id = self.values["paid_id"]
        await officer.post(f"/registrations/{paid_id}/payment", json={"method": "cash"})
        scan = await officer.post_json(f"{path}/scans", {"clientId": str(uuid4()), "code": paid_id})
        self.values["scan_id"] = scan["attendee"]["admission"]["scanId"]

    async def create_leader_records(self):
        owner, president = self.clients["owner"], self.clients["president"]
        ticket = {"subject": "Help", "body": SUPPORT_TEXT}
        await self.create_record("ticket_id", "owner", "/support/tickets", ticket)
        report = {"targetType": "profile", "targetId": self.values["profile_id"], "reason": "spam"}
        await self.factory.officer.post_json("/reports", report)
        await upload_file(president, "/roster/import", ROSTER_FILE)
        # A broadcast would belong to every member, not only to the owner.
        inbox = await owner.list_items("/notifications")
        own_notification = next(item for item in inbox if item["type"] == "chapter_event")
        self.values |= {
            "case_id": (await president.list_items("/report-cases"))[0]["id"],
            "invitation_id": (await president.list_items("/roster/invitations"))[0]["id"],
            "device_id": (await owner.list_items("/me/devices"))[0]["id"],
            "notification_id": own_notification["id"],
            "category": next(iter(NotificationCategory)),
        }


async def create_scenario(factory):
    scenario = Scenario(factory)
    await scenario.create_accounts()
    await scenario.create_conversations()
    await scenario.create_content()
    await scenario.create_events()
    await scenario.create_convention()
    await scenario.create_leader_records()
    return scenario
