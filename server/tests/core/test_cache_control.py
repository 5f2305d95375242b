def test_response_forbids_caching(owner):
    assert owner.get("/sync").headers["Cache-Control"] == "no-store"
