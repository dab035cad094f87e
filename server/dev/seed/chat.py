"""Demo conversations, with reactions, replies, a pin, images and a link preview."""

from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.artwork import draw_poster
from dev.seed.demo import Demo
from rostrum.chat.channel_conversations import get_or_create_dm
from rostrum.chat.events import MessageSendEvent
from rostrum.chat.message_editing import set_message_pinned
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.models import Channel
from rostrum.chat.reactions import set_reaction
from rostrum.chat.read_positions import mark_read
from rostrum.chat.sending import send_message
from rostrum.context import Context
from rostrum.media.uploads import store_upload


@dataclass
class DemoMessage:
    sender: str
    age_minutes: int
    # `{maya}` becomes a mention.
    text: str
    # Emoji to the space-separated members who react with it.
    reactions: dict[str, str] = field(default_factory=dict)
    # The index of the quoted message in the same conversation.
    reply_index: int | None = None
    poster_palette: str | None = None
    pinned_by: str | None = None
    # The space-separated members who have read up to this message.
    read_by: str = ""


MESSAGES_BY_CHANNEL_NAME = {
    "alder-general": [
        DemoMessage("wen", 1500, "Do we have a room for Thursday yet?"),
        DemoMessage(
            "eli",
            1488,
            "Debate night is confirmed for Thursday in Hollis Hall 120. Doors open at 6:45.",
            pinned_by="maya",
        ),
        DemoMessage("noor", 1466, "Great meeting, everyone. See you soon!"),
        DemoMessage("priya", 54, "We got the Main Quad for tomorrow’s registration drive!"),
        DemoMessage(
            "priya",
            53,
            "Still need hands for the 2 PM shift.",
            reactions={"🎉": "maya theo noor eli wen ava", ":rostrum:": "theo sam jose"},
        ),
        DemoMessage(
            "theo",
            39,
            "First time tabling? Read this one. https://campusvotes.example/checklist",
            read_by="maya",
        ),
        DemoMessage(
            "sam", 4, "Count me in. {maya} can I borrow the banner from the office?", reply_index=4
        ),
        DemoMessage(
            "sam", 3, "I’ll bring the extension cord", {"🙌": "priya noor eli"}, read_by="sam"
        ),
    ],
    "alder-tabling": [
        DemoMessage("theo", 290, "Has anyone seen the clipboards?"),
        DemoMessage("maya", 270, "Clipboards are in the office", read_by="maya"),
    ],
    "state-board": [
        DemoMessage(
            "camille",
            4400,
            "The board approved this year’s travel grants :motion_carries:",
            reactions={"👏": "maya amara grace owen"},
            read_by="maya sam",
        ),
        DemoMessage("camille", 99, "Delegate lists are due at the end of next month."),
    ],
    "the-commons": [
        DemoMessage("amara", 140, "Juniper just hit 80 members!", {"🎉": "grace ben owen caleb"}),
        DemoMessage("grace", 131, "Congratulations! What worked?", reply_index=0),
        DemoMessage("amara", 126, "Free coffee and a very large sign.", {"😂": "andre freya"}),
        DemoMessage("bianca", 70, "Ours for next week :i_voted:", poster_palette="amber"),
        DemoMessage("andre", 21, "Who’s hosting the next mixer?"),
    ],
    "debate-committee": [
        DemoMessage("theo", 3000, "Motion for Thursday: this house would lower the voting age."),
        DemoMessage("amara", 2980, "Juniper can send two judges.", read_by="maya sam"),
    ],
    "voter-outreach": [
        DemoMessage(
            "noor",
            4300,
            "New flyer is ready",
            reactions={"😍": "priya maya"},
            poster_palette="plum",
            read_by="maya sam",
        ),
    ],
    "Convention carpool": [
        DemoMessage("noor", 4350, "Is anyone driving up on Friday?"),
        DemoMessage("eli", 4340, "I have three seats left", read_by="maya sam"),
    ],
}

MESSAGES_BY_DM_PAIR = {
    ("maya", "wen"): [
        DemoMessage("wen", 5800, "I sent the room request to the registrar."),
        DemoMessage("maya", 5790, "Thanks!", read_by="maya wen"),
    ],
    ("maya", "priya"): [
        DemoMessage("priya", 27, "I’ll be ten minutes late on Thursday."),
        DemoMessage("priya", 26, "Can you open debate night?"),
    ],
}


async def send_demo_message(
    demo: Demo, context: Context, channel_id: UUID, values: DemoMessage, sent: list[MessageRead]
) -> MessageRead:
    sender = await demo.get_profile(context, values.sender)
    mentions = {name: f"<@{profile_id}>" for name, profile_id in demo.profile_ids.items()}
    event = MessageSendEvent(
        type="message.send",
        request_id=0,
        channel_id=channel_id,
        client_id=str(uuid4()),
        text=values.text.format_map(mentions),
    )
    if values.reply_index is not None:
        event.reply_to_id = sent[values.reply_index].id
    if values.poster_palette:
        image = await store_upload(context, sender, draw_poster(values.poster_palette))
        event.image_id = image.id
    return await send_message(context, sender, event)


async def seed_conversation(demo: Demo, channel_id: UUID, messages: list[DemoMessage]) -> None:
    sent: list[MessageRead] = []
    for values in messages:
        async with demo.open_context(timedelta(minutes=values.age_minutes)) as context:
            message = await send_demo_message(demo, context, channel_id, values, sent)
        sent.append(message)
        async with demo.open_context(timedelta(minutes=values.age_minutes)) as context:
            for emoji, names in values.reactions.items():
                for name in names.split():
                    reactor = await demo.get_profile(context, name)
                    await set_reaction(context, reactor, message.id, emoji, active=True)
            if values.pinned_by:
                moderator = await demo.get_profile(context, values.pinned_by)
                await set_message_pinned(context, moderator, message.id, pinned=True)
            for name in values.read_by.split():
                reader = await demo.get_profile(context, name)
                await mark_read(context, reader, channel_id, message.sequence)


async def seed_chat(demo: Demo) -> None:
    for name, messages in MESSAGES_BY_CHANNEL_NAME.items():
        async with demo.open_context() as context:
            channels = await context.session.scalars(select(Channel).where(Channel.name == name))
        await seed_conversation(demo, channels.one().id, messages)
    for (name, other_name), messages in MESSAGES_BY_DM_PAIR.items():
        async with demo.open_context(timedelta(minutes=messages[0].age_minutes)) as context:
            profile = await demo.get_profile(context, name)
            channel = await get_or_create_dm(context, profile, demo.profile_ids[other_name])
        await seed_conversation(demo, channel.id, messages)
