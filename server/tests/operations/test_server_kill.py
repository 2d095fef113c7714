import asyncio
from datetime import timedelta

import httpx
from sqlmodel import select

from haulbook.domain.shift_event import ShiftEventType
from haulbook.shifts.models import ShiftEvent
from tests.factories import create_actor
from tests.phone import Phone, build_track, get_local_time
from tests.server_process import WAIT_TIMEOUT_SECONDS, ServerProcess

PHONE_COUNT = 4
KILL_COUNT = 2
BATCHES_PER_PHONE = 6
EVENTS_PER_BATCH = 5
POINTS_PER_BATCH = 50


def build_batch(phone, batch_index):
    at = get_local_time("07:00") + timedelta(hours=batch_index)
    events = [phone.build_event_item("incident", at) for _ in range(EVENTS_PER_BATCH)]
    return [*events, phone.build_points_item(build_track(at, distance_km=POINTS_PER_BATCH - 1))]


class Uploader:
    """Sends each phone's batches in order, and dequeues one only when it is acknowledged."""

    def __init__(self, phones):
        self.queues = [
            (phone, [build_batch(phone, index) for index in range(BATCHES_PER_PHONE)]) for phone in phones
        ]
        self.acknowledged_event_ids = []
        self.acknowledgement = asyncio.Event()

    async def upload_queues(self):
        """Return the number of uploads that a lost connection interrupted."""
        completions = await asyncio.gather(*(self._upload_queue(*queue) for queue in self.queues))
        return completions.count(False)

    async def _upload_queue(self, phone, batches):
        while batches:
            try:
                results = await phone.send_batch(batches[0])
            except httpx.TransportError:
                return False
            assert {result["status"] for result in results} == {200}
            self.acknowledged_event_ids += [
                item["payload"]["id"] for item in batches.pop(0)[:EVENTS_PER_BATCH]
            ]
            self.acknowledgement.set()
        return True


async def kill_during_uploads(server, uploader):
    uploader.acknowledgement.clear()
    uploads = asyncio.create_task(uploader.upload_queues())
    await asyncio.wait_for(uploader.acknowledgement.wait(), WAIT_TIMEOUT_SECONDS)
    await server.kill()
    assert await uploads > 0


async def list_stored_event_ids(session):
    event_ids = await session.exec(select(ShiftEvent.id).where(ShiftEvent.type == ShiftEventType.INCIDENT))
    return sorted(map(str, event_ids))


async def test_killed_server_stores_every_acknowledged_item_once(
    settings, session, company, vehicle, inspection_item
):
    async with ServerProcess(settings) as server:
        drivers = [await create_actor(session, company) for _ in range(PHONE_COUNT)]
        phones = [Phone(server.client, driver, vehicle, inspection_item) for driver in drivers]
        await asyncio.gather(*(phone.start_shift("06:00") for phone in phones))
        uploader = Uploader(phones)

        for _ in range(KILL_COUNT):
            await kill_during_uploads(server, uploader)
            await server.start()
        await uploader.upload_queues()

        point_counts = {len((await phone.fetch_report())["trackPoints"]) for phone in phones}

    assert await list_stored_event_ids(session) == sorted(uploader.acknowledged_event_ids)
    assert point_counts == {BATCHES_PER_PHONE * POINTS_PER_BATCH}
