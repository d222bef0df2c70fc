import os
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from halba.age_verifications.documents import get_document_path
from halba.age_verifications.images import MAX_FILE_BYTES
from halba.age_verifications.tasks import JOBS
from halba.core.clock import get_current_time
from halba.models.membership import Role
from tests.age_verifications.actions import approve, encode_image, revoke, upload

pytestmark = pytest.mark.usefixtures("list_stored_files")


@pytest.fixture
def upload_and_download(bar, applicant_client, request_path):
    async def run(content):
        (await upload(applicant_client, request_path, content)).raise_for_status()
        return (await bar.operator_client.get(f"{request_path}/document")).content

    return run


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")],
)
async def test_accepted_image_is_stored_as_jpeg(upload_and_download, image_format, mode):
    content = await upload_and_download(encode_image(image_format, mode=mode))

    assert Image.open(BytesIO(content)).format == "JPEG"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_orientation_is_applied(upload_and_download, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = await upload_and_download(encode_image(image_format, size=(60, 40), exif=exif))

    assert Image.open(BytesIO(content)).size == (40, 60)


async def test_metadata_is_removed(upload_and_download):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    content = await upload_and_download(encode_image(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in content


async def test_large_photo_is_scaled_down(upload_and_download):
    content = await upload_and_download(encode_image(size=(4000, 3000)))

    assert Image.open(BytesIO(content)).size == (1600, 1200)


async def test_file_of_exactly_10_mb_is_accepted(applicant_client, request_path):
    response = await upload(applicant_client, request_path, encode_image().ljust(MAX_FILE_BYTES))

    assert response.json()["hasDocument"] is True


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_text"),
    [
        (lambda: b"%PDF-1.7", 422, "JPEG, PNG or WebP"),
        (lambda: b"", 422, "JPEG, PNG or WebP"),
        (lambda: encode_image("GIF"), 422, "JPEG, PNG or WebP"),
        (lambda: encode_image(size=(800, 600))[:2000], 422, "JPEG, PNG or WebP"),
        (lambda: encode_image().ljust(MAX_FILE_BYTES + 1), 413, "10 MB"),
        (lambda: encode_image().ljust(2 * MAX_FILE_BYTES), 413, "too large"),
        (lambda: encode_image("PNG", (4001, 4000), "1"), 413, "16 megapixels"),
        (lambda: encode_image("PNG", (1, 10_001), "1"), 413, "10,000 pixels"),
    ],
    ids=["pdf", "empty", "gif", "truncated", "over_10_mb", "20_mb", "pixel_count", "side_length"],
)
async def test_refused_file_names_the_cause_and_leaves_nothing_on_disk(
    applicant_client, request_path, list_stored_files, build_content, expected_status, expected_text
):
    response = await upload(applicant_client, request_path, build_content())

    assert response.status_code == expected_status
    assert expected_text in response.json()["message"]
    assert list_stored_files() == []


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=b"])
async def test_body_without_a_file_is_refused(applicant_client, request_path, content_type):
    response = await applicant_client.put(
        f"{request_path}/document", content=b"{}", headers={"content-type": content_type}
    )

    assert response.json()["code"] == "validation_failed"


async def test_anonymous_upload_is_refused_before_its_body_is_read(client, request_path):
    sent_chunks = []

    async def stream_body():
        sent_chunks.append(b"--b")
        yield b"--b"

    response = await client.put(
        f"{request_path}/document",
        content=stream_body(),
        headers={"content-type": "multipart/form-data; boundary=b"},
    )

    assert (response.status_code, sent_chunks) == (401, [])


async def test_decision_during_the_upload_leaves_no_file(
    bar, applicant_client, request_path, list_stored_files
):
    async def stream_body():
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="id.jpg"\r\n\r\n'
        await approve(bar.operator_client, request_path)
        yield encode_image() + b"\r\n--b--\r\n"

    response = await applicant_client.put(
        f"{request_path}/document",
        content=stream_body(),
        headers={"content-type": "multipart/form-data; boundary=b"},
    )

    assert (response.json()["code"], list_stored_files()) == ("invalid_state", [])


async def test_only_the_applicant_uploads(bar, request_path):
    assert (await upload(bar.customer_client, request_path)).status_code == 404


async def test_second_photo_replaces_the_first(upload_and_download, list_stored_files):
    await upload_and_download(encode_image(size=(60, 40)))

    content = await upload_and_download(encode_image(size=(80, 50)))

    assert (Image.open(BytesIO(content)).size, len(list_stored_files())) == ((80, 50), 1)


async def test_only_the_venues_staff_read_the_photo(bar, factory, applicant_client, request_path):
    await upload(applicant_client, request_path)
    outsider = await factory.create_staff(await factory.create_venue(), Role.MANAGER)
    clients = [applicant_client, bar.customer_client, await factory.sign_in(outsider)]

    statuses = [(await client.get(f"{request_path}/document")).status_code for client in clients]

    assert statuses == [404, 404, 404]


async def test_photo_is_not_cacheable(bar, applicant_client, request_path):
    await upload(applicant_client, request_path)

    response = await bar.operator_client.get(f"{request_path}/document")

    assert (response.status_code, response.headers["cache-control"]) == (200, "no-store")


@pytest.mark.parametrize("decide", [approve, revoke])
async def test_decision_deletes_the_photo(
    bar, applicant_client, request_path, list_stored_files, decide
):
    await upload(applicant_client, request_path)

    response = await decide(bar.operator_client, request_path)

    assert (response.json()["hasDocument"], list_stored_files()) == (False, [])


async def test_photo_is_unreadable_after_7_days_without_the_worker(
    bar, clock, applicant_client, request_path
):
    await upload(applicant_client, request_path)

    clock.shift(timedelta(days=7))

    assert (await bar.operator_client.get(f"{request_path}/document")).status_code == 404


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(6, 1), (7, 0)])
async def test_job_deletes_the_photo_after_7_days(
    factory,
    clock,
    applicant_client,
    request_path,
    list_stored_files,
    day_count,
    expected_file_count,
):
    await upload(applicant_client, request_path)
    clock.shift(timedelta(days=day_count))

    await factory.run_jobs(JOBS)

    assert len(list_stored_files()) == expected_file_count


@pytest.mark.parametrize(("age_minutes", "expected_file_count"), [(5, 1), (61, 0)])
async def test_job_deletes_an_orphan_file_after_an_hour(
    factory, settings, list_stored_files, age_minutes, expected_file_count
):
    path = get_document_path(settings, uuid4())
    path.parent.mkdir()
    path.touch()
    timestamp = (get_current_time() - timedelta(minutes=age_minutes)).timestamp()
    os.utime(path, (timestamp, timestamp))

    await factory.run_jobs(JOBS)

    assert len(list_stored_files()) == expected_file_count
