"""Explaining a refused authorisation to the station and to the token's user."""

from sqlalchemy import Connection, select, update

from halba.card_tokens.redemption import check_token_usable
from halba.cards.credentials import Identifier, IdentifierKind
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.models.card_token import CardToken

NO_VIRTUAL_CARD = Message(
    en="No card at this venue yet – show your code at the bar",
    ro="Nu ai încă un card în acest local – arată codul la bar",
)


def explain_missing_card(connection: Connection, identifier: Identifier) -> DomainError:
    """Return the refusal for an identifier that matches no card at the station's venue."""
    if identifier.kind != IdentifierKind.TOKEN:
        return DomainError(ErrorCode.CARD_NOT_FOUND)
    result = connection.execute(
        select(CardToken.used_at, CardToken.expires_at).where(
            CardToken.token_hash == identifier.token_hash
        )
    )
    token = result.first()
    if token is None:
        return DomainError(ErrorCode.TOKEN_EXPIRED)
    check_token_usable(token.used_at, token.expires_at, get_current_time())
    return DomainError(ErrorCode.CARD_NOT_FOUND, NO_VIRTUAL_CARD)


def record_token_refusal(connection: Connection, identifier: Identifier, code: ErrorCode) -> None:
    """Commit `code` on a token that is still unused, so that its user's screen can show it."""
    if identifier.kind == IdentifierKind.TOKEN:
        connection.execute(
            update(CardToken)
            .where(CardToken.token_hash == identifier.token_hash, CardToken.used_at.is_(None))
            .values(refusal_code=code, refused_at=get_current_time())
        )
        connection.commit()
