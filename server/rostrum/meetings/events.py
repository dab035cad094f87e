from rostrum.schemas import Schema

SERVER_EVENTS: list[type[Schema]] = []
