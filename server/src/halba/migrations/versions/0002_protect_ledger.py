"""Make the ledger append-only, except that erasure may clear a reason or a user reference."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION protect_ledger() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP = 'UPDATE'
                AND to_jsonb(NEW) - 'reason' - 'by_user_id'
                    = to_jsonb(OLD) - 'reason' - 'by_user_id'
                AND (NEW.reason IS NULL OR NEW.reason = OLD.reason)
                AND (NEW.by_user_id IS NULL OR NEW.by_user_id = OLD.by_user_id)
            THEN
                RETURN NEW;
            END IF;
            RAISE EXCEPTION 'card_transactions is append-only';
        END $$
        """
    )
    op.execute(
        """
        CREATE TRIGGER protect_ledger BEFORE UPDATE OR DELETE ON card_transactions
        FOR EACH ROW EXECUTE FUNCTION protect_ledger()
        """
    )
