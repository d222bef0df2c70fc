import shutil

import pytest

from halba.age_verifications.documents import get_document_directory


@pytest.fixture
async def applicant(factory):
    """A customer with no verification yet."""
    return await factory.create_user(display_name="Ștefan Dinu")


@pytest.fixture
async def applicant_client(factory, applicant):
    return await factory.sign_in(applicant)


@pytest.fixture
async def request_path(bar, applicant_client):
    """The path of the applicant's pending request."""
    response = await applicant_client.post(f"/venues/{bar.venue.id}/age-verifications")
    return f"/age-verifications/{response.raise_for_status().json()['id']}"


@pytest.fixture
def list_stored_files(settings):
    directory = get_document_directory(settings)
    shutil.rmtree(directory, ignore_errors=True)
    return lambda: list(directory.glob("*"))
