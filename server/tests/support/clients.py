"""HTTP and socket clients that act as one account."""

import asyncio
import itertools
import json
from uuid import UUID, uuid4

import httpx
import websockets

EVENT_TIMEOUT_SECONDS = 30


class SocketClient:
    def __init__(self, connection):
        self.connection = connection
        self.request_ids = itertools.count()
        self.unread_events = []

    async def take_event(self, is_match):
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            while not any(map(is_match, self.unread_events)):
                self.unread_events += json.loads(await self.connection.recv())
        event = next(filter(is_match, self.unread_events))
        self.unread_events.remove(event)
        return event

    async def wait_for_event(self, event_type):
        return await self.take_event(lambda event: event["type"] == event_type)

    async def send_event(self, event_type, **fields):
        """Send a client event and return its `ack` or `error` reply."""
        request_id = next(self.request_ids)
        frame = {"type": event_type, "requestId": request_id, **fields}
        await self.connection.send(json.dumps(frame, default=str, ensure_ascii=False))
        return await self.take_event(lambda event: event.get("requestId") == request_id)

    async def send_message(self, channel_id, text, **fields):
        fields = {"channelId": channel_id, "clientId": uuid4(), "text": text, **fields}
        return await self.send_event("message.send", **fields)

    async def wait_for_close(self):
        """Read the remaining events into `unread_events`, and return the close code."""
        async with asyncio.timeout(EVENT_TIMEOUT_SECONDS):
            try:
                while True:
                    self.unread_events += json.loads(await self.connection.recv())
            except websockets.ConnectionClosed:
                return self.connection.close_code


class Client(httpx.AsyncClient):
    """`profile` is the JSON profile at sign-in, or None for a visitor."""

    def __init__(self, server_url, exit_stack, session=None):
        super().__init__(base_url=server_url, verify=False, trust_env=False, timeout=30)
        self.exit_stack = exit_stack
        self.token = session and session["token"]
        self.profile = session and session["profile"]
        if session:
            self.headers["Authorization"] = f"Bearer {self.token}"
        exit_stack.push_async_callback(self.aclose)

    @property
    def id(self):
        return self.profile["id"]

    @property
    def uuid(self):
        return UUID(self.id)

    async def get_json(self, path, **params):
        return (await self.get(path, params=params or None)).raise_for_status().json()

    async def list_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]

    async def post_json(self, path, body=None):
        return (await self.post(path, json=body)).raise_for_status().json()

    async def find_channel(self, kind):
        channels = await self.list_items("/channels")
        return next(channel for channel in channels if channel["kind"] == kind)

    async def open_socket(self, server_url=None):
        """Connect without authenticating."""
        url = f"{str(server_url or self.base_url).rstrip('/').replace('http', 'ws', 1)}/ws"
        connection = websockets.connect(url, proxy=None, max_queue=None)
        return SocketClient(await self.exit_stack.enter_async_context(connection))

    async def connect_socket(self, server_url=None):
        """Connect and authenticate, once the events of earlier requests have been dispatched."""
        (await self.post("/dev/event-delivery")).raise_for_status()
        socket = await self.open_socket(server_url)
        await socket.send_event("authenticate", token=self.token)
        return socket


def get_error(response):
    """Return the status and error code of a refused request."""
    return response.status_code, response.json()["code"]
