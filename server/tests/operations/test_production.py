"""Boots the production entry point, with no stand-in, on an empty database."""

import asyncio
import subprocess
import sys
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import httpx
import pytest
from alembic import command
from sqlalchemy import make_url, select
from sqlalchemy.ext.asyncio import create_async_engine

from dev.databases import (
    create_alembic_config,
    create_temporary_database_url,
    drop_database,
    execute_maintenance_sql,
)
from dev.environment import SERVER_DIRECTORY
from dev.seed.accounts import sign_up
from dev.seed.sample_data import CREDITOR, PASSWORD
from rondo.database import build_async_url
from rondo.models.base import Base
from tests.support.processes import is_listening, run_python, wait_until
from tests.support.production import Inbox, build_production_environment, run_smtp_server


@dataclass
class Deployment:
    environment: dict
    http_client: httpx.AsyncClient
    inbox: Inbox


@pytest.fixture(scope="module")
async def create_empty_database():
    database_urls = []

    async def create_database():
        database_urls.append(create_temporary_database_url())
        url = database_urls[-1]
        await execute_maintenance_sql(url, f"CREATE DATABASE {make_url(url).database}")
        return url

    yield create_database
    for url in database_urls:
        await drop_database(url)


@pytest.fixture(scope="module")
async def deployment(create_empty_database, tmp_path_factory):
    database_url = await create_empty_database()
    upload_directory = tmp_path_factory.mktemp("uploads")
    with run_smtp_server() as smtp_server:
        environment = build_production_environment(database_url, smtp_server.port, upload_directory)
        api_url = environment["PUBLIC_URL"]
        async with run_python(["-m", "alembic", "upgrade", "head"], **environment) as migration:
            assert await migration.wait() == 0
        async with (
            run_python(["-m", "rondo.production", "api"], **environment),
            httpx.AsyncClient(base_url=api_url, timeout=60) as http_client,
        ):
            await wait_until(lambda: is_listening(api_url))
            yield Deployment(environment, http_client, smtp_server.handler)


@pytest.fixture(scope="module")
async def booked_client(deployment):
    coach = await sign_up(deployment.http_client, "Léa Martin", "lea@example.com", "coach")
    await coach.send_request("PUT", "/sepa/creditor", **CREDITOR)
    category = await coach.send_request("POST", "/categories", name="Yoga")
    start_at = (datetime.now(UTC) + timedelta(days=1)).isoformat()
    event = await coach.send_request(
        "POST", "/events", categoryId=category["id"], title="Flow", startAt=start_at, capacity=2
    )
    product = await coach.send_request(
        "POST",
        "/products",
        type="pack",
        name="Five",
        priceCents=7500,
        credits=5,
        validityDays=60,
        status="published",
    )
    (studio,) = (await coach.send_request("GET", "/studios"))["items"]
    client = await sign_up(deployment.http_client, "Camille Roux", "camille@example.com")
    await client.send_request("POST", "/studios/join", joinCode=studio["joinCode"])
    await client.add_mandate()
    await client.buy_product(product)
    await client.send_request("POST", "/bookings", eventId=event["id"])
    return client


async def read_all_rows(database_url):
    engine = create_async_engine(build_async_url(database_url))
    async with engine.connect() as connection:
        rows = {
            table.name: (await connection.execute(select(table).order_by(*table.primary_key))).all()
            for table in Base.metadata.sorted_tables
        }
    await engine.dispose()
    return rows


def run_command(*arguments, **options):
    return asyncio.to_thread(
        subprocess.run, arguments, capture_output=True, text=True, cwd=SERVER_DIRECTORY, **options
    )


async def test_client_signs_up_pays_by_sepa_and_books(booked_client):
    (entitlement,) = (await booked_client.send_request("GET", "/me/entitlements"))["items"]

    assert (entitlement["creditsUsed"], entitlement["creditsTotal"]) == (1, 5)


async def test_sepa_purchase_is_not_paid_before_money_moves(booked_client):
    (purchase,) = (await booked_client.send_request("GET", "/me/purchases"))["items"]

    assert purchase["status"] == "pending"


async def test_test_card_is_refused(booked_client):
    card = {"number": "4242424242424242", "expMonth": 8, "expYear": 2039, "cvc": "123"}

    response = await booked_client.try_request("POST", "/billing/methods", kind="card", **card)

    assert response.json()["code"] == "cards_unavailable"


@pytest.mark.parametrize(
    ("method", "path"), [("PUT", "/dev/clock"), ("POST", "/dev/jobs/run"), ("GET", "/dev/outbox")]
)
async def test_dev_route_does_not_exist(deployment, method, path):
    assert (await deployment.http_client.request(method, path)).status_code == 404


async def test_test_login_does_not_exist(deployment):
    credentials = {"email": "coach@example.com", "password": PASSWORD}

    assert (await deployment.http_client.post("/auth/signin", json=credentials)).status_code == 401


async def test_worker_and_beat_deliver_email(deployment, booked_client, tmp_path):
    worker_arguments = ["-m", "rondo.production", "worker", "--pool", "solo", "--without-mingle"]
    beat_arguments = ["-m", "rondo.production", "beat", "--schedule", str(tmp_path / "schedule")]
    async with (
        run_python(worker_arguments, **deployment.environment),
        run_python(beat_arguments, **deployment.environment),
    ):
        await wait_until(lambda: len(deployment.inbox.subjects) >= 3)

    assert any("direct debit" in subject.lower() for subject in deployment.inbox.subjects)


async def test_models_agree_with_migrations(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    await asyncio.to_thread(command.check, config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


async def test_backup_restores_every_row(
    deployment, booked_client, create_empty_database, tmp_path
):
    source_url, target_url = deployment.environment["DATABASE_URL"], await create_empty_database()
    backup_path = tmp_path / "rondo.dump"

    await run_command("pg_dump", "--format=custom", "--file", backup_path, source_url, check=True)
    await run_command("pg_restore", "--no-owner", "--dbname", target_url, backup_path, check=True)

    assert await read_all_rows(target_url) == await read_all_rows(source_url)


async def test_start_without_settings_names_the_missing_ones():
    result = await run_command(sys.executable, "-m", "rondo.production", "api", env={})

    assert result.stderr.startswith("Invalid settings. DATABASE_URL: Field required. REDIS_URL:")
