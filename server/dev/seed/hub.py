import io
from datetime import timedelta

from PIL import Image, ImageDraw
from pydantic import HttpUrl

from dev.artwork import draw_poster
from dev.seed.demo import Demo
from rostrum.clock import get_current_time
from rostrum.hub.notes import create_note
from rostrum.hub.resources import create_resource
from rostrum.hub.schemas import MeetingNoteCreate, ResourceContent
from rostrum.media.schemas import UploadPurpose
from rostrum.media.uploads import store_upload

LETTER_PAGE_SIZE = (850, 1100)

# Author, age in days, title and body.
NOTES = [
    (
        "maya",
        32,
        "Officer retreat",
        "We set three goals for the semester: 500 new voters, a full delegation at the "
        "convention, and one event with a club that disagrees with us.",
    ),
    (
        "theo",
        18,
        "Budget and dues",
        "Student government approved $1,200 for the spring. Dues stay at $10, and nobody is "
        "turned away for cost.\n\nThe motion to buy a second folding table carried, 19 to 2.",
    ),
    (
        "theo",
        11,
        "Convention planning",
        "We can send twelve delegates. Eli is organizing carpools, and Noor is designing the "
        "chapter shirt.",
    ),
    (
        "theo",
        4,
        "General meeting",
        "Maya called the meeting to order at 7:04 PM with 24 members present.\n\n"
        "Voter drive\nPriya reported 212 registrations, a chapter record. We have the Main Quad "
        "again next week, and the 2 PM shift still needs two people.\n\n"
        "Debate night\nThe motion is “This house would lower the voting age to 16.” Eli booked "
        "Hollis Hall 120. Doors open at 6:45.\n\n"
        "Action items\n• Sam: bring the banner and the extension cord\n"
        "• Noor: print 200 flyers\n• Everyone: read https://campusvotes.example/checklist\n\n"
        "Adjourned at 8:10 PM.",
    ),
    (
        "amara",
        6,
        "Candidate forum logistics",
        "Both campaigns accepted. Caleb moderates, and Imani keeps time.",
    ),
]

BYLAWS = """\
Alder State chapter bylaws

1. Membership is open to every enrolled student.
2. Officers are elected each spring by a simple majority.
3. Ten members form a quorum.
4. An amendment needs two thirds of those present."""


def draw_pdf(text: str) -> io.BytesIO:
    page = Image.new("L", LETTER_PAGE_SIZE, "white")
    ImageDraw.Draw(page).multiline_text((90, 100), text, fill="black", font_size=24, spacing=14)
    file = io.BytesIO()
    page.save(file, "PDF", resolution=100)
    file.seek(0)
    return file


async def add_resource(demo: Demo, age_days: int, title: str, source: io.BytesIO | str) -> None:
    async with demo.open_context(timedelta(days=age_days)) as context:
        leader = await demo.get_profile(context, "maya")
        if isinstance(source, str):
            values = ResourceContent(title=title, link_url=HttpUrl(source))
        else:
            file = await store_upload(context, leader, source, UploadPurpose.FILE)
            values = ResourceContent(title=title, file_id=file.id)
        await create_resource(context, leader, leader.chapter_id, values)


async def seed_hub(demo: Demo) -> None:
    for author_name, age_days, title, body in NOTES:
        async with demo.open_context(timedelta(days=age_days)) as context:
            author = await demo.get_profile(context, author_name)
            meeting_date = get_current_time().date()
            values = MeetingNoteCreate(title=title, meeting_date=meeting_date, body=body)
            await create_note(context, author, author.chapter_id, values)

    await add_resource(demo, 90, "Chapter bylaws", draw_pdf(BYLAWS))
    await add_resource(demo, 40, "Room booking form", "https://rooms.alder.example/book")
    await add_resource(demo, 9, "Voter drive checklist", "https://campusvotes.example/checklist")
    await add_resource(demo, 3, "Tabling flyer", draw_poster("teal", column_count=3, row_count=4))
