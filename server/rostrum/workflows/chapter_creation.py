import re

from rostrum.chapters.models import Chapter
from rostrum.chat.models import Channel, ChannelKind
from rostrum.context import Context


async def create_chapter(context: Context, name: str, campus: str) -> Chapter:
    """Create a chapter with its general channel, such as `alder-general` for Alder State."""
    chapter = Chapter(name=name, campus=campus)
    context.session.add(chapter)
    await context.session.flush()
    channel_name = "-".join([*re.findall(r"\w+", name.lower())[:1], "general"])
    context.session.add(Channel(kind=ChannelKind.CHAPTER, chapter_id=chapter.id, name=channel_name))
    await context.session.flush()
    return chapter
