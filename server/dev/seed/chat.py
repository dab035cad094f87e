from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.seed.demo import Demo
from rostrum.chat.events import MessageSendEvent
from rostrum.chat.models import Channel
from rostrum.chat.sending import send_message

# Channel name, sender, age in minutes and text.
MESSAGES = [
    ("alder-general", "wen", 1500, "Do we have a room for Thursday yet?"),
    ("alder-general", "eli", 1488, "Debate night is confirmed for Thursday in Hollis Hall 120."),
    ("alder-general", "noor", 1466, "Great meeting, everyone. See you soon!"),
    ("alder-general", "priya", 54, "We got the Main Quad for tomorrow’s registration drive!"),
    ("alder-general", "priya", 53, "Still need hands for the 2 PM shift."),
    ("alder-general", "sam", 4, "Count me in. Can I borrow the banner from the office?"),
    ("alder-general", "sam", 3, "I’ll bring the extension cord"),
    ("state-board", "camille", 99, "Delegate lists are due at the end of next month."),
    ("the-commons", "amara", 140, "Juniper just hit 80 members!"),
    ("the-commons", "andre", 21, "Who’s hosting the next mixer?"),
]


async def seed_chat(demo: Demo) -> None:
    for channel_name, sender_name, age_minutes, text in MESSAGES:
        async with demo.open_context(timedelta(minutes=age_minutes)) as context:
            channels = await context.session.scalars(
                select(Channel).where(Channel.name == channel_name)
            )
            event = MessageSendEvent(
                type="message.send",
                request_id=0,
                channel_id=channels.one().id,
                client_id=str(uuid4()),
                text=text,
            )
            await send_message(context, await demo.get_profile(context, sender_name), event)
