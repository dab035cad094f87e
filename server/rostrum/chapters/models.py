from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Record


class Chapter(Record):
    __tablename__ = "chapter"

    name: Mapped[str]
    campus: Mapped[str]
    president_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("profile.id", ondelete="SET NULL", use_alter=True), unique=True
    )
    active: Mapped[bool] = mapped_column(default=True)
