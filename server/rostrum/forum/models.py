from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Record


class ForumCategory(Record):
    __tablename__ = "forum_category"

    name: Mapped[str] = mapped_column(unique=True)
    position: Mapped[int]
