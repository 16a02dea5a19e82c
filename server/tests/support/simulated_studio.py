"""A studio whose clients, coach, bank and clock act at random."""

from collections import Counter
from datetime import timedelta
from random import Random

from dev.fake_card_processor import Outcome
from dev.jobs import run_due_jobs
from rondo.models.products import BillingPeriod
from rondo.models.sepa import DirectDebit
from rondo.services.dates import get_local_date
from tests.support.billing import read_json
from tests.support.sepa import CREDITOR, MANDATE

CLIENT_COUNT = 3
STABLE_FIELDS = ("clientName", "createdAt", "startDate", "validFrom", "priceCents", "amountCents")
ACTION_WEIGHTS = {
    "buy_product": 5,
    "book_class": 8,
    "cancel_booking": 2,
    "cancel_subscription": 1,
    "keep_subscription": 1,
    "change_method": 2,
    "pay_amount_owed": 2,
    "pause_subscription": 3,
    "resume_subscription": 2.5,
    "end_subscription": 0.5,
    "refund_purchase": 1,
    "settle_purchase": 1,
    "adjust_credits": 1.5,
    "send_debits": 1,
    "return_debit": 1,
}


class SimulatedStudio:
    def __init__(self, billing, seed):
        self.billing = billing
        self.factory = billing.factory
        self.coach = billing.coach
        self.random = Random(seed)
        self.method_ids = {}
        self.clients = []
        self.products = []
        self.debits = []
        self.status_counts = Counter()

    async def open_studio(self):
        factory, studio = self.factory, self.coach.studio
        read_json(await self.send_request(self.coach, "PUT", "/sepa/creditor", CREDITOR))
        create_plan = factory.create_subscription_product
        self.products = [
            await factory.create_product(studio, price_cents=7501, credits=3, validity_days=30),
            await create_plan(studio, min_commitment_periods=3, cancel_notice_days=7),
            await create_plan(
                studio, price_cents=1999, credits=2, billing_period=BillingPeriod.WEEK
            ),
        ]
        for index in range(CLIENT_COUNT):
            client = await factory.create_client(studio, name=f"Client {index}")
            mandate = read_json(
                await self.send_request(client, "POST", "/billing/methods", MANDATE)
            )
            cards = [await factory.create_card(client, outcome) for outcome in Outcome]
            self.method_ids[client.user.id] = [mandate["id"], *(str(card.id) for card in cards)]
            self.clients.append(client)

    async def run_random_action(self):
        self.factory.context.adapters.clock.advance(seconds=1)
        (name,) = self.random.choices(list(ACTION_WEIGHTS), list(ACTION_WEIGHTS.values()))
        response = await getattr(self, name)(self.random.choice(self.clients))
        if response is not None:
            assert response.status_code in (200, 201, 402, 409, 422), response.text
            self.status_counts[name, response.is_success] += 1

    def list_unexercised_actions(self):
        return [name for name in ACTION_WEIGHTS if self.status_counts[name, True] == 0]

    async def jump_clock(self):
        """Most jumps run the jobs. The others leave them behind, as downtime does."""
        hour_count = self.random.choice([1, 20, 24, 72, 170, 400])
        self.factory.context.adapters.clock.advance(hours=hour_count)
        if self.random.random() < 0.8:
            await run_due_jobs(self.factory.context)

    def send_request(self, actor, method, path, body=None):
        return self.billing.send_request(method, path, body, actor=actor)

    def choose_method(self, client):
        return {"methodId": self.random.choice(self.method_ids[client.user.id])}

    async def post_to_item(self, client, list_path, is_candidate, path, body=None, *, actor=None):
        """Posts to `path`, formatted with a random item of the client's list, if there is one."""
        item = await self.choose_item(client, list_path, is_candidate)
        return item and await self.send_request(actor or client, "POST", path.format(**item), body)

    async def choose_item(self, client, list_path, is_candidate):
        items = list(filter(is_candidate, await self.billing.list_items(list_path, actor=client)))
        return self.random.choice(sorted(items, key=describe_item)) if items else None

    def post_to_subscription(self, client, action, body=None, *, actor=None):
        path = "/billing/subscriptions/{id}/" + action
        return self.post_to_item(client, "/me/subscriptions", is_live, path, body, actor=actor)

    async def buy_product(self, client):
        product = self.random.choice(self.products)
        body = {"productId": str(product.id), "amountCents": product.price_cents}
        path = "/billing/subscriptions" if product.billing_period else "/billing/charges"
        return await self.send_request(client, "POST", path, body | self.choose_method(client))

    async def book_class(self, client):
        start_at = self.factory.now + timedelta(hours=self.random.randint(3, 13 * 24))
        event = await self.factory.create_event(self.coach.studio, start_at=start_at, capacity=2)
        for other_client in self.random.sample(self.clients, 2):
            await self.send_request(other_client, "POST", "/bookings", {"eventId": str(event.id)})
        return await self.send_request(client, "POST", "/bookings", {"eventId": str(event.id)})

    def cancel_booking(self, client):
        body = {"refundCredit": self.random.random() < 0.7}
        path = "/bookings/{id}/cancel"
        return self.post_to_item(client, "/me/bookings", bool, path, body, actor=self.coach)

    def cancel_subscription(self, client):
        return self.post_to_subscription(client, "cancel")

    def keep_subscription(self, client):
        return self.post_to_subscription(client, "keep")

    def end_subscription(self, client):
        body = {"atPeriodEnd": self.random.random() < 0.5}
        return self.post_to_subscription(client, "end", body, actor=self.coach)

    def pause_subscription(self, client):
        today = get_local_date(self.factory.now, self.coach.studio.timezone)
        first_day = today + timedelta(days=self.random.randint(0, 8))
        last_day = first_day + timedelta(days=self.random.randint(0, 20))
        body = {"firstDay": str(first_day), "lastDay": str(last_day)}
        return self.post_to_subscription(client, "pauses", body, actor=self.coach)

    async def resume_subscription(self, client):
        item = await self.choose_item(client, "/me/subscriptions", lambda item: item["pauses"])
        path = "/billing/subscriptions/{id}/pauses/{pauses[0][id]}"
        return item and await self.send_request(self.coach, "DELETE", path.format(**item))

    async def change_method(self, client):
        item = await self.choose_item(client, "/me/subscriptions", is_live)
        path, body = "/billing/subscriptions/{id}/method", self.choose_method(client)
        return item and await self.send_request(client, "PUT", path.format(**item), body)

    def pay_amount_owed(self, client):
        path, body = "/billing/purchases/{id}/pay", self.choose_method(client)
        return self.post_to_item(client, "/me/purchases", is_owed, path, body)

    def settle_purchase(self, client):
        path, body = "/purchases/{id}/settle", {"paymentKind": "cash"}
        return self.post_to_item(client, "/me/purchases", is_owed, path, body, actor=self.coach)

    def refund_purchase(self, client):
        path = "/purchases/{id}/refund"
        body = {"reason": "Goodwill", "endsSubscription": self.random.random() < 0.3}
        return self.post_to_item(client, "/me/purchases", bool, path, body, actor=self.coach)

    def adjust_credits(self, client):
        path = "/entitlements/{id}/adjustments"
        body = {"creditsDelta": self.random.choice([-1, 1, 2]), "reason": "Correction"}
        return self.post_to_item(
            client, "/me/entitlements", has_credits, path, body, actor=self.coach
        )

    async def send_debits(self, _client):
        response = await self.send_request(self.coach, "POST", "/sepa/batches")
        if not response.is_success:
            return response
        batch_id = response.json()["id"]
        debits = await self.billing.list_items(f"/sepa/debits?batchId={batch_id}", actor=self.coach)
        # Periods that are billed together have debits that differ only by their purchase.
        sort_keys = {debit["id"]: await self.describe_purchase(debit) for debit in debits}
        self.debits += sorted(debits, key=lambda debit: sort_keys[debit["id"]])
        return await self.send_request(self.coach, "POST", f"/sepa/batches/{batch_id}/mark-sent")

    async def describe_purchase(self, debit):
        (row,) = await self.factory.list_rows(DirectDebit, DirectDebit.id == debit["id"])
        path = f"/purchases/{row.purchase_id}"
        return describe_item(read_json(await self.send_request(self.coach, "GET", path)))

    async def return_debit(self, _client):
        if not self.debits:
            return None
        debit_id, code = self.debits.pop()["id"], self.random.choice(["AM04", "MD06"])
        body = {"returns": [{"debitId": debit_id, "code": code}]}
        return await self.send_request(self.coach, "POST", "/sepa/returns", body)


def describe_item(item):
    """A sort key without generated values, so that a seed always chooses the same item."""
    return [str(item.get(name)) for name in STABLE_FIELDS]


def is_live(subscription):
    return subscription["status"] not in ("cancelled", "expired")


def is_owed(purchase):
    return purchase["amountOwedCents"] > 0


def has_credits(entitlement):
    return bool(entitlement["creditsLeft"])
