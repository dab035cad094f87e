"""Posts, the chapter hub, the forum, events and the convention."""

from dev.fakes import APPROVED_CARD_TOKEN
from tests.access.callers import (
    ACTIVE,
    CHAPTER_LEADERS,
    CHAPTER_READERS,
    OWNER,
    STATE_OFFICERS,
)
from tests.access.rule import Rule
from tests.access.scenario import EVENT, NOTE, RESOURCE, TICKET_TYPE, TIMES

TEXT = {"text": "Hello"}
CHAPTER = {"chapterId": "{chapter_id}"}
PROFILE_POST = {"post_id": "own_post_id"}
THREAD = {"categoryId": "{category_id}", "title": "Rides", "body": "Who drives?"}
THREAD_PATH = "/forum/threads/{thread_id}"
TABLING = {"event_id": "tabling_id"}
STATE_EVENT = {"event_id": "state_event_id"}
DRAFT = {"convention_id": "draft_id"}
AGENDA_ITEM = {"title": "Lunch", **TIMES}
CONVENTION_PATH = "/conventions/{convention_id}"
TICKET_TYPE_PATH = f"{CONVENTION_PATH}/ticket-types/{{ticket_type_id}}"
REGISTRATION_PATH = "/registrations/{registration_id}"
CHECK_IN_STAFF = STATE_OFFICERS | {"peer"}

RULES = [
    Rule("GET /posts", CHAPTER_READERS, query={"scope": "chapter"} | CHAPTER),
    Rule("GET /posts", ACTIVE, query={"scope": "state"}),
    Rule("POST /posts", CHAPTER_LEADERS, TEXT | CHAPTER | {"scope": "chapter"}),
    Rule("POST /posts", STATE_OFFICERS, TEXT | {"scope": "state"}),
    Rule("POST /posts", ACTIVE, TEXT | {"scope": "profile"}),
    Rule("GET /posts/{post_id}", CHAPTER_READERS),
    Rule("GET /posts/{post_id}", ACTIVE, ids=PROFILE_POST),
    Rule("PUT /posts/{post_id}", CHAPTER_LEADERS, TEXT),
    Rule("PUT /posts/{post_id}", OWNER, TEXT, ids=PROFILE_POST),
    Rule("DELETE /posts/{post_id}", CHAPTER_LEADERS),
    Rule("DELETE /posts/{post_id}", OWNER, ids=PROFILE_POST),
    Rule("PUT /posts/{post_id}/like", CHAPTER_READERS),
    Rule("DELETE /posts/{post_id}/like", CHAPTER_READERS),
    Rule("GET /posts/{post_id}/comments", CHAPTER_READERS),
    Rule("POST /posts/{post_id}/comments", CHAPTER_READERS, TEXT),
    Rule("DELETE /comments/{comment_id}", OWNER | CHAPTER_LEADERS),
    # Chapter hub
    Rule("GET /chapters/{chapter_id}/notes", CHAPTER_READERS),
    Rule("POST /chapters/{chapter_id}/notes", CHAPTER_LEADERS, NOTE),
    Rule("GET /notes/{note_id}", CHAPTER_READERS),
    Rule("PUT /notes/{note_id}", CHAPTER_LEADERS, NOTE | {"revision": "{note_revision}"}),
    Rule("DELETE /notes/{note_id}", CHAPTER_LEADERS),
    Rule("GET /chapters/{chapter_id}/resources", CHAPTER_READERS),
    Rule("POST /chapters/{chapter_id}/resources", CHAPTER_LEADERS, RESOURCE),
    Rule("GET /resources/{resource_id}", CHAPTER_READERS),
    Rule("PUT /resources/{resource_id}", CHAPTER_LEADERS, RESOURCE),
    Rule("DELETE /resources/{resource_id}", CHAPTER_LEADERS),
    # Forum
    Rule("GET /forum/categories", ACTIVE),
    Rule("POST /forum/categories", STATE_OFFICERS, {"name": "Policy"}),
    Rule("PUT /forum/category-order", STATE_OFFICERS, {"categoryIds": "{category_ids}"}),
    Rule("PUT /forum/categories/{category_id}", STATE_OFFICERS, {"name": "Policy"}),
    Rule(
        "DELETE /forum/categories/{category_id}",
        STATE_OFFICERS,
        ids={"category_id": "empty_category_id"},
    ),
    Rule("GET /forum/unread-count", ACTIVE),
    Rule("POST /forum/visit", ACTIVE),
    Rule("GET /forum/threads", ACTIVE),
    Rule("POST /forum/threads", ACTIVE, THREAD),
    Rule(f"GET {THREAD_PATH}", ACTIVE),
    Rule(f"PUT {THREAD_PATH}", OWNER, THREAD),
    Rule(f"DELETE {THREAD_PATH}", OWNER | STATE_OFFICERS),
    Rule(f"PATCH {THREAD_PATH}/moderation", STATE_OFFICERS, {"pinned": True}),
    Rule(f"POST {THREAD_PATH}/visit", ACTIVE),
    Rule(f"GET {THREAD_PATH}/replies", ACTIVE),
    Rule(f"POST {THREAD_PATH}/replies", ACTIVE, {"body": "Me too"}),
    Rule("PUT /forum/replies/{reply_id}", OWNER, {"body": "Me too"}),
    Rule("DELETE /forum/replies/{reply_id}", OWNER | STATE_OFFICERS),
    # Events
    Rule("GET /events", ACTIVE),
    Rule("GET /events", CHAPTER_READERS, query=CHAPTER),
    Rule("POST /events", CHAPTER_LEADERS, EVENT | CHAPTER | {"kind": "chapter"}),
    Rule("POST /events", STATE_OFFICERS, EVENT | {"kind": "state"}),
    Rule("GET /me/commitments", ACTIVE),
    Rule("GET /events/{event_id}", CHAPTER_READERS),
    Rule("GET /events/{event_id}", ACTIVE, ids=STATE_EVENT),
    Rule("PUT /events/{event_id}", CHAPTER_LEADERS, EVENT | {"revision": "{event_revision}"}),
    Rule("POST /events/{event_id}/cancel", CHAPTER_LEADERS, {}),
    Rule("POST /events/{event_id}/cancel", STATE_OFFICERS, {}, ids=STATE_EVENT),
    Rule("GET /events/{event_id}/attendees", CHAPTER_READERS),
    Rule("PUT /events/{event_id}/rsvp", CHAPTER_READERS),
    Rule("DELETE /events/{event_id}/rsvp", CHAPTER_READERS),
    Rule("PUT /events/{event_id}/slots/{slot_id}/signup", CHAPTER_READERS, ids=TABLING),
    Rule("DELETE /events/{event_id}/slots/{slot_id}/signup", CHAPTER_READERS, ids=TABLING),
    Rule("GET /chapters/{chapter_id}/join-link", ACTIVE),
    # Convention
    Rule("GET /conventions", STATE_OFFICERS),
    Rule("GET /conventions/current", ACTIVE),
    Rule("POST /conventions", STATE_OFFICERS, EVENT),
    Rule(f"GET {CONVENTION_PATH}", ACTIVE),
    Rule(f"GET {CONVENTION_PATH}", STATE_OFFICERS, ids=DRAFT),
    Rule(f"PUT {CONVENTION_PATH}", STATE_OFFICERS, EVENT),
    Rule(f"DELETE {CONVENTION_PATH}", STATE_OFFICERS, ids=DRAFT),
    Rule(f"POST {CONVENTION_PATH}/publish", STATE_OFFICERS),
    Rule(f"POST {CONVENTION_PATH}/cancel", STATE_OFFICERS),
    Rule(
        f"POST {CONVENTION_PATH}/refunds", STATE_OFFICERS, accepted_error="convention_not_cancelled"
    ),
    Rule(f"POST {CONVENTION_PATH}/ticket-types", STATE_OFFICERS, TICKET_TYPE),
    Rule(f"PUT {TICKET_TYPE_PATH}", STATE_OFFICERS, TICKET_TYPE),
    Rule(f"DELETE {TICKET_TYPE_PATH}", STATE_OFFICERS, ids={"ticket_type_id": "unsold_type_id"}),
    Rule(f"POST {CONVENTION_PATH}/agenda", STATE_OFFICERS, AGENDA_ITEM),
    Rule(f"PUT {CONVENTION_PATH}/agenda/{{item_id}}", STATE_OFFICERS, AGENDA_ITEM),
    Rule(f"DELETE {CONVENTION_PATH}/agenda/{{item_id}}", STATE_OFFICERS),
    Rule(f"GET {CONVENTION_PATH}/registrations", STATE_OFFICERS),
    Rule(f"GET {CONVENTION_PATH}/registrations/export", STATE_OFFICERS),
    Rule(f"GET {CONVENTION_PATH}/totals", STATE_OFFICERS),
    Rule(f"GET {CONVENTION_PATH}/staff", STATE_OFFICERS),
    Rule(f"PUT {CONVENTION_PATH}/staff/{{profile_id}}", STATE_OFFICERS),
    Rule(f"DELETE {CONVENTION_PATH}/staff/{{profile_id}}", STATE_OFFICERS),
    Rule(f"GET {CONVENTION_PATH}/attendees", CHECK_IN_STAFF),
    Rule(f"GET {CONVENTION_PATH}/check-in-counts", CHECK_IN_STAFF),
    Rule(f"GET {CONVENTION_PATH}/scan-conflicts", CHECK_IN_STAFF),
    Rule(
        f"POST {CONVENTION_PATH}/scans",
        CHECK_IN_STAFF,
        {"clientId": "{client_id}", "code": "{paid_id}"},
    ),
    Rule(f"POST {CONVENTION_PATH}/scans/{{scan_id}}/undo", CHECK_IN_STAFF),
    Rule("POST /registrations", ACTIVE, {"ticketTypeId": "{ticket_type_id}"}),
    Rule(
        "POST /registrations/sales",
        STATE_OFFICERS,
        {"profileId": "{profile_id}", "ticketTypeId": "{ticket_type_id}", "method": "cash"},
        accepted_error="member_has_ticket",
    ),
    Rule(f"GET {REGISTRATION_PATH}/convention", OWNER),
    Rule(f"POST {REGISTRATION_PATH}/confirm", OWNER, {"paymentToken": APPROVED_CARD_TOKEN}),
    Rule(f"POST {REGISTRATION_PATH}/cancel", OWNER),
    Rule(f"POST {REGISTRATION_PATH}/payment", STATE_OFFICERS, {"method": "cash"}),
    Rule(f"POST {REGISTRATION_PATH}/refund", STATE_OFFICERS, ids={"registration_id": "paid_id"}),
]
