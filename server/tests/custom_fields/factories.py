def add_field(client, entity="items", name="Drawing", **overrides):
    """Return the id of a new custom field."""
    return client.post_json("/custom-fields", {"entity": entity, "name": name} | overrides)["id"]


def change_field(client, field_id, **changes):
    return client.patch_json(f"/custom-fields/{field_id}", changes)
