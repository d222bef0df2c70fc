"""The Celery application, which runs every feature's jobs on a schedule."""

import asyncio
from datetime import timedelta

from celery import Celery
from sqlalchemy import column, delete, false, func, select, table
from sqlalchemy.ext.asyncio import AsyncSession

from halba.accounts import tasks as account_tasks
from halba.age_verifications import tasks as age_verification_tasks
from halba.auth import tasks as auth_tasks
from halba.card_tokens import tasks as card_token_tasks
from halba.core.database import get_synchronous_url, open_transaction
from halba.core.jobs import Job
from halba.core.logging import log_exception
from halba.core.settings import Settings
from halba.people import tasks as people_tasks
from halba.rate_limits import tasks as rate_limit_tasks
from halba.reports import tasks as report_tasks
from halba.sessions import tasks as session_tasks


async def purge_broker_messages(db: AsyncSession, _settings: Settings) -> None:
    """Delete consumed messages, which the PostgreSQL broker would keep for ever."""
    messages = table("kombu_message", column("visible"))
    if await db.scalar(select(func.to_regclass(messages.name).is_not(None))):
        await db.execute(delete(messages).where(messages.c.visible == false()))


JOBS = [
    *account_tasks.JOBS,
    *age_verification_tasks.JOBS,
    *auth_tasks.JOBS,
    *card_token_tasks.JOBS,
    *people_tasks.JOBS,
    *rate_limit_tasks.JOBS,
    *report_tasks.JOBS,
    *session_tasks.JOBS,
    Job(purge_broker_messages, timedelta(minutes=10)),
]


async def run_job(job: Job, settings: Settings) -> None:
    async with open_transaction(settings) as db:
        await job.run(db, settings)


def create_celery_app(settings: Settings) -> Celery:
    database_url = get_synchronous_url(settings).render_as_string(hide_password=False)
    celery_app = Celery("halba", broker=settings.broker_url or f"sqla+{database_url}")
    celery_app.conf.task_ignore_result = True
    for job in JOBS:
        _schedule_job(celery_app, job, settings)
    return celery_app


def _schedule_job(celery_app: Celery, job: Job, settings: Settings) -> None:
    @celery_app.task(name=job.run.__name__, shared=False)
    def run_task() -> None:
        try:
            asyncio.run(run_job(job, settings))
        except Exception as error:
            # Celery would log the exception's text, which can quote row values.
            log_exception(f"{job.run.__name__}_failed", error)

    # A run that has waited a whole interval is dropped, because the next one does its work.
    interval_seconds = job.interval.total_seconds()
    celery_app.add_periodic_task(interval_seconds, run_task.s(), expires=interval_seconds)
