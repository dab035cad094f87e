"""Channels, messages, meetings and media."""

from tests.access.callers import (
    ACTIVE,
    CHAPTER_LEADERS,
    CHAPTER_READERS,
    OWNER,
    PARTICIPANTS,
    SIGNED_IN,
    STATE_OFFICERS,
    UNSUSPENDED,
)
from tests.access.rule import Rule
from tests.access.scenario import MEDIA_STATE, PNG_FILE

COMMITTEE = {"channel_id": "committee_id"}
GROUP = {"channel_id": "group_id"}
DM = {"channel_id": "dm_id", "message_id": "private_message_id"}
STATE_BOARD = {"ids": {"channel_id": "state_board_id"}, "refusal_error": "channel_read_only"}
CHANNEL = {"channelId": "{channel_id}"}
MESSAGE = {"messageId": "{message_id}"}
NEW_MESSAGE = CHANNEL | {"clientId": "{client_id}", "text": "Hello"}
PARTICIPANT = {"participantId": "{participant_id}"}
SIGNAL = PARTICIPANT | {"recipientId": "{recipient_id}", "signal": {"kind": "restart"}}
NOT_IN_MEETING = {"refusal_error": "not_in_meeting"}

# Any channel member may use these. Each runs on the chapter's channel and on a DM.
CONVERSATION_ROUTES = [
    ("GET /channels/{channel_id}/members", None),
    ("PATCH /channels/{channel_id}/membership", {"muted": True}),
    ("GET /channels/{channel_id}/messages", None),
    ("GET /channels/{channel_id}/pins", None),
    ("GET /channels/{channel_id}/images", None),
    ("GET /messages/{message_id}", None),
    ("GET /messages/{message_id}/reactions", None),
    ("SOCKET message.send", NEW_MESSAGE),
    ("SOCKET react", MESSAGE | {"emoji": "👍"}),
    ("SOCKET read", CHANNEL | {"sequence": 1}),
    ("SOCKET meeting.start", CHANNEL | MEDIA_STATE),
]

RULES = [
    *(Rule(route, CHAPTER_READERS, body) for route, body in CONVERSATION_ROUTES),
    *(Rule(route, PARTICIPANTS, body, ids=DM) for route, body in CONVERSATION_ROUTES),
    Rule("GET /channels", ACTIVE),
    Rule("GET /channel-catalog", ACTIVE),
    Rule("GET /channel-catalog/{channel_id}", CHAPTER_READERS),
    Rule("GET /channel-catalog/{channel_id}", set(), ids=GROUP),
    Rule("POST /channels", STATE_OFFICERS, {"name": "outreach"}),
    Rule("POST /channels", CHAPTER_LEADERS, {"name": "outreach", "chapterId": "{chapter_id}"}),
    Rule("PATCH /channels/{channel_id}", CHAPTER_LEADERS, {"description": "General"}),
    Rule("PATCH /channels/{channel_id}", STATE_OFFICERS, {"archived": True}, ids=COMMITTEE),
    Rule("PUT /channels/{channel_id}/membership", CHAPTER_READERS),
    Rule("PUT /channels/{channel_id}/membership", ACTIVE, ids=COMMITTEE),
    Rule("PUT /channels/{channel_id}/membership", set(), ids=GROUP),
    Rule("DELETE /channels/{channel_id}/membership", PARTICIPANTS, ids=GROUP),
    Rule("POST /direct-messages", ACTIVE, {"profileId": "{profile_id}"}),
    Rule(
        "POST /groups", ACTIVE, {"name": "Carpool", "profileIds": ["{profile_id}", "{founder_id}"]}
    ),
    Rule("PATCH /groups/{channel_id}", PARTICIPANTS, {"name": "Carpool"}, ids=GROUP),
    Rule(
        "POST /groups/{channel_id}/members",
        PARTICIPANTS,
        {"profileIds": ["{founder_id}"]},
        ids=GROUP,
    ),
    Rule("DELETE /groups/{channel_id}/members/{profile_id}", OWNER, ids=GROUP),
    Rule("GET /messages", ACTIVE, query={"query": "agenda"}),
    Rule("SOCKET ping", SIGNED_IN),
    Rule("SOCKET message.send", STATE_OFFICERS, NEW_MESSAGE, **STATE_BOARD),
    Rule("SOCKET message.edit", OWNER, MESSAGE | {"text": "Edited"}),
    Rule("SOCKET message.delete", OWNER | CHAPTER_LEADERS, MESSAGE),
    Rule("SOCKET message.delete", OWNER, MESSAGE, ids=DM),
    Rule("SOCKET message.pin", CHAPTER_LEADERS, MESSAGE | {"pinned": True}),
    # Meetings
    Rule("GET /meetings", ACTIVE),
    Rule("SOCKET meeting.start", STATE_OFFICERS, CHANNEL | MEDIA_STATE, **STATE_BOARD),
    Rule("SOCKET meeting.join", CHAPTER_READERS, {"meetingId": "{meeting_id}"} | MEDIA_STATE),
    Rule("SOCKET meeting.update", OWNER, PARTICIPANT | MEDIA_STATE, **NOT_IN_MEETING),
    Rule("SOCKET meeting.heartbeat", OWNER, PARTICIPANT, **NOT_IN_MEETING),
    Rule("SOCKET meeting.signal", OWNER, SIGNAL, **NOT_IN_MEETING),
    # Leaving is idempotent, and removes only a participant of the caller's own session.
    Rule("SOCKET meeting.leave", ACTIVE, PARTICIPANT),
    # Media. A file is served by its signature, which no role replaces.
    Rule("POST /media", UNSUSPENDED, file=PNG_FILE),
    Rule("GET /media/{media_id}", set(), query={"expires": 4_000_000_000, "signature": "forged"}),
    Rule("GET /preview", ACTIVE, query={"url": "https://campusvotes.example/checklist"}),
    Rule("GET /emoji", ACTIVE),
    Rule(
        "POST /emoji",
        STATE_OFFICERS,
        {"shortcode": "ballot", "imageId": "{media_id}"},
        accepted_error="upload_not_found",
    ),
    Rule("DELETE /emoji/{emoji_id}", STATE_OFFICERS),
]
