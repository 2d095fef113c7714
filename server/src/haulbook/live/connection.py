"""One manager's WebSocket. It holds a database session only for the duration of a query."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import SecretStr, ValidationError

from haulbook.auth.access import Caller, load_caller, require_manager, require_membership
from haulbook.auth.tokens import decode_token
from haulbook.clock import get_current_time
from haulbook.errors import ApiError, ErrorCode
from haulbook.live.hub import LiveHub, SocketCommand, SocketItem, SocketQueue
from haulbook.live.schemas import HeartbeatMessage, SnapshotMessage, SocketCredentials
from haulbook.live.snapshot import build_snapshot

CREDENTIALS_TIMEOUT_SECONDS = 10
# JavaScript cannot see protocol pings, so the app detects a dead connection by missing heartbeats.
HEARTBEAT_INTERVAL_SECONDS = 25
HEARTBEAT = HeartbeatMessage().model_dump_json()
# Some statuses change with no write: at midnight, and when an alcohol block expires.
SNAPSHOT_INTERVAL_SECONDS = 15 * 60
# A refusal closes the socket with this number plus the HTTP status.
CLOSE_CODE_OFFSET = 4000


async def _receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), CREDENTIALS_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return SocketCredentials.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the first message must be SocketCredentials") from error


async def _wait_for_item(queue: SocketQueue, token_expires_at: datetime) -> SocketItem:
    seconds_to_expiry = (token_expires_at - get_current_time()).total_seconds()
    if seconds_to_expiry <= 0:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"token expired at {token_expires_at}")
    try:
        async with asyncio.timeout(min(HEARTBEAT_INTERVAL_SECONDS, seconds_to_expiry)):
            return await queue.get()
    except TimeoutError:
        return HEARTBEAT


async def _request_periodic_snapshots(queue: SocketQueue) -> None:
    while True:
        await asyncio.sleep(SNAPSHOT_INTERVAL_SECONDS)
        queue.put_nowait(SocketCommand.SEND_SNAPSHOT)


@dataclass(frozen=True, repr=False)
class LiveConnection:
    websocket: WebSocket
    hub: LiveHub
    secret_key: SecretStr
    token: str

    async def authenticate_manager(self) -> Caller:
        async with self.hub.session_factory() as session:
            caller = await load_caller(session, decode_token(self.token, self.secret_key))
        require_manager(caller)
        return caller

    async def send_snapshot(self) -> None:
        # A snapshot follows a period without notifications, in which access may have been revoked.
        company = require_membership(await self.authenticate_manager()).company
        async with self.hub.session_factory() as session:
            message = SnapshotMessage(snapshot=await build_snapshot(session, company))
        await self.websocket.send_text(message.model_dump_json(by_alias=True))

    async def send_updates(self, queue: SocketQueue, token_expires_at: datetime) -> None:
        while True:
            match await _wait_for_item(queue, token_expires_at):
                case SocketCommand.CLOSE:
                    return
                case SocketCommand.CHECK_ACCESS:
                    await self.authenticate_manager()
                case SocketCommand.SEND_SNAPSHOT:
                    await self.send_snapshot()
                case str(message):
                    await self.websocket.send_text(message)

    async def wait_for_disconnect(self, queue: SocketQueue) -> None:
        while (await self.websocket.receive())["type"] != "websocket.disconnect":
            continue
        queue.put_nowait(SocketCommand.CLOSE)

    async def stream_company(self) -> None:
        caller = await self.authenticate_manager()
        # Subscribing before the snapshot is read leaves no change between the two.
        with self.hub.subscribe(require_membership(caller).company.id) as queue:
            receiver = asyncio.create_task(self.wait_for_disconnect(queue))
            snapshot_timer = asyncio.create_task(_request_periodic_snapshots(queue))
            try:
                await self.send_snapshot()
                await self.send_updates(queue, caller.token_expires_at)
            finally:
                receiver.cancel()
                snapshot_timer.cancel()


async def serve_socket(websocket: WebSocket, hub: LiveHub, secret_key: SecretStr) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await _receive_token(websocket)
            await LiveConnection(websocket, hub, secret_key, token).stream_company()
        except ApiError as error:
            await websocket.close(CLOSE_CODE_OFFSET + error.code.status, error.code)
