import csv
import io
from decimal import Decimal

import pytest


async def download_rows(api, coach, kind, delimiter=",", **params):
    response = await api.get(f"/exports/{kind}", params=params, headers=coach.headers)
    return list(
        csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")), delimiter=delimiter)
    )


async def test_export_starts_with_a_byte_order_mark(api, coach):
    response = await api.get("/exports/clients", headers=coach.headers)

    assert response.content.startswith(b"\xef\xbb\xbfName,")


async def test_sales_total_is_the_paid_purchases_net_of_refunds(api, coach, buy_pack, refund):
    await buy_pack(price_cents=1999)
    await refund((await buy_pack())["id"])

    rows = await download_rows(api, coach, "sales")

    assert sum(Decimal(row["Total"]) for row in rows) == Decimal("19.99")


async def test_sales_carry_vat_and_receipt_numbers(api, coach, buy_pack):
    await api.patch(
        f"/studios/{coach.studio.id}", json={"vatBasisPoints": 2000}, headers=coach.headers
    )
    await buy_pack(price_cents=1999)

    (row,) = await download_rows(api, coach, "sales")

    assert [row["Number"], row["Net"], row["VAT"]] == ["#2027-0001", "16.66", "3.33"]


async def test_german_export_uses_semicolons_and_decimal_commas(api, coach, buy_pack):
    await api.patch("/me", json={"locale": "de"}, headers=coach.headers)
    await buy_pack(price_cents=1999)

    (row,) = await download_rows(api, coach, "sales", delimiter=";")

    assert row["Brutto"] == "19,99"


async def test_sales_outside_the_range_are_left_out(api, coach, buy_pack):
    await buy_pack()

    assert await download_rows(api, coach, "sales", to="2027-01-10") == []


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_name_is_never_a_formula(api, factory, coach, name):
    await factory.create_client(coach.studio, name=name)

    (row,) = await download_rows(api, coach, "clients")

    assert row["Name"] == f"'{name}"


async def test_client_export_has_the_remaining_credits(api, factory, coach, client):
    await factory.create_entitlement(client, credits_used=2)

    (row,) = await download_rows(api, coach, "clients")

    assert (row["Credits"], row["Expiry"]) == ("3", "2027-03-12")


async def test_attendance_is_in_the_time_zone_of_the_studio(api, factory, coach, client):
    await factory.create_entitlement(client)
    event = await factory.create_event(coach.studio)
    await api.post("/bookings", json={"eventId": str(event.id)}, headers=client.headers)

    (row,) = await download_rows(api, coach, "attendance")

    assert (row["Date"], row["Status"]) == ("2027-01-12 09:00", "Booked")
