import pytest
from joserfc.jwk import ECKey, RSAKey
from pydantic import ValidationError

from halba.core.settings import Settings

APPLE_SETTINGS = {
    "public_url": "https://api.example.com",
    "apple_client_id": "ro.halba.app",
    "apple_team_id": "TEAM123456",
    "apple_key_id": "KEY1234567",
}


@pytest.mark.parametrize(
    ("values", "expected_name"),
    [
        ({"secret_key": "short"}, "secret_key"),
        ({"smtp_url": "https://mail.example.com"}, "smtp_url"),
        ({"google_client_id": "id"}, "GOOGLE_CLIENT_SECRET"),
        ({"google_client_id": "id", "google_client_secret": "secret"}, "PUBLIC_URL"),
        (APPLE_SETTINGS, "APPLE_PRIVATE_KEY"),
        (APPLE_SETTINGS | {"apple_private_key": "AuthKey.p8"}, "apple_private_key"),
    ],
)
def test_missing_or_invalid_setting_is_named(settings, values, expected_name):
    with pytest.raises(ValidationError, match=expected_name):
        Settings(**dict(settings) | values)


@pytest.mark.parametrize(("key_class", "is_private"), [(ECKey, False), (RSAKey, True)])
def test_apple_key_of_the_wrong_kind_is_refused(settings, key_class, is_private):
    pem = key_class.generate_key().as_pem(private=is_private).decode()

    with pytest.raises(ValidationError, match="apple_private_key"):
        Settings(**dict(settings) | APPLE_SETTINGS | {"apple_private_key": pem})


def test_apple_key_may_have_escaped_line_breaks(settings):
    pem = ECKey.generate_key("P-256").as_pem(private=True).decode()
    values = APPLE_SETTINGS | {"apple_private_key": pem.replace("\n", "\\n")}

    assert Settings(**dict(settings) | values).apple_private_key.get_secret_value() == pem
