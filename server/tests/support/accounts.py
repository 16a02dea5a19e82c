import re
from io import BytesIO

from PIL import Image

from dev.jobs import run_due_jobs

EMAIL = "camille@example.com"
PASSWORD = "correct horse battery"
IBAN = "FR7630006000011234567890189"


def build_headers(session):
    return {"Authorization": f"Bearer {session['token']}"}


async def post_sign_up(api, **overrides):
    defaults = {
        "email": EMAIL,
        "password": PASSWORD,
        "role": "client",
        "name": "Camille Roux",
        "phone": "+33 6 12 34 56 78",
    }
    return await api.post("/auth/signup", json=defaults | overrides)


async def sign_up(api, **overrides):
    """Returns the new session's request headers."""
    response = await post_sign_up(api, **overrides)
    assert response.status_code == 201, response.text
    return build_headers(response.json())


async def post_sign_in(api, email=EMAIL, password=PASSWORD):
    return await api.post("/auth/signin", json={"email": email, "password": password})


async def deliver_emails(context, recipient=EMAIL):
    await run_due_jobs(context)
    return context.adapters.mailer.list_emails(recipient)


async def read_latest_code(context, recipient=EMAIL):
    emails = await deliver_emails(context, recipient)
    return re.search(r"\d{6}", emails[-1].subject)[0]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def build_image(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


async def put_photo(api, actor, path="/me/photo", content=None):
    files = {"file": ("photo.jpg", build_image() if content is None else content, "image/jpeg")}
    return await api.put(path, files=files, headers=actor.headers)


async def book_event(api, factory, client, **event_overrides):
    """Books a new event with one credit of a new 5-credit pack, and returns the event."""
    await factory.create_entitlement(client)
    event = await factory.create_event(client.studio, **event_overrides)
    response = await api.post("/bookings", json={"eventId": str(event.id)}, headers=client.headers)
    assert response.status_code == 201, response.text
    return event


async def sign_mandate(api, coach, client):
    creditor = {
        "name": "Studio Alma",
        "identifier": "DE98ZZZ09999999999",
        "iban": "DE89370400440532013000",
        "street": "14 rue des Lilas",
        "postalCode": "69001",
        "city": "Lyon",
        "country": "FR",
    }
    (await api.put("/sepa/creditor", json=creditor, headers=coach.headers)).raise_for_status()
    body = {"kind": "sepa", "holderName": "Camille Roux", "iban": IBAN, "mandateAccepted": True}
    (await api.post("/billing/methods", json=body, headers=client.headers)).raise_for_status()


async def delete_account(api, actor):
    response = await api.delete("/me", headers=actor.headers)
    assert response.status_code == 204, response.text
