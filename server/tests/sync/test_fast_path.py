"""A batch of one points item takes the fast path, which must accept nothing that `apply_batch` rejects."""

import asyncio
from uuid import UUID

from haulbook.shifts.models import Shift
from tests.databases import has_blocked_query
from tests.phone import build_track, expect_rejection, generate_id
from tests.responses import get_error
from tests.server_process import wait_until


async def count_points(phone):
    return len((await phone.fetch_report())["trackPoints"])


async def test_repeated_client_id_is_acknowledged_and_stores_no_other_points(on_duty_phone):
    item = on_duty_phone.build_points_item(build_track("07:00", 2))
    other_item = on_duty_phone.build_points_item(build_track("08:00", 2))
    await on_duty_phone.send_item(item)

    await on_duty_phone.send_item(other_item | {"clientId": item["clientId"]})

    assert await count_points(on_duty_phone) == 3


async def test_points_with_a_revoked_token_are_unauthenticated(client, driver, on_duty_phone):
    item = on_duty_phone.build_points_item(build_track("07:00", 2))
    await client.post("/auth/sign-out", headers=driver.auth_headers)

    response = await client.post("/sync/batch", json={"items": [item]}, headers=driver.auth_headers)

    assert get_error(response) == (401, "unauthenticated")


async def test_points_for_the_shift_of_another_driver_are_not_stored(on_duty_phone, other_driver_phone):
    await other_driver_phone.start_shift()

    with expect_rejection("forbidden"):
        await other_driver_phone.send_item(on_duty_phone.build_points_item(build_track("07:00", 2)))

    assert await count_points(on_duty_phone) == 0


async def test_points_rejected_before_their_shift_exists_are_stored_by_a_retry(phone):
    phone.shift_id = generate_id()
    item = phone.build_points_item(build_track("07:00", 2))
    with expect_rejection("shift_not_found"):
        await phone.send_item(item)
    await phone.start_shift(id=phone.shift_id)

    await phone.send_item(item)

    assert await count_points(phone) == 3


async def test_points_of_a_locked_shift_are_stored_once_it_is_unlocked(session, engine, on_duty_phone):
    await session.get(Shift, UUID(on_duty_phone.shift_id), with_for_update=True)

    upload = asyncio.create_task(on_duty_phone.record_track("07:00", 2))
    await wait_until(lambda: has_blocked_query(engine))
    await session.commit()
    await upload

    assert await count_points(on_duty_phone) == 3
