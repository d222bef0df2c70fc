"""Requests that several age verification tests send."""

from io import BytesIO

from PIL import Image

APPROVAL = {"docType": "national_id", "birthYear": 1990}


async def approve(client, request_path, **fields):
    return await client.post(f"{request_path}/approve", json=APPROVAL | fields)


async def revoke(client, request_path, reason="ID mismatch"):
    return await client.post(f"{request_path}/revoke", json={"reason": reason})


async def approve_from_card(bar, card, **fields):
    body = {"cardId": str(card.id), "approval": APPROVAL | fields}
    return await bar.operator_client.post(f"/venues/{bar.venue.id}/age-verifications", json=body)


async def list_own_statuses(client):
    response = await client.get("/me/age-verifications")
    return [item["status"] for item in response.json()["items"]]


async def list_venue_items(bar, **params):
    path = f"/venues/{bar.venue.id}/age-verifications"
    return (await bar.operator_client.get(path, params=params)).json()["items"]


def encode_image(image_format="JPEG", size=(60, 40), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def upload(client, request_path, content=None):
    files = {"file": ("id.jpg", encode_image() if content is None else content, "image/jpeg")}
    return await client.put(f"{request_path}/document", files=files)
