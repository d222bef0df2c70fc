"""The test logins that the seed creates. The app's dev panel reads the same file."""

from pathlib import Path

from pydantic import TypeAdapter

from halba.core.schemas import Request

LOGINS_PATH = Path(__file__).parents[2] / "dev" / "testLogins.json"


class Login(Request):
    label: str
    email: str
    display_name: str


LOGINS = TypeAdapter(dict[str, Login]).validate_json(LOGINS_PATH.read_bytes())
LOGIN_EMAILS = [login.email for login in LOGINS.values()]
