"""The /live socket. The device's only message is `{"token": ...}`, which keeps it out of URLs."""

import asyncio

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from rondo.context import Context
from rondo.database_errors import is_transient_database_error
from rondo.errors import UnauthenticatedError
from rondo.routers.dependencies import ContextDep
from rondo.schemas.live_updates import AuthenticationMessage, LiveMessage
from rondo.services.access import Caller
from rondo.services.accounts.sessions import authenticate_token
from rondo.services.live.hub import LiveUpdateHub
from rondo.services.live.subscriber import Subscriber

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


async def receive_frame(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or message.get("bytes") or ""


async def authenticate_socket(websocket: WebSocket, context: Context) -> Caller | None:
    """Closes the socket and returns None unless its first message holds a valid token."""
    try:
        frame = await asyncio.wait_for(receive_frame(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
        token = AuthenticationMessage.model_validate_json(frame).token
        return await authenticate_token(context, token)
    except UnauthenticatedError:
        close_code = UNAUTHENTICATED_CLOSE_CODE
    except (TimeoutError, ValidationError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except Exception as error:
        if not is_transient_database_error(error):
            raise
        close_code = status.WS_1013_TRY_AGAIN_LATER
    await websocket.close(close_code)
    return None


async def send_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    messages: list[LiveMessage] | None = [LiveMessage(type="ready")]
    while messages is not None:
        for message in messages:
            await websocket.send_text(message.model_dump_json(by_alias=True, exclude_unset=True))
        messages = await subscriber.wait_for_messages()
    await websocket.close(UNAUTHENTICATED_CLOSE_CODE)


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket, context: ContextDep) -> None:
    hub: LiveUpdateHub = websocket.app.state.live_update_hub
    await websocket.accept()
    try:
        if caller := await authenticate_socket(websocket, context):
            with hub.subscribe_caller(caller) as subscriber:
                async with asyncio.TaskGroup() as task_group:
                    task_group.create_task(send_messages(websocket, subscriber))
                    # Only a read detects a disconnection, which then cancels the sender.
                    while True:
                        await receive_frame(websocket)
    except* WebSocketDisconnect:
        pass
