"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hmac", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "token_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_revocations")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("name_search_key", sa.Text(), nullable=False),
        sa.Column("name_prompt_pending", sa.Boolean(), nullable=False),
        sa.Column("locale", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"),
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_index(
        "ix_users_search",
        "users",
        ["name_search_key", "email"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"name_search_key": "gin_trgm_ops", "email": "gin_trgm_ops"},
    )
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("city_search_key", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("business_day_start_hour", sa.Integer(), nullable=False),
        sa.Column("age_check_required", sa.Boolean(), nullable=False),
        sa.Column("min_age", sa.Integer(), nullable=False),
        sa.Column("has_digital_menu", sa.Boolean(), nullable=False),
        sa.Column("max_pour_ml", sa.Integer(), nullable=False),
        sa.Column("drink_limit", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "business_day_start_hour BETWEEN 0 AND 23",
            name=op.f("ck_venues_business_day_start_hour"),
        ),
        sa.CheckConstraint("drink_limit > 0", name=op.f("ck_venues_drink_limit")),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name=op.f("ck_venues_position")
        ),
        sa.CheckConstraint("max_pour_ml > 0", name=op.f("ck_venues_max_pour_ml")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=True),
        sa.Column("subject_label", sa.Text(), nullable=True),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_audit_entries_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_user_id"], ["users.id"], name=op.f("fk_audit_entries_subject_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_audit_entries_venue_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_by_user_id"), "audit_entries", ["by_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_subject_user_id"), "audit_entries", ["subject_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_venue_id_action_at_id"),
        "audit_entries",
        ["venue_id", "action", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_venue_id_at_id"),
        "audit_entries",
        ["venue_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_count", sa.Integer(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "card_batches",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("card_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_card_batches_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_batches")),
    )
    op.create_index(
        op.f("ix_card_batches_venue_id_id"), "card_batches", ["venue_id", "id"], unique=False
    )
    op.create_table(
        "happy_hours",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("discount_percent", sa.Integer(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("product_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.CheckConstraint(
            "discount_percent BETWEEN 1 AND 99", name=op.f("ck_happy_hours_discount_percent")
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_happy_hours_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_happy_hours")),
    )
    op.create_index(op.f("ix_happy_hours_venue_id"), "happy_hours", ["venue_id"], unique=False)
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "invitations",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_invitations_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("venue_id", "email", name=op.f("uq_invitations_venue_id_email")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_memberships_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("venue_id", "user_id", name=op.f("uq_memberships_venue_id_user_id")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "products",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("style", sa.Text(), nullable=False),
        sa.Column("abv", sa.Double(), nullable=False),
        sa.Column("price_per_100ml_minor", sa.Integer(), nullable=False),
        sa.Column("alcoholic", sa.Boolean(), nullable=False),
        sa.Column("color", sa.String(32), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.CheckConstraint("abv BETWEEN 0 AND 20", name=op.f("ck_products_abv")),
        sa.CheckConstraint("alcoholic OR abv <= 0.5", name=op.f("ck_products_alcoholic")),
        sa.CheckConstraint(
            "price_per_100ml_minor BETWEEN 1 AND 100000", name=op.f("ck_products_price")
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_products_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_venue_id_name_id"), "products", ["venue_id", "name", "id"], unique=False
    )
    op.create_table(
        "social_identities",
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_social_identities_user_id")
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_social_identities")),
    )
    op.create_index(
        op.f("ix_social_identities_user_id"), "social_identities", ["user_id"], unique=False
    )
    op.create_table(
        "stations",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("api_key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_stations_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stations")),
        sa.UniqueConstraint("api_key_hash", name=op.f("uq_stations_api_key_hash")),
    )
    op.create_index(op.f("ix_stations_venue_id"), "stations", ["venue_id"], unique=False)
    op.create_table(
        "cards",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("number_last4", sa.Text(), nullable=False),
        sa.Column("tag_uid", sa.Text(), nullable=True),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("balance_minor", sa.BigInteger(), nullable=False),
        sa.Column("complimentary_minor", sa.BigInteger(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("service_purpose", sa.String(32), nullable=True),
        sa.Column("service_user_id", sa.Uuid(), nullable=True),
        sa.Column("service_membership_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'service') = (service_purpose IS NOT NULL)",
            name=op.f("ck_cards_service_purpose"),
        ),
        sa.CheckConstraint("(kind = 'virtual') = (number IS NULL)", name=op.f("ck_cards_number")),
        sa.CheckConstraint(
            "kind <> 'service' OR (owner_id IS NULL AND balance_minor = 0)",
            name=op.f("ck_cards_service_card"),
        ),
        sa.CheckConstraint("balance_minor >= 0", name=op.f("ck_cards_balance_minor")),
        sa.CheckConstraint(
            "complimentary_minor BETWEEN 0 AND balance_minor",
            name=op.f("ck_cards_complimentary_minor"),
        ),
        sa.ForeignKeyConstraint(["batch_id"], ["card_batches.id"], name=op.f("fk_cards_batch_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_cards_owner_id")),
        sa.ForeignKeyConstraint(
            ["service_membership_id"],
            ["memberships.id"],
            name=op.f("fk_cards_service_membership_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["service_user_id"], ["users.id"], name=op.f("fk_cards_service_user_id")
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_cards_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint("number", name=op.f("uq_cards_number")),
        sa.UniqueConstraint("tag_uid", name=op.f("uq_cards_tag_uid")),
    )
    op.create_index(op.f("ix_cards_batch_id_id"), "cards", ["batch_id", "id"], unique=False)
    op.create_index(
        "ix_cards_holder",
        "cards",
        ["venue_id", sa.literal_column("coalesce(owner_id, service_user_id)")],
        unique=False,
    )
    op.create_index(op.f("ix_cards_owner_id"), "cards", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_cards_owner_id_venue_id"),
        "cards",
        ["owner_id", "venue_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'virtual'"),
    )
    op.create_index(
        op.f("ix_cards_service_membership_id"), "cards", ["service_membership_id"], unique=False
    )
    op.create_index(
        op.f("ix_cards_service_user_id"),
        "cards",
        ["service_user_id"],
        unique=False,
        postgresql_where=sa.text("service_user_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_cards_venue_id_id"), "cards", ["venue_id", "id"], unique=False)
    op.create_index(
        op.f("ix_cards_venue_id_kind_id"), "cards", ["venue_id", "kind", "id"], unique=False
    )
    op.create_index(
        op.f("ix_cards_venue_id_number_last4"), "cards", ["venue_id", "number_last4"], unique=False
    )
    op.create_index(
        op.f("ix_cards_venue_id_owner_id"), "cards", ["venue_id", "owner_id"], unique=False
    )
    op.create_index(
        op.f("ix_cards_venue_id_status_id"), "cards", ["venue_id", "status", "id"], unique=False
    )
    op.create_table(
        "taps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("station_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("last_cleaned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("number > 0", name=op.f("ck_taps_number")),
        sa.ForeignKeyConstraint(["station_id"], ["stations.id"], name=op.f("fk_taps_station_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_taps")),
        sa.UniqueConstraint("station_id", "number", name=op.f("uq_taps_station_id_number")),
    )
    op.create_table(
        "age_verifications",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("card_id", sa.Uuid(), nullable=True),
        sa.Column("card_generation", sa.Integer(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("doc_type", sa.String(32), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("verified_by", sa.Uuid(), nullable=True),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_by", sa.Uuid(), nullable=True),
        sa.Column("revoked_reason", sa.Text(), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("document_uploaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "status <> 'verified' OR expires_at IS NOT NULL",
            name=op.f("ck_age_verifications_expires_at"),
        ),
        sa.CheckConstraint(
            "user_id IS NULL OR card_id IS NULL", name=op.f("ck_age_verifications_subject")
        ),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_age_verifications_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["revoked_by"], ["users.id"], name=op.f("fk_age_verifications_revoked_by")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_age_verifications_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_age_verifications_venue_id")
        ),
        sa.ForeignKeyConstraint(
            ["verified_by"], ["users.id"], name=op.f("fk_age_verifications_verified_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_age_verifications")),
    )
    op.create_index(
        op.f("ix_age_verifications_card_id_card_generation"),
        "age_verifications",
        ["card_id", "card_generation"],
        unique=False,
    )
    op.create_index(
        op.f("ix_age_verifications_document_uploaded_at"),
        "age_verifications",
        ["document_uploaded_at"],
        unique=False,
        postgresql_where=sa.text("document_uploaded_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_age_verifications_expires_at"),
        "age_verifications",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'verified'"),
    )
    op.create_index(
        "ix_age_verifications_pending",
        "age_verifications",
        ["venue_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_age_verifications_revoked_by"), "age_verifications", ["revoked_by"], unique=False
    )
    op.create_index(
        op.f("ix_age_verifications_user_id_created_at_id"),
        "age_verifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_age_verifications_venue_id_created_at_id"),
        "age_verifications",
        ["venue_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_age_verifications_venue_id_user_id"),
        "age_verifications",
        ["venue_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_age_verifications_verified_by"), "age_verifications", ["verified_by"], unique=False
    )
    op.create_index(
        "uq_age_verifications_open_card",
        "age_verifications",
        ["card_id", "card_generation"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'verified')"),
    )
    op.create_index(
        "uq_age_verifications_open_user",
        "age_verifications",
        ["venue_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'verified')"),
    )
    op.create_table(
        "drink_limit_extensions",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("card_generation", sa.Integer(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("drink_count", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("drink_count > 0", name=op.f("ck_drink_limit_extensions_drink_count")),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_drink_limit_extensions_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["holder_id"], ["users.id"], name=op.f("fk_drink_limit_extensions_holder_id")
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_drink_limit_extensions_venue_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drink_limit_extensions")),
    )
    op.create_index(
        op.f("ix_drink_limit_extensions_venue_id_at"),
        "drink_limit_extensions",
        ["venue_id", "at"],
        unique=False,
    )
    op.create_table(
        "former_card_owners",
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("card_generation", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_former_card_owners_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_former_card_owners_user_id")
        ),
        sa.PrimaryKeyConstraint("card_id", "card_generation", name=op.f("pk_former_card_owners")),
    )
    op.create_index(
        op.f("ix_former_card_owners_user_id"), "former_card_owners", ["user_id"], unique=False
    )
    op.create_table(
        "kegs",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("tap_id", sa.Uuid(), nullable=True),
        sa.Column("size_ml", sa.Integer(), nullable=False),
        sa.Column("remaining_ml", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("emptied_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("(status = 'empty') = (remaining_ml = 0)", name=op.f("ck_kegs_status")),
        sa.CheckConstraint("remaining_ml BETWEEN 0 AND size_ml", name=op.f("ck_kegs_remaining_ml")),
        sa.CheckConstraint("size_ml BETWEEN 1000 AND 60000", name=op.f("ck_kegs_size_ml")),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_kegs_product_id")),
        sa.ForeignKeyConstraint(["tap_id"], ["taps.id"], name=op.f("fk_kegs_tap_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_kegs_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kegs")),
    )
    op.create_index(
        op.f("ix_kegs_product_id_status"), "kegs", ["product_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_kegs_venue_id_emptied_at_id"),
        "kegs",
        ["venue_id", "emptied_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_kegs_venue_id_status_id"), "kegs", ["venue_id", "status", "id"], unique=False
    )
    op.create_index(
        "uq_kegs_tap_id",
        "kegs",
        ["tap_id"],
        unique=True,
        postgresql_where=sa.text("tap_id IS NOT NULL"),
    )
    op.create_table(
        "pour_sessions",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("card_generation", sa.Integer(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("total_ml", sa.Integer(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "total_ml >= 0 AND total_minor >= 0", name=op.f("ck_pour_sessions_totals")
        ),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_pour_sessions_card_id")),
        sa.ForeignKeyConstraint(
            ["holder_id"], ["users.id"], name=op.f("fk_pour_sessions_holder_id")
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_pour_sessions_venue_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pour_sessions")),
    )
    op.create_index(
        op.f("ix_pour_sessions_card_id_card_generation"),
        "pour_sessions",
        ["card_id", "card_generation"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pour_sessions_holder_id_opened_at_id"),
        "pour_sessions",
        ["holder_id", "opened_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pour_sessions_holder_id_venue_id_opened_at_id"),
        "pour_sessions",
        ["holder_id", "venue_id", "opened_at", "id"],
        unique=False,
        postgresql_where=sa.text("holder_id IS NOT NULL"),
    )
    op.create_index(
        "ix_pour_sessions_unclosed",
        "pour_sessions",
        ["venue_id", "opened_at", "id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_pour_sessions_venue_id_opened_at_id"),
        "pour_sessions",
        ["venue_id", "opened_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_pour_sessions_unclosed_card",
        "pour_sessions",
        ["card_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "keg_corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("keg_id", sa.Uuid(), nullable=False),
        sa.Column("previous_ml", sa.Integer(), nullable=False),
        sa.Column("remaining_ml", sa.Integer(), nullable=False),
        sa.Column("delta_ml", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("by_user_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_keg_corrections_by_user_id")
        ),
        sa.ForeignKeyConstraint(["keg_id"], ["kegs.id"], name=op.f("fk_keg_corrections_keg_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_keg_corrections")),
    )
    op.create_index(
        op.f("ix_keg_corrections_by_user_id"), "keg_corrections", ["by_user_id"], unique=False
    )
    op.create_index(op.f("ix_keg_corrections_keg_id"), "keg_corrections", ["keg_id"], unique=False)
    op.create_table(
        "pour_authorisations",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("station_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("max_volume_ml", sa.Integer(), nullable=False),
        sa.Column("max_cost_minor", sa.Integer(), nullable=False),
        sa.Column("abv_basis_points", sa.Integer(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column("opening_balance_minor", sa.BigInteger(), nullable=False),
        sa.Column("closing_balance_minor", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("card_generation", sa.Integer(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("tap_id", sa.Uuid(), nullable=False),
        sa.Column("keg_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("price_per_100ml_minor", sa.Integer(), nullable=False),
        sa.Column("service_purpose", sa.String(32), nullable=True),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_pour_authorisations_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["holder_id"], ["users.id"], name=op.f("fk_pour_authorisations_holder_id")
        ),
        sa.ForeignKeyConstraint(
            ["keg_id"], ["kegs.id"], name=op.f("fk_pour_authorisations_keg_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_pour_authorisations_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["pour_sessions.id"], name=op.f("fk_pour_authorisations_session_id")
        ),
        sa.ForeignKeyConstraint(
            ["station_id"], ["stations.id"], name=op.f("fk_pour_authorisations_station_id")
        ),
        sa.ForeignKeyConstraint(
            ["tap_id"], ["taps.id"], name=op.f("fk_pour_authorisations_tap_id")
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_pour_authorisations_venue_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pour_authorisations")),
        sa.UniqueConstraint(
            "station_id", "request_id", name=op.f("uq_pour_authorisations_station_id_request_id")
        ),
    )
    op.create_index(
        op.f("ix_pour_authorisations_card_id"),
        "pour_authorisations",
        ["card_id"],
        unique=False,
        postgresql_where=sa.text("settled_at IS NULL"),
    )
    op.create_table(
        "card_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("card_id", sa.Uuid(), nullable=True),
        sa.Column("authorisation_id", sa.Uuid(), nullable=True),
        sa.Column("refusal_code", sa.String(32), nullable=True),
        sa.Column("refused_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["authorisation_id"],
            ["pour_authorisations.id"],
            name=op.f("fk_card_tokens_authorisation_id"),
        ),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_card_tokens_card_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_card_tokens_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_card_tokens_token_hash")),
    )
    op.create_index(op.f("ix_card_tokens_user_id"), "card_tokens", ["user_id"], unique=False)
    op.create_table(
        "pours",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("authorisation_id", sa.Uuid(), nullable=False),
        sa.Column("volume_ml", sa.Integer(), nullable=False),
        sa.Column("unbilled_ml", sa.Integer(), nullable=False),
        sa.Column("cost_minor", sa.Integer(), nullable=False),
        sa.Column("alcohol_ul", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("card_generation", sa.Integer(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("tap_id", sa.Uuid(), nullable=False),
        sa.Column("keg_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("price_per_100ml_minor", sa.Integer(), nullable=False),
        sa.Column("service_purpose", sa.String(32), nullable=True),
        sa.CheckConstraint(
            "volume_ml >= 0 AND unbilled_ml >= 0 AND cost_minor >= 0", name=op.f("ck_pours_amounts")
        ),
        sa.ForeignKeyConstraint(
            ["authorisation_id"], ["pour_authorisations.id"], name=op.f("fk_pours_authorisation_id")
        ),
        sa.ForeignKeyConstraint(["card_id"], ["cards.id"], name=op.f("fk_pours_card_id")),
        sa.ForeignKeyConstraint(["holder_id"], ["users.id"], name=op.f("fk_pours_holder_id")),
        sa.ForeignKeyConstraint(["keg_id"], ["kegs.id"], name=op.f("fk_pours_keg_id")),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_pours_product_id")),
        sa.ForeignKeyConstraint(
            ["session_id"], ["pour_sessions.id"], name=op.f("fk_pours_session_id")
        ),
        sa.ForeignKeyConstraint(["tap_id"], ["taps.id"], name=op.f("fk_pours_tap_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_pours_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pours")),
        sa.UniqueConstraint("authorisation_id", name=op.f("uq_pours_authorisation_id")),
    )
    op.create_index(
        op.f("ix_pours_holder_id_at_id"), "pours", ["holder_id", "at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_pours_holder_id_venue_id_at_id"),
        "pours",
        ["holder_id", "venue_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("holder_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_pours_keg_id"), "pours", ["keg_id"], unique=False)
    op.create_index(
        "ix_pours_service",
        "pours",
        ["venue_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("service_purpose IS NOT NULL"),
    )
    op.create_index(op.f("ix_pours_session_id"), "pours", ["session_id"], unique=False)
    op.create_index(
        "ix_pours_unbilled",
        "pours",
        ["venue_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("unbilled_ml > 0"),
    )
    op.create_index(
        op.f("ix_pours_venue_id_at_id"), "pours", ["venue_id", "at", "id"], unique=False
    )
    op.create_index(
        "ix_pours_walk_in",
        "pours",
        ["card_id", "at"],
        unique=False,
        postgresql_where=sa.text("holder_id IS NULL"),
    )
    op.create_table(
        "card_transactions",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("card_generation", sa.Integer(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("complimentary_minor", sa.BigInteger(), nullable=False),
        sa.Column("payment_method", sa.String(32), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("by_user_id", sa.Uuid(), nullable=True),
        sa.Column("pour_id", sa.Uuid(), nullable=True),
        sa.Column("counterpart_card_id", sa.Uuid(), nullable=True),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(type IN ('load', 'refund')) = (payment_method IS NOT NULL)",
            name=op.f("ck_card_transactions_payment_method"),
        ),
        sa.CheckConstraint(
            "(type IN ('pour', 'void')) = (pour_id IS NOT NULL)",
            name=op.f("ck_card_transactions_pour_id"),
        ),
        sa.CheckConstraint(
            "CASE WHEN type IN ('load', 'void') THEN amount_minor > 0 WHEN type IN ('pour', 'refund') THEN amount_minor < 0 ELSE amount_minor <> 0 END",
            name=op.f("ck_card_transactions_amount_sign"),
        ),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_card_transactions_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_card_transactions_card_id")
        ),
        sa.ForeignKeyConstraint(
            ["counterpart_card_id"],
            ["cards.id"],
            name=op.f("fk_card_transactions_counterpart_card_id"),
        ),
        sa.ForeignKeyConstraint(
            ["pour_id"], ["pours.id"], name=op.f("fk_card_transactions_pour_id")
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_card_transactions_venue_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_transactions")),
    )
    op.create_index(
        op.f("ix_card_transactions_by_user_id"),
        "card_transactions",
        ["by_user_id"],
        unique=False,
        postgresql_where=sa.text("by_user_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_card_transactions_card_id_card_generation_at_id"),
        "card_transactions",
        ["card_id", "card_generation", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_card_transactions_pour_id_type"),
        "card_transactions",
        ["pour_id", "type"],
        unique=True,
    )
    op.create_index(
        "ix_card_transactions_staff",
        "card_transactions",
        ["venue_id", "business_date"],
        unique=False,
        postgresql_include=["type", "by_user_id", "payment_method", "amount_minor"],
        postgresql_where=sa.text("type <> 'pour'"),
    )
    op.create_index(
        op.f("ix_card_transactions_venue_id_business_date_id"),
        "card_transactions",
        ["venue_id", "business_date", "id"],
        unique=False,
        postgresql_include=["type", "amount_minor"],
    )
