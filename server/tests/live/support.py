import asyncio
import json
from contextlib import asynccontextmanager
from datetime import timedelta

from websockets.asyncio.client import connect

from haulbook.clock import get_current_time

RECEIVE_TIMEOUT_SECONDS = 20


async def put_position(phone, *, fix_age=timedelta(), clock_error=timedelta(), **overrides):
    sent_at = get_current_time() + clock_error
    body = {
        "shiftId": phone.shift_id,
        "lat": 35.58,
        "lon": 139.74,
        "at": (sent_at - fix_age).isoformat(),
        "sentAt": sent_at.isoformat(),
        "status": "onDuty",
    }
    return await phone.client.put("/live-position", json=body | overrides, headers=phone.actor.auth_headers)


def connect_socket(server_url):
    return connect(server_url.replace("http", "ws", 1) + "/live/updates", proxy=None)


@asynccontextmanager
async def open_socket(server_url, token):
    async with connect_socket(server_url) as socket:
        await socket.send(json.dumps({"token": token}))
        yield socket


async def receive_message(socket, message_type=None):
    """Return the next message, or the next one of `message_type`."""
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while True:
            message = json.loads(await socket.recv())
            if message_type in (None, message["type"]):
                return message


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code
