from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rostrum.database import Model

FEDERATION_ID = 1


class Federation(Model):
    """The settings that state officers edit. The table has one row."""

    __tablename__ = "federation"
    __table_args__ = (CheckConstraint(f"id = {FEDERATION_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=FEDERATION_ID)
    name: Mapped[str]
    time_zone: Mapped[str]
    code_of_conduct: Mapped[str]
    payment_instructions: Mapped[str] = mapped_column(default="")
    checklist_dismissed: Mapped[bool] = mapped_column(default=False)
