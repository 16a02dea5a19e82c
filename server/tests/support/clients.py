import csv
import io
from pathlib import Path

import openpyxl

SAMPLES_DIRECTORY = Path(__file__).parents[1] / "clients" / "samples"
HEADERS = ["Name", "Email", "Phone", "Credits", "Expiry"]


def build_csv(rows, *, headers=HEADERS, delimiter=",", encoding="utf-8"):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows([headers, *rows])
    return output.getvalue().encode(encoding)


def build_xlsx(*sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_client_rows(row_count):
    return [
        [f"Client {index}", f"client{index}@example.com", "", 5, "2027-06-30"]
        for index in range(row_count)
    ]


async def upload_file(api, coach, content):
    files = {"file": ("clients.csv", content)}
    return await api.post("/client-imports", files=files, headers=coach.headers)


async def submit_upload(api, coach, upload, step, **options):
    """Sends `upload` to `step` ("preview" or "apply") with the suggested mapping."""
    mapping = [
        {"index": column["index"], "field": column["suggestedField"]}
        for column in upload["columns"]
        if column["suggestedField"]
    ]
    return await api.post(
        f"/client-imports/{upload['id']}/{step}",
        json={"mapping": mapping} | options,
        headers=coach.headers,
    )


async def preview_file(api, coach, content, **options):
    upload = (await upload_file(api, coach, content)).json()
    return await submit_upload(api, coach, upload, "preview", **options)


async def import_file(api, coach, content, **options):
    upload = (await upload_file(api, coach, content)).json()
    return await submit_upload(api, coach, upload, "apply", **options)


async def list_clients(api, coach, **parameters):
    return (await api.get("/clients", params=parameters, headers=coach.headers)).json()["items"]


async def get_client(api, coach, client_id):
    return (await api.get(f"/clients/{client_id}", headers=coach.headers)).json()


async def add_client(api, coach, **fields):
    body = {"name": "Anaïs Blanc", "email": "anais@example.com"} | fields
    return await api.post("/clients", json=body, headers=coach.headers)
