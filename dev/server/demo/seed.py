"""Seeds the demo company: six weeks of finished shifts, and the state of today."""

from datetime import datetime, timedelta
from itertools import groupby
from uuid import UUID

import time_machine
from fastapi import FastAPI
from sqlmodel import delete

from dev.server.demo.api_client import DemoClient, JsonObject
from dev.server.demo.bulk_insert import insert_routine_shifts
from dev.server.demo.company import (
    AYA,
    DAIKI,
    DRIVERS,
    EMI,
    HIRO,
    RIKU,
    SHUN,
    DriverSession,
    create_company,
    sign_in_driver,
)
from dev.server.demo.history import plan_past_shifts
from dev.server.demo.live_trucks import plan_live_shift, send_progress
from dev.server.demo.scenarios import build_past_scenarios
from dev.server.demo.shift_recorder import ShiftRecorder
from dev.server.demo.shift_script import ShiftScript, get_start_of_day
from dev.server.demo.tyre_photo import draw_tyre_photo
from haulbook.clock import get_current_time
from haulbook.mail.models import OutboxMessage

STALE_POSITION_AGE = timedelta(minutes=14)


async def seed_demo_company(app: FastAPI) -> None:
    """All requests share one transaction, so an interrupted seed leaves the database empty."""
    engine, session_factory = app.state.services.engine, app.state.session_factory
    async with engine.begin() as connection:
        session_factory.configure(bind=connection)
        try:
            await _create_records(app)
        finally:
            session_factory.configure(bind=engine)


async def _create_records(app: FastAPI) -> None:
    now = get_current_time()
    manager = await create_company(app)
    sessions = {driver: await sign_in_driver(app, driver) for driver in DRIVERS}
    scenarios = build_past_scenarios(await sessions[DAIKI].client.upload_photo(draw_tyre_photo()))
    # These offsets put Aya at a delivery, Emi on her break, and Daiki and Hiro on the road.
    open_shift_starts = {
        AYA: now - timedelta(minutes=219),
        DAIKI: now - timedelta(minutes=195),
        EMI: now - timedelta(minutes=272),
        RIKU: now - timedelta(minutes=50),
        HIRO: max(now - timedelta(minutes=75), get_start_of_day(now)),
    }

    scripts_by_driver = {
        driver: plan_past_shifts(session, open_shift_starts.get(driver, now), scenarios)
        for driver, session in sessions.items()
    }
    await _store_history(
        app, manager, [script for scripts in scripts_by_driver.values() for script in scripts]
    )

    for driver, started_at in open_shift_starts.items():
        # The marker of a driver who is not simulated stays stale.
        sent_until = max(now - STALE_POSITION_AGE, started_at)
        odometer_km = scripts_by_driver[driver][-1].recorder.odometer_km
        await send_progress(plan_live_shift(sessions[driver], started_at, odometer_km), until=sent_until)
    await _upload_positive_roll_call(sessions[SHUN], max(now - timedelta(minutes=20), get_start_of_day(now)))

    # The alerts about seeded records would scroll the demo logins off the console.
    async with app.state.session_factory.begin() as session:
        await session.exec(delete(OutboxMessage))


async def _store_history(app: FastAPI, manager: DemoClient, scripts: list[ShiftScript]) -> None:
    scripts = sorted(scripts, key=lambda script: script.recorder.started_at)
    for script in scripts:
        if not script.scenario.is_routine:
            await _upload_past_shift(manager, script)

    async with app.state.session_factory.begin() as session:
        routine_recorders = [script.recorder for script in scripts if script.scenario.is_routine]
        await insert_routine_shifts(session, app.state.services.track_point_writer, routine_recorders)

    for _, scripts_of_day in groupby(scripts, key=lambda script: script.recorder.started_at.date()):
        recorders = [script.recorder for script in scripts_of_day]
        roll_call_ids = [roll_call_id for recorder in recorders for roll_call_id in recorder.roll_call_ids]
        confirmed_at = max(recorder.at for recorder in recorders) + timedelta(minutes=10)
        await _post_backdated(manager, confirmed_at, "/roll-calls/confirm", {"rollCallIds": roll_call_ids})


async def _upload_past_shift(manager: DemoClient, script: ShiftScript) -> None:
    """Upload the driver's records, and the manager's response to what the scenario flags."""
    recorder, scenario = script.recorder, script.scenario
    if scenario.has_retest:
        await _allow_retest(manager, recorder)

    await recorder.session.client.sync_items(recorder.list_sync_items(until=recorder.at))

    if scenario.pre_duty_answers.get("health") == "unwell":
        review = {"note": "Spoke with the driver. Fit to drive.", "retestAllowed": False}
        await _post_backdated(
            manager, recorder.started_at, f"/roll-calls/{recorder.roll_call_ids[0]}/review", review
        )
    if scenario.ng_result and scenario.ng_result.repair_note:
        defects = await manager.request("GET", f"/defects?state=open&vehicleId={recorder.session.vehicle_id}")
        repair = {"state": "repaired", "note": scenario.ng_result.repair_note}
        repaired_at = recorder.at + timedelta(hours=2)
        await _post_backdated(manager, repaired_at, f"/defects/{defects['items'][0]['id']}/close", repair)


async def _allow_retest(manager: DemoClient, recorder: ShiftRecorder) -> None:
    tested_at = recorder.started_at - timedelta(minutes=40)
    roll_call_id = await _upload_positive_roll_call(recorder.session, tested_at)
    recorder.roll_call_ids.append(roll_call_id)
    review = {"note": "Used mouthwash just before. Rinsed and waited 20 minutes.", "retestAllowed": True}
    await _post_backdated(
        manager, tested_at + timedelta(minutes=22), f"/roll-calls/{roll_call_id}/review", review
    )


async def _upload_positive_roll_call(session: DriverSession, at: datetime) -> UUID:
    recorder = ShiftRecorder(session, at, start_odometer_km=0)
    roll_call_id = recorder.record_roll_call("pre", alcoholMgL=0.08)
    await session.client.sync_items(recorder.list_sync_items(until=at))
    return roll_call_id


async def _post_backdated(client: DemoClient, at: datetime, path: str, body: JsonObject) -> None:
    """The server dates a manager's action by its own clock, so the clock is set to `at` for the request."""
    with time_machine.travel(at.timestamp()):
        await client.request("POST", path, body)
