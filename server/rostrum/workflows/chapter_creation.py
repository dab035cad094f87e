import re

from rostrum.chapters.models import Chapter
from rostrum.chat.models import Channel, ChannelKind
from rostrum.context import Context

GENERIC_WORDS = {"college", "the", "university"}
MIN_WORD_LENGTH = 3
MAX_PREFIX_LENGTH = 30


def build_channel_name(chapter_name: str) -> str:
    """Use the first distinctive word: `texas-general` for University of Texas."""
    words = re.findall(r"\w+", chapter_name.lower())
    distinctive_words = [
        word for word in words if word not in GENERIC_WORDS and len(word) >= MIN_WORD_LENGTH
    ]
    candidates = distinctive_words or words
    return f"{candidates[0][:MAX_PREFIX_LENGTH]}-general" if candidates else "general"


async def create_chapter(context: Context, name: str, campus: str) -> Chapter:
    """Create a chapter with its general channel, such as `alder-general` for Alder State."""
    chapter = Chapter(name=name, campus=campus)
    context.session.add(chapter)
    await context.session.flush()
    channel_name = build_channel_name(name)
    context.session.add(Channel(kind=ChannelKind.CHAPTER, chapter_id=chapter.id, name=channel_name))
    await context.session.flush()
    return chapter
