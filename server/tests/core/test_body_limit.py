def test_json_body_above_two_megabytes_is_refused(owner):
    response = owner.post("/items", {"sku": "A", "name": "x" * 2_200_000})

    assert response.status_code == 413
    assert response.json()["message"] == "This is too large. The limit is 2 MB."


def test_chunked_body_above_the_limit_is_refused(owner):
    chunks = (b" " * 1_000_000 for _ in range(3))

    assert owner.request("POST", "/items", content=chunks).status_code == 413
