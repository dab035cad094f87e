from datetime import timedelta

from sqlalchemy import update

from dev.seed.demo import Demo
from rostrum.chat.channel_administration import create_channel
from rostrum.chat.channel_catalog import join_channel
from rostrum.chat.channel_conversations import create_group
from rostrum.chat.channel_schemas import ChannelCreate, GroupCreate
from rostrum.chat.models import Channel

CHANNEL_AGE = timedelta(days=100)

DEFAULT_CHANNEL_DESCRIPTIONS = {
    "state-board": "Decisions and deadlines from the state officers.",
    "the-commons": "Every chapter, one room. Say hello.",
    "alder-general": "Everything Alder State, from meetings to mixers.",
}

ORGANIZERS = ["maya", "sam", "priya", "theo", "noor", "eli", "amara"]
# Name, description and members besides the state officer who creates it.
COMMITTEES = [
    ("debate-committee", "Motions, judges and the spring bracket.", ORGANIZERS),
    ("voter-outreach", "Registration drives and what works on each campus.", ORGANIZERS),
    ("convention-planning", "Venue, speakers and volunteers.", ["ben", "freya", "grace"]),
    ("media-team", "Flyers, photos and the monthly newsletter.", ["ben", "freya", "grace"]),
]


async def seed_channels(demo: Demo) -> None:
    async with demo.open_context(CHANNEL_AGE) as context:
        for name, description in DEFAULT_CHANNEL_DESCRIPTIONS.items():
            await context.session.execute(
                update(Channel).where(Channel.name == name).values(description=description)
            )
        president = await demo.get_profile(context, "maya")
        tabling = ChannelCreate(
            name="alder-tabling",
            description="Shifts, supplies and who has the banner.",
            chapter_id=president.chapter_id,
        )
        await create_channel(context, president, tabling)

        officer = await demo.get_profile(context, "camille")
        for name, description, member_names in COMMITTEES:
            values = ChannelCreate(name=name, description=description)
            committee = await create_channel(context, officer, values)
            for member_name in member_names:
                member = await demo.get_profile(context, member_name)
                await join_channel(context, member, committee.id)

        carpool = GroupCreate(
            name="Convention carpool",
            profile_ids=[demo.profile_ids[name] for name in ("eli", "noor", "sam")],
        )
        await create_group(context, president, carpool)
