import json
from datetime import UTC, datetime

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from haulbook.domain.event_order import find_event_order_error
from haulbook.domain.shift_event import ShiftEventType
from haulbook.exports.router import DATASETS
from haulbook.members.models import Role
from haulbook.reports.schemas import Report
from tests.factories import create_actor, create_company, create_inspection_item, create_vehicle
from tests.media.photos import create_photo
from tests.phone import MONTH, Phone, build_item, build_time_change, get_local_time
from tests.sync.working_day import build_working_day

# Each example creates its own company, so examples can share the function-scoped fixtures.
property_settings = settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

READ_PATHS = [
    "/sync/state",
    "/reports",
    "/reports/totals",
    "/roll-calls",
    "/inspections",
    "/defects",
    f"/month-summary?month={MONTH}",
    f"/audit-check?month={MONTH}",
    *(f"/exports/{dataset}.csv" for dataset in DATASETS),
]

TEXTS = st.text(st.characters() | st.sampled_from("\0\ud800ﷺ"))
TIMESTAMPS = st.datetimes(timezones=st.just(UTC) | st.timezones()).map(datetime.isoformat)
NUMBERS = st.floats() | st.integers()
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | NUMBERS | TEXTS | TIMESTAMPS | st.uuids().map(str),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(TEXTS, values, max_size=2),
    max_leaves=3,
)
# Few distinct times, so that ties are common.
EVENT_TIMES = st.sampled_from(["05:00", "06:00", "07:00", "08:00", "09:00"])
EVENT_TYPES = st.sampled_from(["breakStart", "breakEnd"]) | st.sampled_from(ShiftEventType)


@pytest.fixture
def create_phone(client, session):
    async def create_phone():
        company = await create_company(session)
        actor = await create_actor(session, company, role=Role.MANAGER)
        return Phone(
            client,
            actor,
            await create_vehicle(session, company),
            await create_inspection_item(session, company),
        )

    return create_phone


def list_fields(container):
    """Yield `(container, key)` for each value at any depth."""
    for key in container if isinstance(container, dict) else range(len(container)):
        yield container, key
        if isinstance(container[key], dict | list):
            yield from list_fields(container[key])


def get_replacement_strategy(key, value):
    """Favour the field's own type, because a value that passes validation reaches more code."""
    if key == "at" or str(key).endswith("At"):
        return TIMESTAMPS | JSON_VALUES
    return (NUMBERS if isinstance(value, int | float) else TEXTS) | JSON_VALUES


@property_settings
@given(data=st.data())
async def test_no_item_content_fails_the_batch_or_a_later_read(client, create_phone, data):
    phone = await create_phone()
    items = build_working_day(phone, await create_photo(client, phone.actor))
    fields = list(list_fields(items))
    for index in data.draw(st.sets(st.sampled_from(range(len(fields))), min_size=1, max_size=6)):
        container, key = fields[index]
        container[key] = data.draw(get_replacement_strategy(key, container[key]), label=str(key))
    headers = phone.actor.auth_headers | {"Content-Type": "application/json"}

    response = await client.post("/sync/batch", content=json.dumps({"items": items}), headers=headers)

    assert [result["status"] < 500 for result in response.json()["results"]] == [True] * len(items)
    assert (await client.get(f"/reports/{phone.shift_id}", headers=headers)).status_code in {200, 404}
    for path in READ_PATHS:
        assert (await client.get(path, headers=headers)).status_code == 200


@property_settings
@given(data=st.data())
async def test_any_batching_with_lost_responses_stores_each_record_once(client, create_phone, data):
    phone = await create_phone()
    queue = build_working_day(phone, await create_photo(client, phone.actor))

    while queue:
        # The response to this batch is lost, so its items stay queued.
        await phone.send_batch(queue[: data.draw(st.integers(0, len(queue)))])
        results = await phone.send_batch(queue[: data.draw(st.integers(1, len(queue)))])
        assert {result["code"] for result in results} == {None}
        del queue[: len(results)]

    report = await phone.fetch_report()
    expected_counts = {"events": 6, "rollCalls": 2, "corrections": 3, "trackPoints": 3}
    assert {name: len(report[name]) for name in expected_counts} == expected_counts


def draw_event_operation(data, phone, event_ids):
    event_id, at = event_ids[data.draw(st.integers(0, len(event_ids) - 1))], data.draw(EVENT_TIMES)
    match data.draw(st.sampled_from(["create", "create", "delete", "correct"])):
        case "create":
            item = phone.build_event_item(data.draw(EVENT_TYPES), at)
            event_ids.append(item["payload"]["id"])
            return item
        case "delete":
            return build_item("event.delete", id=event_id, deleteReason="Wrong button")
        case "correct":
            fields = {"shiftId": phone.shift_id, "reason": "Late tap", "correctedAt": get_local_time("23:00")}
            return build_item("correction.create", changes=[build_time_change(event_id, at)], **fields)


@property_settings
@given(data=st.data())
async def test_stored_events_are_always_in_a_valid_order(create_phone, data):
    phone = await create_phone()
    await phone.start_shift("06:00")
    event_ids = [(await phone.fetch_event("start"))["id"]]

    await phone.send_batch([draw_event_operation(data, phone, event_ids) for _ in range(20)])

    report = Report.model_validate(await phone.fetch_report())
    assert find_event_order_error(report.shift.started_at, report.events) is None
