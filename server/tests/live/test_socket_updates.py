from dataclasses import replace

from sqlalchemy import text

from haulbook.live import connection
from haulbook.live.hub import MAX_QUEUED_MESSAGE_COUNT
from haulbook.live.notifications import notify_driver_changed
from haulbook.live.postgres_broker import LISTENER_APPLICATION_NAME
from tests.live.support import open_socket, put_position, receive_message
from tests.server_process import ServerProcess, wait_until

TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :name"
).bindparams(name=LISTENER_APPLICATION_NAME)


async def test_first_message_is_a_snapshot(on_duty_phone, server_url, manager):
    async with open_socket(server_url, manager.token) as socket:
        message = await receive_message(socket)

    assert [driver["displayName"] for driver in message["snapshot"]["drivers"]] == ["Ken Sato"]


async def test_position_reaches_the_socket(socket, on_duty_phone):
    await put_position(on_duty_phone, lat=35.6)

    assert (await receive_message(socket))["position"]["lat"] == 35.6


async def test_tap_reaches_the_socket(socket, on_duty_phone):
    await on_duty_phone.record_event("breakStart", "09:00")

    message = await receive_message(socket)

    assert (message["shiftId"], message["driver"]["status"]) == (on_duty_phone.shift_id, "onBreak")


async def test_batch_of_taps_sends_one_message(socket, on_duty_phone):
    event_types = ["arriveLoad", "loadDone", "departLoad"]
    await on_duty_phone.send_batch([on_duty_phone.build_event_item(name, "09:00") for name in event_types])
    await put_position(on_duty_phone)

    messages = [await receive_message(socket), await receive_message(socket)]

    assert [message["type"] for message in messages] == ["driver", "position"]


async def test_track_points_send_no_message(socket, on_duty_phone):
    await on_duty_phone.record_track("07:00", distance_km=3)
    await put_position(on_duty_phone)

    assert (await receive_message(socket))["type"] == "position"


async def test_uncommitted_change_sends_no_message(app, socket, on_duty_phone, company, driver):
    async with app.state.session_factory() as session, session.begin_nested():
        notify_driver_changed(session, company_id=company.id, driver_id=driver.member.id)
    await put_position(on_duty_phone)

    assert (await receive_message(socket))["type"] == "position"


async def test_deactivated_driver_is_removed(client, socket, manager, driver):
    await client.patch(f"/members/{driver.member.id}", json={"active": False}, headers=manager.auth_headers)

    message = await receive_message(socket)

    assert (message["driverId"], message["driver"]) == (str(driver.member.id), None)


async def test_socket_of_another_company_receives_no_position(
    client, on_duty_phone, server_url, other_manager
):
    async with open_socket(server_url, other_manager.token) as socket:
        await receive_message(socket, "snapshot")
        await put_position(on_duty_phone)
        await client.delete("/live-position", headers=other_manager.auth_headers)

        assert (await receive_message(socket))["driverId"] == str(other_manager.member.id)


async def test_idle_socket_receives_a_heartbeat(server_url, manager, monkeypatch):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_socket(server_url, manager.token) as socket:
        await receive_message(socket, "snapshot")

        assert await receive_message(socket) == {"type": "heartbeat"}


async def test_snapshot_is_repeated(server_url, manager, monkeypatch):
    monkeypatch.setattr(connection, "SNAPSHOT_INTERVAL_SECONDS", 0.1)

    async with open_socket(server_url, manager.token) as socket:
        await receive_message(socket, "snapshot")

        assert (await receive_message(socket))["type"] == "snapshot"


async def test_backlog_is_replaced_with_a_snapshot(app, socket, company):
    for _ in range(MAX_QUEUED_MESSAGE_COUNT + 1):
        app.state.live_hub.broadcast_item(company.id, connection.HEARTBEAT)

    assert (await receive_message(socket))["type"] == "snapshot"


async def test_closed_socket_is_unsubscribed(app, socket, company):
    async def is_unsubscribed():
        return company.id not in app.state.live_hub.queues_by_company_id

    assert not await is_unsubscribed()

    await socket.close()

    await wait_until(is_unsubscribed)


async def test_updates_resume_with_a_snapshot_after_the_listener_is_disconnected(
    session, socket, on_duty_phone
):
    await session.exec(TERMINATE_LISTENER)
    await receive_message(socket, "snapshot")

    await put_position(on_duty_phone, lat=35.6)

    assert (await receive_message(socket))["position"]["lat"] == 35.6


async def test_position_sent_to_one_process_reaches_a_socket_on_another(settings, on_duty_phone, manager):
    async with (
        ServerProcess(settings) as socket_server,
        ServerProcess(settings) as position_server,
        open_socket(socket_server.url, manager.token) as socket,
    ):
        await receive_message(socket, "snapshot")
        await put_position(replace(on_duty_phone, client=position_server.client), lat=35.6)

        assert (await receive_message(socket, "position"))["position"]["lat"] == 35.6
