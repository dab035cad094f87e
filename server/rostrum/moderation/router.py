from fastapi import APIRouter

from rostrum.moderation import models  # noqa: F401

router = APIRouter(tags=["moderation"])
