import json

import httpx
import pytest
from sqlalchemy import text

from rondo.main import create_app
from rondo.routers.dependencies import TransactionDep
from tests.support.processes import wait_until
from tests.support.sockets import serve_app

IBAN = "DE89370400440532013000"
PROXY_REQUEST_ID = "0f8fad5b-d9cb-469f-a165-70867728950e"


@pytest.fixture
async def served_api(context, log_stream):
    """Uvicorn serves it, because Uvicorn is what logs an unexpected error."""
    app = create_app(context.settings, context.adapters)

    @app.get("/failure")
    async def raise_error_that_quotes_input(iban: str, transaction: TransactionDep):
        await transaction.session.execute(text("SELECT CAST(:iban AS text)::int"), {"iban": iban})

    async with serve_app(app) as api_url, httpx.AsyncClient(base_url=api_url) as http_client:
        yield http_client


async def wait_for_line(log_stream, **expected_fields):
    def find_line():
        lines = map(json.loads, log_stream.getvalue().splitlines())
        return next((line for line in lines if expected_fields.items() <= line.items()), None)

    return await wait_until(find_line)


async def test_request_line_has_the_responses_id(served_api, log_stream):
    response = await served_api.get("/health")

    line = await wait_for_line(log_stream, route="/health", status_code=200)
    assert line["request_id"] == response.headers["X-Request-ID"]


async def test_proxy_request_id_is_kept(api):
    response = await api.get("/health", headers={"X-Request-ID": PROXY_REQUEST_ID})

    assert response.headers["X-Request-ID"] == PROXY_REQUEST_ID


async def test_malformed_request_id_is_replaced(api):
    response = await api.get("/health", headers={"X-Request-ID": IBAN})

    assert response.headers["X-Request-ID"] != IBAN


async def test_traceback_has_the_responses_id(served_api, log_stream):
    response = await served_api.get("/failure", params={"iban": IBAN})

    line = await wait_for_line(log_stream, level="error")
    assert line["request_id"] == response.headers["X-Request-ID"]


async def test_traceback_names_the_function_but_no_value(served_api, log_stream):
    await served_api.get("/failure", params={"iban": IBAN})

    await wait_for_line(log_stream, level="error")
    assert "raise_error_that_quotes_input" in log_stream.getvalue()
    assert IBAN not in log_stream.getvalue()


async def test_calendar_token_is_not_logged(served_api, log_stream, client):
    feed = (await served_api.post("/me/calendar-feed", headers=client.headers)).json()
    file_name = feed["url"].rpartition("/")[2]

    await served_api.get(f"/calendars/{file_name}")

    await wait_for_line(log_stream, route="/calendars/{token}.ics", status_code=200)
    assert file_name not in log_stream.getvalue()


async def test_credentials_are_not_logged(served_api, log_stream):
    account = {"email": "camille@example.com", "password": "correct horse battery"}
    profile = {"role": "client", "name": "Camille", "phone": "0612345678"}
    token = (await served_api.post("/auth/signup", json=account | profile)).json()["token"]

    await served_api.get("/me", headers={"Authorization": f"Bearer {token}"})

    await wait_for_line(log_stream, route="/me", status_code=200)
    assert account["password"] not in log_stream.getvalue()
    assert token not in log_stream.getvalue()
