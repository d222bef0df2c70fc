"""Search people in one column, so that PostgreSQL estimates the number of matches well."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.drop_index("ix_users_search")
    op.add_column(
        "users",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("' ' || name_search_key || ' ' || coalesce(email, '')", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_users_search",
        "users",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    # LIKE is estimated on the histogram. With the default 100 values, plans vary with the sample.
    op.execute("ALTER TABLE users ALTER COLUMN search_text SET STATISTICS 2000")
    op.execute("ANALYZE users")
