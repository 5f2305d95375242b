from tests.support.clients import read_success

CONTENT = b"%PDF-1.4 drawing"


def send_upload(client, content=CONTENT, file_name="drawing.pdf", headers=None, **fields):
    return client.http.post(
        "/document-files",
        data=fields,
        files={"file": (file_name, content, "application/pdf")},
        headers=client.headers | (headers or {}),
    )


def attach_file(client, ref_type, record, **fields):
    return read_success(send_upload(client, ref_type=ref_type, ref_id=record["id"], **fields))
