"""The accounts that call every route, and the groups that the rules name.

The records under test belong to the home chapter. `owner` wrote those that members write, and
shares a DM and a group with `peer`.
"""

from rostrum.members.models import Role, Status

# Name to (is in the home chapter, role, status).
ACCOUNTS = {
    "owner": (True, Role.MEMBER, Status.ACTIVE),
    "peer": (True, Role.MEMBER, Status.ACTIVE),
    "chapter_officer": (True, Role.CHAPTER_OFFICER, Status.ACTIVE),
    "president": (True, Role.CHAPTER_PRESIDENT, Status.ACTIVE),
    "state_officer": (True, Role.STATE_OFFICER, Status.ACTIVE),
    "other_member": (False, Role.MEMBER, Status.ACTIVE),
    "other_chapter_officer": (False, Role.CHAPTER_OFFICER, Status.ACTIVE),
    "other_president": (False, Role.CHAPTER_PRESIDENT, Status.ACTIVE),
    "other_state_officer": (False, Role.STATE_OFFICER, Status.ACTIVE),
    "pending": (True, Role.MEMBER, Status.PENDING),
    "rejected": (True, Role.MEMBER, Status.REJECTED),
    "suspended_member": (True, Role.MEMBER, Status.SUSPENDED),
    "suspended_chapter_officer": (True, Role.CHAPTER_OFFICER, Status.SUSPENDED),
    "suspended_state_officer": (True, Role.STATE_OFFICER, Status.SUSPENDED),
}

OWNER = {"owner"}
PARTICIPANTS = {"owner", "peer"}
STATE_OFFICERS = {"state_officer", "other_state_officer"}
CHAPTER_LEADERS = STATE_OFFICERS | {"chapter_officer", "president"}
CHAPTER_READERS = CHAPTER_LEADERS | PARTICIPANTS
LEADERS = CHAPTER_LEADERS | {"other_chapter_officer", "other_president"}
ACTIVE = LEADERS | PARTICIPANTS | {"other_member"}
APPLICANTS = {"pending", "rejected"}
UNSUSPENDED = ACTIVE | APPLICANTS
SIGNED_IN = set(ACCOUNTS)
EVERYONE = SIGNED_IN | {"visitor"}

CHAPTER_TEXT = "chapteronly"
PRIVATE_TEXT = "participantsonly"
SUPPORT_TEXT = "supportonly"
SUBJECT_NAME = "Membersonly Subject"
SUBJECT_EMAIL = "leadersonly@alder.example"

# No response may show one of these strings to a caller outside its group.
READERS_BY_TEXT = {
    CHAPTER_TEXT: CHAPTER_READERS,
    PRIVATE_TEXT: PARTICIPANTS,
    SUPPORT_TEXT: STATE_OFFICERS | OWNER,
    SUBJECT_NAME: ACTIVE,
    SUBJECT_EMAIL: CHAPTER_LEADERS,
}
