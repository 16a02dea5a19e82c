"""Runs on the settings and adapters of rondo.production. Only the clock is replaced."""

from dataclasses import replace

import httpx
import pytest

from dev.jobs import run_due_jobs
from rondo.main import create_app
from rondo.models.entitlements import Entitlement
from rondo.production import load_configuration
from tests.support.factory import Factory
from tests.support.production import build_production_environment, run_smtp_server
from tests.support.sepa import build_return, build_statement, find_texts


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
async def production_app(context, database_url, smtp_server, tmp_path, monkeypatch):
    environment = build_production_environment(database_url, smtp_server.port, tmp_path)
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    settings, adapters = load_configuration()
    app = create_app(settings, replace(adapters, clock=context.adapters.clock))
    yield app
    await app.state.context.close()


@pytest.fixture
def factory(production_app):
    return Factory(production_app.state.context)


@pytest.fixture
async def api(production_app):
    transport = httpx.ASGITransport(app=production_app)
    async with httpx.AsyncClient(transport=transport, base_url="http://rondo.test") as http_client:
        yield http_client


async def test_returned_debit_is_retried_and_paid(sepa, factory, clock, client, smtp_server):
    purchase = await sepa.buy_pack(client)
    document = await sepa.download_document(await sepa.send_batch())
    (reference,) = find_texts(document, "EndToEndId")

    clock.advance(days=4)
    await sepa.import_file(build_statement(build_return(reference, code="AM04")))
    assert await sepa.get_purchase_status(purchase) == "failed"

    clock.advance(days=1)
    await run_due_jobs(factory.context)
    await sepa.send_batch()
    clock.advance(days=12)
    await run_due_jobs(factory.context)

    (entitlement,) = await factory.list_rows(Entitlement)
    assert factory.context.adapters.card_processor is None
    assert await sepa.get_purchase_status(purchase) == "paid"
    assert entitlement.revoked_at is None
    assert any("2027-0001" in subject for subject in smtp_server.handler.subjects)
