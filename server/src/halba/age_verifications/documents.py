"""The photo of an identity document: one file per verification, on the server's disk."""

import asyncio
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.core.settings import Settings
from halba.models.age_verification import AgeVerification

RETENTION_PERIOD = timedelta(days=7)

NO_DOCUMENT = Message(
    en="There is no photo for this request.", ro="Nu există nicio fotografie pentru această cerere."
)


def get_document_directory(settings: Settings) -> Path:
    return settings.upload_directory / "age-documents"


def get_document_path(settings: Settings, verification_id: UUID) -> Path:
    return get_document_directory(settings) / f"{verification_id}.jpg"


def has_document(verification: AgeVerification, now: datetime) -> bool:
    uploaded_at = verification.document_uploaded_at
    return uploaded_at is not None and now < uploaded_at + RETENTION_PERIOD


async def read_document(settings: Settings, verification: AgeVerification) -> bytes:
    if not has_document(verification, get_current_time()):
        raise DomainError(ErrorCode.NOT_FOUND, NO_DOCUMENT)
    try:
        return await asyncio.to_thread(get_document_path(settings, verification.id).read_bytes)
    except FileNotFoundError as error:
        raise DomainError(ErrorCode.NOT_FOUND, NO_DOCUMENT) from error


async def store_document(settings: Settings, verification: AgeVerification, jpeg: bytes) -> None:
    """Set or replace the photo of the locked `verification`."""
    await asyncio.to_thread(_write_atomically, get_document_path(settings, verification.id), jpeg)
    verification.document_uploaded_at = get_current_time()


async def delete_document(settings: Settings, verification: AgeVerification) -> None:
    """Delete the photo, if there is one. A rollback does not bring the file back."""
    await asyncio.to_thread(get_document_path(settings, verification.id).unlink, missing_ok=True)
    verification.document_uploaded_at = None


def _write_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    partial_path = path.with_suffix(".partial")
    try:
        partial_path.write_bytes(content)
        partial_path.replace(path)
    finally:
        partial_path.unlink(missing_ok=True)
