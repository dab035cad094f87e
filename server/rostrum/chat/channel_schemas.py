from uuid import UUID

from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.models import ChannelKind
from rostrum.schemas import Schema


class ChannelRead(Schema):
    id: UUID
    kind: ChannelKind
    name: str
    chapter_id: UUID | None
    chapter_name: str | None
    public: bool
    read_only: bool
    can_post: bool
    member_count: int
    revision: int
    last_sequence: int
    last_read_sequence: int
    unread_count: int
    last_message: MessageRead | None
