from dataclasses import dataclass
from typing import Any

import httpx

from dev.seed.sample_data import DEBTOR_IBAN, PASSWORD, TIMEZONE


@dataclass
class Account:
    """Calls the public API as one user, so the seed obeys every rule."""

    http_client: httpx.AsyncClient
    token: str
    name: str

    async def try_request(self, method: str, path: str, **body: Any) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.token}"}
        return await self.http_client.request(method, path, headers=headers, json=body or None)

    async def send_request(self, method: str, path: str, **body: Any) -> Any:
        response = await self.try_request(method, path, **body)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    async def add_card(self, number: str = "4242424242424242") -> None:
        await self.send_request(
            "POST",
            "/billing/methods",
            kind="card",
            number=number,
            expMonth=8,
            expYear=2039,
            cvc="123",
        )

    async def add_mandate(self) -> None:
        await self.send_request(
            "POST",
            "/billing/methods",
            kind="sepa",
            holderName=self.name,
            iban=DEBTOR_IBAN,
            mandateAccepted=True,
        )

    async def buy_product(self, product: dict[str, Any]) -> Any:
        path = "/billing/subscriptions" if product["type"] == "subscription" else "/billing/charges"
        return await self.send_request(
            "POST", path, productId=product["id"], amountCents=product["priceCents"]
        )


async def sign_up(
    http_client: httpx.AsyncClient, name: str, email: str, role: str = "client", **fields: str
) -> Account:
    body = {
        "email": email,
        "password": PASSWORD,
        "role": role,
        "name": name,
        "phone": "+33 6 39 98 12 34",
        "timezone": TIMEZONE,
    }
    response = await http_client.post("/auth/signup", json=body | fields)
    return Account(http_client, response.raise_for_status().json()["token"], name)
