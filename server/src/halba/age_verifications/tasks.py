from contextlib import suppress
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.age_verifications import documents
from halba.age_verifications.status import build_expiry_update
from halba.core.clock import get_current_time
from halba.core.jobs import Job
from halba.core.settings import Settings
from halba.models.age_verification import AgeVerification

# A younger file can belong to an upload whose transaction has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


async def expire_age_verifications(db: AsyncSession, _settings: Settings) -> None:
    await db.execute(build_expiry_update(get_current_time()))


async def purge_expired_documents(db: AsyncSession, settings: Settings) -> None:
    cutoff_time = get_current_time() - documents.RETENTION_PERIOD
    verifications = await db.scalars(
        select(AgeVerification)
        .where(AgeVerification.document_uploaded_at <= cutoff_time)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for verification in verifications:
        await documents.delete_document(settings, verification)


async def purge_orphan_documents(db: AsyncSession, settings: Settings) -> None:
    """Delete files that no row refers to, which a crash between a write and its commit leaves."""
    verification_ids = await db.scalars(
        select(AgeVerification.id).where(AgeVerification.document_uploaded_at.is_not(None))
    )
    referenced_paths = {
        documents.get_document_path(settings, verification_id)
        for verification_id in verification_ids
    }
    cutoff_timestamp = (get_current_time() - MIN_ORPHAN_AGE).timestamp()
    for path in set(documents.get_document_directory(settings).glob("*")) - referenced_paths:
        with suppress(FileNotFoundError):
            if path.stat().st_mtime <= cutoff_timestamp:
                path.unlink()


JOBS = [
    Job(expire_age_verifications, timedelta(minutes=10)),
    Job(purge_expired_documents, timedelta(minutes=10)),
    Job(purge_orphan_documents, timedelta(hours=1)),
]
