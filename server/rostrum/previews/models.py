from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Record


class LinkPreview(Record):
    """The result of one fetch. It never changes, so a message keeps its preview."""

    __tablename__ = "link_preview"
    # A B-tree entry cannot hold the longest URLs.
    __table_args__ = (Index(None, "url", postgresql_using="hash"),)

    url: Mapped[str]
    # The host of the page after redirects.
    host: Mapped[str]
    # Empty when the fetch failed or the page has no title.
    title: Mapped[str]
    description: Mapped[str]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
