def add_field(client, entity="items", label="Drawing", **overrides):
    """Return the id of a new custom field, which by default is also its key."""
    return client.post_json("/custom-fields", {"entity": entity, "label": label} | overrides)["id"]


def change_field(client, field_id, **changes):
    return client.patch_json(f"/custom-fields/{field_id}", changes)
