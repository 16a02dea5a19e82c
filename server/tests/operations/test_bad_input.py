"""No input causes a server error, breaks an invariant or exposes a secret.

For a longer run, set FUZZ_EXAMPLE_COUNT and FUZZ_SEED.
"""

import os

import pytest

from rondo.services.consistency import find_violations
from tests.support.accounts import PASSWORD
from tests.support.bad_input import list_bad_requests
from tests.support.generated_requests import generate_requests
from tests.support.populated_studio import CARD
from tests.support.route_cases import ALL_CASES, NEW_PASSWORD
from tests.support.sepa import CREDITOR, MANDATE, SWISS_ACCOUNT
from tests.support.snapshots import restore_snapshot

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "3"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
IBANS = [account["iban"] for account in (CREDITOR, MANDATE, SWISS_ACCOUNT)]
SECRETS = [PASSWORD, NEW_PASSWORD, CARD["number"], *IBANS]


@pytest.fixture
def list_failures(api, context, studios, log_stream):
    async def send_variant(request, account):
        """Returns a description of the failure, or None."""
        try:
            response = await request.send_request(api, account.headers)
        except Exception as error:
            return repr(error)
        if response.is_success and request.method != "GET":
            violations = await find_violations(context.engine)
            await restore_snapshot(context)
            return violations
        token = account.headers["Authorization"].removeprefix("Bearer ")
        is_exposed = response.is_error and any(item in response.text for item in [token, *SECRETS])
        return response.text if response.is_server_error or is_exposed else None

    async def send_variants(list_variants):
        failures = []
        for case in ALL_CASES:
            account = studios.small.get_account(case.role)
            for request in list_variants(case.fill_placeholders(account.values)):
                if failure := await send_variant(request, account):
                    failures.append(f"{request} {request.body!a:.300}: {failure}")
        return failures

    return send_variants


def list_logged_secrets(log_stream, studios):
    accounts = [studios.small.coach, *studios.small.clients]
    tokens = [account.headers["Authorization"].removeprefix("Bearer ") for account in accounts]
    log_text = log_stream.getvalue()
    assert '"route": "/auth/signin"' in log_text
    return [secret for secret in SECRETS + tokens if secret in log_text]


async def test_each_field_survives_its_extreme_values(list_failures, log_stream, studios):
    assert await list_failures(list_bad_requests) == []
    assert list_logged_secrets(log_stream, studios) == []


@pytest.mark.parametrize("path", ["/calendars/{}.ics", "/photos/{}", "/join/{}"])
@pytest.mark.parametrize(
    "value", ["%00", "%ED%A0%80", "..%2F..", pytest.param("a" * 5000, id="long")]
)
async def test_route_outside_the_document_refuses_a_malformed_key(api, path, value):
    assert (await api.get(path.format(value))).status_code in (404, 422)


@pytest.mark.parametrize("token", [b"", b"\xff", b"a.b.c", b"W10.W10.W10", b"eyJhbGciOltdfQ.e30."])
async def test_malformed_token_gets_401(api, token):
    response = await api.get("/me", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401


@pytest.mark.parametrize(
    "content", [b"{", b"\xff", b"[" * 20_000, b"9" * 5000], ids=["open", "binary", "deep", "long"]
)
async def test_unparsable_body_is_refused(api, content):
    headers = {"Content-Type": "application/json"}

    assert (await api.post("/auth/signin", content=content, headers=headers)).is_client_error


async def test_each_route_survives_generated_requests(list_failures, log_stream, studios):
    failures = await list_failures(lambda request: generate_requests(request, EXAMPLE_COUNT, SEED))

    assert failures == []
    assert list_logged_secrets(log_stream, studios) == []
