"""Keep daily subtotals of the ledger, so that a report's time does not grow with the history."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

ADD_TO_SUBTOTALS = """
    INSERT INTO ledger_subtotals (venue_id, business_date, type, backend_pid, amount_minor)
    SELECT venue_id, business_date, type, pg_backend_pid(), sum(amount_minor)
    FROM {source} GROUP BY venue_id, business_date, type
    ON CONFLICT (venue_id, business_date, type, backend_pid)
    DO UPDATE SET amount_minor = ledger_subtotals.amount_minor + excluded.amount_minor
"""


def upgrade() -> None:
    op.create_table(
        "ledger_subtotals",
        sa.Column("venue_id", sa.Uuid(), sa.ForeignKey("venues.id"), primary_key=True),
        sa.Column("business_date", sa.Date(), primary_key=True),
        sa.Column("type", sa.String(32), primary_key=True),
        sa.Column("backend_pid", sa.Integer(), primary_key=True),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
    )
    op.execute(
        f"""
        CREATE FUNCTION add_to_ledger_subtotals() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            {ADD_TO_SUBTOTALS.format(source="new_rows")};
            RETURN NULL;
        END $$
        """
    )
    # Its lock on the ledger lasts until the commit, so each row is summed exactly once.
    op.execute(
        """
        CREATE TRIGGER add_to_ledger_subtotals AFTER INSERT ON card_transactions
        REFERENCING NEW TABLE AS new_rows
        FOR EACH STATEMENT EXECUTE FUNCTION add_to_ledger_subtotals()
        """
    )
    op.execute(ADD_TO_SUBTOTALS.format(source="card_transactions"))
