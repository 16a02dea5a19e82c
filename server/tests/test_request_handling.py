async def test_unknown_route_returns_error_body(api):
    response = await api.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
