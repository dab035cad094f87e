from fastapi import APIRouter

from rostrum.events import models  # noqa: F401

router = APIRouter(tags=["events"])
