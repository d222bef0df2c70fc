from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from halba.models.base import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
