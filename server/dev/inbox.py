"""An SMTP server that keeps the latest messages in memory."""

import email
import email.policy
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from halba.core.schemas import Response

MAX_MESSAGE_COUNT = 500


class InboxMessage(Response):
    recipient: str
    subject: str
    body: str


class Inbox:
    def __init__(self) -> None:
        self._messages: deque[InboxMessage] = deque(maxlen=MAX_MESSAGE_COUNT)

    def list_messages(self, recipient: str | None = None) -> list[InboxMessage]:
        """Return the messages, newest first."""
        return [
            message for message in list(self._messages) if recipient in (None, message.recipient)
        ]

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        self._messages.appendleft(
            InboxMessage(
                recipient=envelope.rcpt_tos[0],
                subject=message["Subject"],
                body=message.get_content(),
            )
        )
        return "250 OK"


@contextmanager
def run_inbox(inbox: Inbox, port: int) -> Iterator[None]:
    controller = Controller(inbox, hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield
    finally:
        controller.stop()
