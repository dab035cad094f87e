from datetime import timedelta

from dev.seed.demo import Demo
from rostrum.friends.block_list import block_profile
from rostrum.friends.friendships import accept_request, send_request

# Sender and recipient.
FRIENDSHIPS = [
    ("maya", "ava"),
    ("maya", "priya"),
    ("maya", "theo"),
    ("sam", "noor"),
    ("sam", "eli"),
    ("camille", "amara"),
]
PENDING_REQUESTS = [("imani", "maya"), ("andre", "maya"), ("maya", "grace"), ("wen", "sam")]


async def seed_friends(demo: Demo) -> None:
    async with demo.open_context(timedelta(days=60)) as context:
        for sender_name, recipient_name in FRIENDSHIPS:
            sender = await demo.get_profile(context, sender_name)
            recipient = await demo.get_profile(context, recipient_name)
            await send_request(context, sender, recipient.id)
            await accept_request(context, recipient, sender.id)
        blocker = await demo.get_profile(context, "owen")
        await block_profile(context, blocker, demo.profile_ids["cyrus"])

    async with demo.open_context(timedelta(hours=5)) as context:
        for sender_name, recipient_name in PENDING_REQUESTS:
            sender = await demo.get_profile(context, sender_name)
            await send_request(context, sender, demo.profile_ids[recipient_name])
