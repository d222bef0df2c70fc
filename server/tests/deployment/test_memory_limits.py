"""The stated limits, against a server that may use at most 512 MB."""

import asyncio
from io import BytesIO

import httpx
import pytest
from PIL import Image

MEGABYTE = 1024 * 1024


def create_image(image_format, mode, side_pixels):
    output = BytesIO()
    Image.new(mode, (side_pixels, side_pixels)).save(output, image_format)
    return output.getvalue()


@pytest.fixture
async def upload_photo(memory_capped_server, factory, bar):
    client = memory_capped_server.connect(await factory.sign_in(await factory.create_user()))
    verification = (await client.post(f"/venues/{bar.venue.id}/age-verifications")).json()
    path = f"/age-verifications/{verification['id']}/document"
    return lambda content: client.put(path, files={"file": content})


async def test_body_larger_than_the_memory_limit_is_refused(memory_capped_server):
    async def stream_body():
        for _ in range(600):
            yield b" " * MEGABYTE

    async with httpx.AsyncClient(base_url=memory_capped_server.url) as client:
        response = await client.post("/auth/refresh", content=stream_body())

    assert response.json()["code"] == "payload_too_large"


async def test_small_file_of_81_megapixels_is_refused(upload_photo):
    response = await upload_photo(create_image("PNG", "1", 9000))

    assert response.json()["code"] == "payload_too_large"


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
async def test_concurrent_photos_at_the_pixel_limit_are_accepted(upload_photo, image_format):
    photo = create_image(image_format, "RGBA", 4000)

    responses = await asyncio.gather(*(upload_photo(photo) for _ in range(3)))

    assert [response.status_code for response in responses] == [200] * 3
