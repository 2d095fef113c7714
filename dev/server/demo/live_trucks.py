"""Simulates the shifts of a few demo drivers while the dev server runs."""

import asyncio
import logging
from datetime import datetime
from random import Random

from fastapi import FastAPI

from dev.server.demo.api_client import RequestRefusedError
from dev.server.demo.company import DAIKI, EMI, HIRO, RIKU, Driver, DriverSession, sign_in_driver
from dev.server.demo.scenarios import Scenario
from dev.server.demo.shift_recorder import ShiftRecorder
from dev.server.demo.shift_script import ShiftScript
from haulbook.clock import get_current_time

SIMULATED_DRIVERS = [DAIKI, HIRO, EMI]
UPDATE_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


def plan_live_shift(session: DriverSession, started_at: datetime, odometer_km: float) -> ShiftRecorder:
    """Equal arguments give an equal plan, so a restarted server continues the shift."""
    recorder = ShiftRecorder(session, started_at, odometer_km)
    scenario = Scenario(delivery_count=8, handling_minutes=(6, 10), is_location_denied=session.driver == RIKU)
    ShiftScript(recorder, scenario, Random(session.driver.name)).record_shift()
    return recorder


async def send_progress(recorder: ShiftRecorder, until: datetime, after: datetime | None = None) -> None:
    client = recorder.session.client
    await client.sync_items(recorder.list_sync_items(until, after))
    if until < recorder.at and not recorder.is_location_denied:
        position = {**recorder.build_live_position(until), "sentAt": get_current_time()}
        await client.request("PUT", "/live-position", position)


async def simulate_truck(app: FastAPI, driver: Driver) -> None:
    try:
        session = await sign_in_driver(app, driver)
        while True:
            await _drive_shift(await plan_current_shift(session))
    except (RequestRefusedError, LookupError) as error:
        # A user of the demo can close the shift, deactivate the driver or change the plate.
        logger.warning("Stopped simulating %s: %r", driver.name, error)


async def plan_current_shift(session: DriverSession) -> ShiftRecorder:
    last_shift = (await session.client.request("GET", "/reports"))["items"][0]
    odometer_km = last_shift["endOdometerKm"] or last_shift["startOdometerKm"] or 0
    if last_shift["state"] == "closed":
        return plan_live_shift(session, get_current_time(), odometer_km)
    return plan_live_shift(session, datetime.fromisoformat(last_shift["startedAt"]), odometer_km)


async def _drive_shift(recorder: ShiftRecorder) -> None:
    sent_until = None
    while sent_until is None or sent_until < recorder.at:
        now = get_current_time()
        await send_progress(recorder, until=now, after=sent_until)
        sent_until = now
        await asyncio.sleep(UPDATE_INTERVAL_SECONDS)
