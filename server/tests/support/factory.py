"""Builds rows directly. Keyword arguments override the model's fields."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.fake_card_processor import Outcome
from rondo.models.entitlements import Entitlement
from rondo.models.events import Category, Event
from rondo.models.payment_methods import PaymentMethod, PaymentMethodKind
from rondo.models.products import BillingPeriod, Product, ProductStatus, ProductType
from rondo.models.studios import Membership, Studio
from rondo.models.users import Role, User
from rondo.services.accounts.sessions import create_session_token


@dataclass
class Actor:
    user: User
    studio: Studio
    membership: Membership | None
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


class Factory:
    def __init__(self, context):
        self.context = context

    @property
    def now(self):
        return self.context.adapters.clock.get_now()

    async def insert_row(self, model, defaults, overrides):
        async with self.context.begin_transaction() as transaction:
            return await transaction.insert_row(model(**defaults | overrides))

    async def reload_row(self, row):
        async with self.context.begin_transaction() as transaction:
            return await transaction.session.get(type(row), row.id)

    async def list_rows(self, model, *conditions):
        async with self.context.begin_transaction() as transaction:
            return list(await transaction.session.scalars(select(model).where(*conditions)))

    async def create_token(self, user):
        async with self.context.begin_transaction() as transaction:
            return await create_session_token(transaction, user.id)

    async def create_user(self, **overrides):
        defaults = {
            "email": f"{uuid4().hex}@example.com",
            "name": "Camille Roux",
            "role": Role.CLIENT,
            "password_hash": "unusable",
            "email_verified_at": self.now,
            "created_at": self.now,
        }
        return await self.insert_row(User, defaults, overrides)

    async def create_coach(self, **studio_overrides):
        user = await self.create_user(name="Léa Martin", role=Role.COACH)
        defaults = {
            "owner_id": user.id,
            "name": "Studio Alma",
            "join_code": "".join(secrets.choice("ACDEFGHJKMNPQRTUVWXY") for _ in range(6)),
            "timezone": "Europe/Paris",
            "created_at": self.now,
        }
        studio = await self.insert_row(Studio, defaults, studio_overrides)
        return Actor(user, studio, None, await self.create_token(user))

    async def create_membership(self, studio, user):
        defaults = {"studio_id": studio.id, "client_id": user.id, "joined_at": self.now}
        return await self.insert_row(Membership, defaults, {})

    async def create_client(self, studio, **user_overrides):
        user = await self.create_user(**user_overrides)
        membership = await self.create_membership(studio, user)
        return Actor(user, studio, membership, await self.create_token(user))

    async def create_category(self, studio, **overrides):
        name = f"Category {uuid4().hex[:8]}"
        defaults = {"studio_id": studio.id, "name": name, "color": "#2F9E77", "order": 0}
        return await self.insert_row(Category, defaults, overrides)

    async def create_event(self, studio, **overrides):
        if "category_id" not in overrides:
            overrides["category_id"] = (await self.create_category(studio)).id
        defaults = {
            "studio_id": studio.id,
            "title": "Vinyasa Flow",
            "start_at": self.now + timedelta(days=1),
            "duration_min": 60,
            "capacity": 10,
            "cutoff_hours": 2,
        }
        return await self.insert_row(Event, defaults, overrides)

    async def create_product(self, studio, **overrides):
        defaults = {
            "studio_id": studio.id,
            "type": ProductType.PACK,
            "name": "5-class pack",
            "price_cents": 7500,
            "credits": 5,
            "validity_days": 60,
            "status": ProductStatus.PUBLISHED,
            "created_at": self.now,
        }
        return await self.insert_row(Product, defaults, overrides)

    async def create_subscription_product(self, studio, **overrides):
        defaults = {
            "type": ProductType.SUBSCRIPTION,
            "name": "Unlimited",
            "price_cents": 8900,
            "credits": None,
            "validity_days": None,
            "billing_period": BillingPeriod.MONTH,
        }
        return await self.create_product(studio, **defaults | overrides)

    async def create_entitlement(self, client, **overrides):
        defaults = {
            "membership_id": client.membership.id,
            "name": "5-class pack",
            "credits_total": 5,
            "valid_from": self.now.date(),
            "valid_until": self.now.date() + timedelta(days=60),
            "created_at": self.now,
        }
        return await self.insert_row(Entitlement, defaults, overrides)

    async def create_card(self, client, outcome=Outcome.SUCCEED, **overrides):
        defaults = {
            "user_id": client.user.id,
            "kind": PaymentMethodKind.CARD,
            "provider_token": f"{outcome}:{uuid4()}",
            "label": "Visa",
            "last4": "4242",
            "exp_month": 12,
            "exp_year": 2035,
            "created_at": self.now,
        }
        return await self.insert_row(PaymentMethod, defaults, overrides)
