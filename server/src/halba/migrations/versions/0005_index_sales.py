"""Let reports sum a venue's sales from indexes alone."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_card_transactions_void",
        "card_transactions",
        ["venue_id", "business_date"],
        postgresql_where=sa.text("type = 'void'"),
    )
    op.drop_index("ix_pours_venue_id_at_id")
    op.create_index(
        "ix_pours_venue_id_at_id",
        "pours",
        ["venue_id", "at", "id"],
        postgresql_include=[
            "business_date",
            "product_id",
            "volume_ml",
            "cost_minor",
            "service_purpose",
            "voided_at",
        ],
    )
    # An index-only scan still fetches unvacuumed rows, by default up to the newest fifth.
    for table_name in ["pours", "card_transactions"]:
        op.execute(f"ALTER TABLE {table_name} SET (autovacuum_vacuum_insert_scale_factor = 0.01)")
