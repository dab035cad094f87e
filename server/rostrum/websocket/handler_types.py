from collections.abc import Awaitable, Callable
from typing import Any

from rostrum.accounts.authentication import Caller
from rostrum.context import Context
from rostrum.realtime.protocol import ClientEvent
from rostrum.schemas import Schema

Handler = Callable[[Context, Caller, Any], Awaitable[Schema | None]]
HandlerTable = dict[str, tuple[type[ClientEvent], Handler]]
