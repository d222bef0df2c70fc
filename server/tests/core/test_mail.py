import pytest

from halba.core import mail
from halba.core.errors import DomainError


async def send(settings, **fields):
    defaults = {"recipient": "ana@example.com", "subject": "Salut", "body": "Text"}
    await mail.send_mail(settings, **defaults | fields)


async def test_body_is_plain_text_with_its_diacritics(settings, mailbox):
    await send(settings, body="<b>Brașov</b>")

    [message] = mailbox.messages
    assert (message.get_content_type(), message.get_content().strip()) == (
        "text/plain",
        "<b>Brașov</b>",
    )


@pytest.mark.parametrize("line_break", ["\r\n", "=?utf-8?q?=0D=0A?="])
async def test_line_break_in_the_subject_adds_no_header(settings, mailbox, line_break):
    await send(settings, subject=f"Hala {line_break}Reply-To: x@example.com")

    [message] = mailbox.messages
    assert message["Reply-To"] is None


async def test_address_that_looks_like_an_encoded_word_is_refused(settings, mailbox):
    with pytest.raises(DomainError) as refusal:
        await send(settings, recipient="=?utf-8?q?radu?=@example.com")

    assert list(refusal.value.field_errors) == ["email"]
    assert mailbox.messages == []


async def test_internationalised_domain_is_sent_as_ascii(settings, mailbox):
    await send(settings, recipient="ana@brașov.example.com")

    assert mailbox.messages[0]["To"] == f"ana@{'brașov.example.com'.encode('idna').decode()}"


async def test_remote_server_without_starttls_gets_no_mail(settings, mailbox, monkeypatch):
    monkeypatch.setattr(mail, "LOOPBACK_HOSTS", set())

    with pytest.raises(DomainError, match="service_unavailable"):
        await send(settings)

    assert mailbox.messages == []
