from rondo.routers.body_limits import MAX_BODY_BYTES

OVERSIZED_BODY = b" " * (MAX_BODY_BYTES + 1)
JSON_HEADERS = {"Content-Type": "application/json"}


async def test_declared_oversized_body_returns_the_error_body(api):
    response = await api.post("/auth/signin", content=OVERSIZED_BODY, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_streamed_oversized_body_returns_the_error_body(api):
    async def stream_body():
        yield OVERSIZED_BODY

    response = await api.post("/auth/signin", content=stream_body(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
