from collections.abc import Iterable

import orjson

from rostrum.realtime.protocol import Action, CloseCode
from rostrum.realtime.subscriber import Subscriber


class Hub:
    """Routes published payloads to the sockets of this process."""

    def __init__(self) -> None:
        self.subscribers_by_topic: dict[str, set[Subscriber]] = {}
        self.is_listening = False

    def subscribe(self, subscriber: Subscriber, topics: Iterable[str]) -> None:
        for topic in topics:
            self.subscribers_by_topic.setdefault(topic, set()).add(subscriber)
            subscriber.topics.add(topic)

    def unsubscribe(self, subscriber: Subscriber, topics: Iterable[str]) -> None:
        for topic in subscriber.topics.intersection(topics):
            subscriber.topics.remove(topic)
            self.subscribers_by_topic[topic].remove(subscriber)
            if not self.subscribers_by_topic[topic]:
                del self.subscribers_by_topic[topic]

    def find_subscribers(self, topics: Iterable[str]) -> set[Subscriber]:
        subscribers: set[Subscriber] = set()
        for topic in topics:
            subscribers.update(self.subscribers_by_topic.get(topic, ()))
        return subscribers

    def dispatch_payload(self, payload: str) -> None:
        header, _, argument = payload.partition("\n")
        action, topics, excluded_topics = orjson.loads(header)
        subscribers = self.find_subscribers(topics)
        if excluded_topics:
            subscribers -= self.find_subscribers(excluded_topics)
        for subscriber in subscribers:
            if action == Action.SEND:
                subscriber.queue_event(argument)
            elif action == Action.CLOSE:
                subscriber.request_close(CloseCode(int(argument)))
            elif not subscriber.is_ready:
                # The memberships that this socket is reading may predate the change.
                subscriber.request_close(CloseCode.RESYNCHRONIZE)
            elif action == Action.SUBSCRIBE:
                self.subscribe(subscriber, [argument])
            else:
                self.unsubscribe(subscriber, [argument])

    def stop_listening(self) -> None:
        """Close every socket, because events are missed until the LISTEN connection is back."""
        self.is_listening = False
        for subscriber in self.find_subscribers(self.subscribers_by_topic):
            subscriber.request_close(CloseCode.RESYNCHRONIZE)
