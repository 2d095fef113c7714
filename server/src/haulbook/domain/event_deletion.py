from collections.abc import Sequence

from haulbook.domain.shift_event import EventT, ShiftEventType, list_active_events


def list_events_to_delete(
    events: Sequence[EventT], target_event: EventT, *, is_shift_closed: bool
) -> list[EventT]:
    """Return the events that deleting `target_event` removes, or none when it cannot be deleted."""
    if target_event.deleted:
        return []
    active_events = list_active_events(events)
    later_events = active_events[active_events.index(target_event) + 1 :]

    match target_event.type:
        case ShiftEventType.START:
            return []
        case ShiftEventType.END if is_shift_closed:
            return []
        case ShiftEventType.BREAK_END if later_events:
            return []
        case ShiftEventType.BREAK_START:
            break_ends = [event for event in later_events if event.type == ShiftEventType.BREAK_END]
            return [target_event, *break_ends[:1]]
        case _:
            return [target_event]
