from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from typing import Protocol, TypeVar
from uuid import UUID


class ShiftEventType(StrEnum):
    START = "start"
    ARRIVE_LOAD = "arriveLoad"
    LOAD_START = "loadStart"
    LOAD_DONE = "loadDone"
    DEPART_LOAD = "departLoad"
    ARRIVE_DELIVERY = "arriveDelivery"
    DELIVERY_START = "deliveryStart"
    DELIVERY_DONE = "deliveryDone"
    DEPART_DELIVERY = "departDelivery"
    BREAK_START = "breakStart"
    BREAK_END = "breakEnd"
    REFUEL = "refuel"
    INCIDENT = "incident"
    END = "end"


class TimedEvent(Protocol):
    """The fields of a `ShiftEvent` that the rules read."""

    id: UUID
    type: ShiftEventType
    at: datetime
    appointed_at: datetime | None
    deleted: bool


EventT = TypeVar("EventT", bound=TimedEvent)


def list_active_events(events: Iterable[EventT]) -> list[EventT]:
    """Return the undeleted events in time order. All state and totals derive from this list."""
    return sorted((event for event in events if not event.deleted), key=lambda event: event.at)


def find_event_time(events: Iterable[TimedEvent], event_type: ShiftEventType) -> datetime | None:
    return next((event.at for event in events if event.type == event_type and not event.deleted), None)
