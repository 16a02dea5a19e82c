"""Fills a studio through the API with every kind of record, and names the id of each."""

import re
from dataclasses import dataclass, field
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete

from rondo.models.notifications import QueuedEmail
from rondo.models.sepa import DirectDebit
from rondo.models.studios import Membership, Studio
from rondo.models.users import Role
from tests.support.accounts import build_headers, post_sign_up
from tests.support.billing import read_json
from tests.support.clients import build_csv, upload_file
from tests.support.sepa import CREDITOR, MANDATE

CARD = {"kind": "card", "number": "4242424242424242", "expMonth": 12, "expYear": 2035, "cvc": "123"}


@dataclass
class Account:
    """A signed-in user. `values` fills the placeholders of a route case."""

    role: Role
    headers: dict
    values: dict = field(default_factory=dict)


@dataclass
class PopulatedStudio:
    coach: Account
    clients: list[Account]

    def get_account(self, role):
        return self.coach if role is Role.COACH else self.clients[0]


class StudioBuilder:
    def __init__(self, api, factory):
        self.api = api
        self.factory = factory
        self.values = {}

    async def build_studio(self, *, client_count, round_count):
        """Each round adds one record of each kind per client. `values` names the last round's."""
        self.coach = await self.create_account(
            Role.COACH, studioName="Alma", timezone="Europe/Paris"
        )
        (studio,) = (await self.call_api(self.coach, "GET /studios"))["items"]
        await self.call_api(self.coach, "PUT /sepa/creditor", **CREDITOR)
        self.values = {"studio": studio["id"], "join_code": studio["joinCode"]}
        self.clients = [await self.create_client() for _ in range(client_count)]
        for round_index in range(round_count):
            await self.add_schedule(round_index)
            await self.add_products()
            await self.add_imported_records(row_count=client_count)
            for client in self.clients:
                await self.add_card_purchases(client)
                await self.add_bookings(client)
                await self.add_past_class(client)
            await self.add_direct_debits()
        for account in [*self.clients, self.coach]:
            await self.add_account_records(account)
            account.values = self.values | account.values
        self.coach.values = self.clients[0].values | self.coach.values
        return PopulatedStudio(self.coach, self.clients)

    async def call_api(self, account, request_line, **body):
        method, path = request_line.format(**self.values | account.values).split()
        response = await self.api.request(method, path, json=body or None, headers=account.headers)
        assert response.is_success, f"{request_line}: {response.text}"
        return response.json() if response.content else None

    async def create_record(self, account, path, **body):
        return (await self.call_api(account, f"POST {path}", **body))["id"]

    async def create_account(self, role, **fields):
        email, name = f"{uuid4().hex}@example.com", f"Name {uuid4().hex}"
        session = read_json(
            await post_sign_up(self.api, role=role, email=email, name=name, **fields)
        )
        values = {"user": session["user"]["id"], "email": email, "name": name}
        return Account(role, build_headers(session), values)

    async def create_client(self):
        client = await self.create_account(Role.CLIENT)
        await self.call_api(client, "POST /studios/join", joinCode=self.values["join_code"])
        client_id = client.values["user"]
        (membership,) = await self.factory.list_rows(Membership, Membership.client_id == client_id)
        client.values |= {"client": client_id, "membership": str(membership.id)}
        client.values["mandate"] = await self.create_record(client, "/billing/methods", **MANDATE)
        return client

    async def add_schedule(self, round_index):
        values, now = self.values, self.factory.now
        values["category"] = await self.create_record(
            self.coach, "/categories", name=f"Yoga {round_index}"
        )
        start_at = now + timedelta(days=1, hours=round_index)
        details = {"categoryId": values["category"], "title": "Flow", "startAt": str(start_at)}
        recurrence = {"weekdays": [2], "lastDay": str(start_at.date() + timedelta(weeks=2))}
        for name, fields in {
            "booked_event": {"capacity": 10},
            "open_event": {"capacity": 10},
            "full_event": {"capacity": 1},
            "series_event": {"capacity": 10, "recurrence": recurrence},
        }.items():
            values[name] = await self.create_record(self.coach, "/events", **details | fields)
        day = str(now.date() + timedelta(days=60 + round_index))
        values["closure"] = await self.create_record(
            self.coach, "/closures", firstDay=day, lastDay=day
        )

    async def add_products(self):
        pack = {"type": "pack", "credits": 10, "validityDays": 60}
        plan = {"type": "subscription", "billingPeriod": "month", "allowsClientPause": True}
        common = {"priceCents": 7500, "status": "published", "categoryIds": []}
        for name, terms in {
            "pack": pack,
            "debit_pack": pack,
            "unsold_pack": pack,
            "plan": plan,
            "cancelled_plan": plan,
            "debit_plan": plan,
            "unsold_plan": plan,
        }.items():
            self.values[name] = await self.create_record(
                self.coach, "/products", name=name, **common | terms
            )

    async def add_imported_records(self, row_count):
        rows = [[f"Client {uuid4().hex}", "", "", 5, "2027-06-30"] for _ in range(row_count)]
        upload = read_json(await upload_file(self.api, self.coach, build_csv(rows)))
        self.values["import"] = upload["id"]
        self.values["added_client"] = await self.create_record(
            self.coach,
            "/clients",
            name="Anaïs Blanc",
            email=f"{uuid4().hex}@example.com",
            sendInvitation=False,
        )
        booking = {"eventId": self.values["full_event"], "clientId": self.values["added_client"]}
        await self.create_record(self.coach, "/bookings", complimentary=True, **booking)

    async def buy_product(self, client, product_name, method_name):
        path = "/billing/subscriptions" if product_name.endswith("plan") else "/billing/charges"
        product_id, method_id = self.values[product_name], client.values[method_name]
        return await self.create_record(
            client, path, productId=product_id, methodId=method_id, amountCents=7500
        )

    async def add_card_purchases(self, client):
        values = client.values
        values["card"] = await self.create_record(client, "/billing/methods", **CARD)
        values["purchase"] = await self.buy_product(client, "pack", "card")
        values["withdrawn_purchase"] = await self.buy_product(client, "pack", "card")
        await self.call_api(client, "POST /purchases/{withdrawn_purchase}/withdrawal")
        values["cancelling_subscription"] = await self.buy_product(client, "cancelled_plan", "card")
        await self.call_api(client, "POST /billing/subscriptions/{cancelling_subscription}/cancel")
        values["subscription"] = await self.buy_product(client, "plan", "card")
        subscription = await self.call_api(
            client,
            "POST /billing/subscriptions/{subscription}/pauses",
            firstDay="2027-02-01",
            lastDay="2027-02-03",
        )
        values["pause"] = subscription["pauses"][0]["id"]

    async def add_bookings(self, client):
        values = client.values
        await self.call_api(self.coach, f"PUT /clients/{values['client']}/note", note=uuid4().hex)
        purchase = await self.call_api(client, "GET /purchases/{purchase}")
        values["entitlement"] = purchase["entitlementId"]
        values["booking"] = await self.create_record(
            client,
            "/bookings",
            eventId=self.values["booked_event"],
            entitlementId=values["entitlement"],
        )
        await self.call_api(client, "POST /events/{full_event}/waitlist")
        values["standing_booking"] = await self.create_record(
            client, "/standing-bookings", eventId=self.values["series_event"]
        )

    async def add_past_class(self, client):
        (studio,) = await self.factory.list_rows(Studio, Studio.id == self.values["studio"])
        start_at = self.factory.now - timedelta(hours=2)
        event = await self.factory.create_event(studio, start_at=start_at)
        path, client_id = f"/events/{event.id}/walk-ins", client.values["client"]
        await self.create_record(self.coach, path, clientId=client_id)

    async def add_direct_debits(self):
        """Leaves each client a returned, a sent, a batched and a ready debit."""
        for client in self.clients:
            values = client.values
            values["overdue_subscription"] = await self.buy_product(client, "debit_plan", "mandate")
        for client, debit in await self.send_batch("debit_plan"):
            returns = [{"debitId": debit["id"], "code": "AM04"}]
            await self.call_api(self.coach, "POST /sepa/returns", returns=returns)
            (row,) = await self.factory.list_rows(DirectDebit, DirectDebit.id == debit["id"])
            client.values["owed_purchase"] = str(row.purchase_id)
        await self.buy_packs_by_debit()
        for client, debit in await self.send_batch("debit_pack"):
            client.values |= {"debit": debit["id"], "debit_reference": debit["reference"]}
        await self.buy_packs_by_debit()
        self.values["unsent_batch"] = await self.create_record(self.coach, "/sepa/batches")
        await self.buy_packs_by_debit()

    async def buy_packs_by_debit(self):
        for client in self.clients:
            await self.buy_product(client, "debit_pack", "mandate")

    async def send_batch(self, product_name):
        """Returns each client with their debit for `product_name` in the batch."""
        self.values["sent_batch"] = await self.create_record(self.coach, "/sepa/batches")
        await self.call_api(self.coach, "POST /sepa/batches/{sent_batch}/mark-sent")
        debits = (await self.call_api(self.coach, "GET /sepa/debits?batchId={sent_batch}"))["items"]
        debits_by_client_id = {
            debit["clientId"]: debit for debit in debits if debit["productName"] == product_name
        }
        return [(client, debits_by_client_id[client.values["client"]]) for client in self.clients]

    async def add_account_records(self, account):
        values = account.values
        inbox = await self.call_api(account, "GET /me/notifications")
        values["notification"] = inbox["items"][0]["id"]
        await self.call_api(account, "POST /me/calendar-feed")
        await self.drain_email_queue()
        await self.call_api(account, "POST /auth/password-reset/code", email=values["email"])
        values["reset_code"] = await self.pop_code()
        await self.call_api(account, "POST /me/email-verification/code")
        values["verification_code"] = await self.pop_code()

    async def drain_email_queue(self):
        """Returns the subjects of the deleted e-mails."""
        async with self.factory.context.engine.begin() as connection:
            result = await connection.scalars(delete(QueuedEmail).returning(QueuedEmail.subject))
            return result.all()

    async def pop_code(self):
        (subject,) = await self.drain_email_queue()
        return re.search(r"\d{6}", subject)[0]
