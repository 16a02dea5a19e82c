"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "queued_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "fr", "de", "es", "pt", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("leased_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_emails")),
    )
    op.create_index(
        op.f("ix_queued_emails_next_attempt_at"), "queued_emails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed(
                "replace(replace(replace(replace(replace(replace(replace(lower(regexp_replace(normalize(name, NFKD), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g')), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'ø', 'o'), 'ł', 'l'), 'đ', 'd'), 'ı', 'i')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("client", "coach", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "locale",
            sa.Enum("en", "fr", "de", "es", "pt", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email_lower_case")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(op.f("ix_users_email"), "users", ["email"], unique=False)
    op.create_index(
        "uq_users_account_email",
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("password_hash IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "calendar_feeds",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("last_fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calendar_feeds_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_calendar_feeds")),
        sa.UniqueConstraint("token", name=op.f("uq_calendar_feeds_token")),
    )
    op.create_table(
        "email_opt_outs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "class_changes",
                "bookings",
                "waitlist",
                "credits",
                "payments",
                "coach_messages",
                name="notificationtopic",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_opt_outs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "topic", name=op.f("pk_email_opt_outs")),
    )
    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_verification",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_one_time_codes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_codes")),
        sa.UniqueConstraint("user_id", "purpose", name=op.f("uq_one_time_codes_user_id_purpose")),
    )
    op.create_index(
        op.f("ix_one_time_codes_expires_at"), "one_time_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "studios",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.Column("legal_name", sa.Text(), nullable=False),
        sa.Column("tax_number", sa.Text(), nullable=False),
        sa.Column("vat_basis_points", sa.Integer(), nullable=False),
        sa.Column("vat_exemption_text", sa.Text(), nullable=False),
        sa.Column("are_details_confirmed", sa.Boolean(), nullable=False),
        sa.Column("is_join_code_shared", sa.Boolean(), nullable=False),
        sa.Column("is_checklist_dismissed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "vat_basis_points BETWEEN 0 AND 10000", name=op.f("ck_studios_vat_range")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_studios_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_studios")),
        sa.UniqueConstraint("join_code", name=op.f("uq_studios_join_code")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_studios_owner_id")),
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("photo_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_categories_studio_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_index(op.f("ix_categories_studio_id"), "categories", ["studio_id"], unique=False)
    op.create_table(
        "client_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_client_imports_studio_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_imports")),
    )
    op.create_index(
        op.f("ix_client_imports_created_at"), "client_imports", ["created_at"], unique=False
    )
    op.create_table(
        "closures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["studio_id"], ["studios.id"], name=op.f("fk_closures_studio_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_closures")),
    )
    op.create_index(op.f("ix_closures_studio_id"), "closures", ["studio_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_memberships_client_id")),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_memberships_studio_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "studio_id", "client_id", name=op.f("uq_memberships_studio_id_client_id")
        ),
    )
    op.create_index(op.f("ix_memberships_client_id"), "memberships", ["client_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "class_changes",
                "bookings",
                "waitlist",
                "credits",
                "payments",
                "coach_messages",
                name="notificationtopic",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("message_key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "subject_kind",
            sa.Enum(
                "event",
                "entitlement",
                "purchase",
                "subscription",
                "payment_methods",
                "client",
                "direct_debits",
                name="subjectkind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_notifications_studio_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "payment_methods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("card", "sepa", name="paymentmethodkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("provider_token", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("last4", sa.Text(), nullable=False),
        sa.Column("exp_month", sa.Integer(), nullable=True),
        sa.Column("exp_year", sa.Integer(), nullable=True),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_payment_methods_studio_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payment_methods_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_methods")),
    )
    op.create_index(
        "ix_payment_methods_disabled",
        "payment_methods",
        ["id"],
        unique=False,
        postgresql_where=sa.text("disabled_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payment_methods_user_id"), "payment_methods", ["user_id"], unique=False
    )
    op.create_index(
        "uq_payment_methods_default",
        "payment_methods",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("once_per_client", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "archived", name="productstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "single", "pack", "subscription", name="producttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("credits", sa.Integer(), nullable=True),
        sa.Column("validity_days", sa.Integer(), nullable=True),
        sa.Column(
            "billing_period",
            sa.Enum("week", "month", name="billingperiod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("category_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("min_commitment_periods", sa.Integer(), nullable=False),
        sa.Column("weekly_booking_limit", sa.Integer(), nullable=True),
        sa.Column("cancel_notice_days", sa.Integer(), nullable=False),
        sa.Column("allows_client_pause", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "price_cents BETWEEN 0 AND 10000000", name=op.f("ck_products_price_range")
        ),
        sa.ForeignKeyConstraint(["studio_id"], ["studios.id"], name=op.f("fk_products_studio_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(op.f("ix_products_studio_id"), "products", ["studio_id"], unique=False)
    op.create_table(
        "receipt_counters",
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_receipt_counters_studio_id")
        ),
        sa.PrimaryKeyConstraint("studio_id", "year", name=op.f("pk_receipt_counters")),
    )
    op.create_table(
        "sepa_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "unsent",
                "sent",
                "discarded",
                "rejected",
                name="batchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("collection_date", sa.Date(), nullable=False),
        sa.Column("debit_count", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settles_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_sepa_batches_studio_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sepa_batches")),
        sa.UniqueConstraint("reference", name=op.f("uq_sepa_batches_reference")),
    )
    op.create_index(
        op.f("ix_sepa_batches_studio_id_created_at"),
        "sepa_batches",
        ["studio_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "sepa_creditors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("encrypted_iban", sa.Text(), nullable=False),
        sa.Column("masked_iban", sa.Text(), nullable=False),
        sa.Column("bic", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_sepa_creditors_studio_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sepa_creditors")),
        sa.UniqueConstraint("studio_id", name=op.f("uq_sepa_creditors_studio_id")),
    )
    op.create_table(
        "client_records",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_client_records_membership_id")
        ),
        sa.PrimaryKeyConstraint("membership_id", name=op.f("pk_client_records")),
    )
    op.create_table(
        "event_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("interval_weeks", sa.Integer(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=True),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("generated_until", sa.Date(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("instructor_name", sa.Text(), nullable=True),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("cutoff_hours", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_event_series_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_event_series_studio_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event_series")),
    )
    op.create_index(op.f("ix_event_series_studio_id"), "event_series", ["studio_id"], unique=False)
    op.create_table(
        "sepa_mandates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("payment_method_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("creditor_name", sa.Text(), nullable=False),
        sa.Column("creditor_address", sa.Text(), nullable=False),
        sa.Column("creditor_identifier", sa.Text(), nullable=False),
        sa.Column("text_version", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("accepted_by", sa.Uuid(), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signed_on", sa.Date(), nullable=False),
        sa.Column("last_used_on", sa.Date(), nullable=False),
        sa.Column("encrypted_iban", sa.Text(), nullable=False),
        sa.Column("masked_iban", sa.Text(), nullable=False),
        sa.Column("bic", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["accepted_by"], ["users.id"], name=op.f("fk_sepa_mandates_accepted_by")
        ),
        sa.ForeignKeyConstraint(
            ["payment_method_id"],
            ["payment_methods.id"],
            name=op.f("fk_sepa_mandates_payment_method_id"),
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_sepa_mandates_studio_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sepa_mandates")),
        sa.UniqueConstraint("payment_method_id", name=op.f("uq_sepa_mandates_payment_method_id")),
        sa.UniqueConstraint(
            "studio_id", "reference", name=op.f("uq_sepa_mandates_studio_id_reference")
        ),
    )
    op.create_index(
        op.f("ix_sepa_mandates_last_used_on"), "sepa_mandates", ["last_used_on"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("payment_method_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "past_due",
                "cancelling",
                "cancelled",
                "expired",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("billed_period_count", sa.Integer(), nullable=False),
        sa.Column("current_period_start", sa.Date(), nullable=False),
        sa.Column("next_billing_date", sa.Date(), nullable=False),
        sa.Column("commitment_ends_at", sa.Date(), nullable=False),
        sa.Column("cancel_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.Column("is_ended_by_coach", sa.Boolean(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("expiry_notice_method_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "single", "pack", "subscription", name="producttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("credits", sa.Integer(), nullable=True),
        sa.Column("validity_days", sa.Integer(), nullable=True),
        sa.Column(
            "billing_period",
            sa.Enum("week", "month", name="billingperiod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("category_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("min_commitment_periods", sa.Integer(), nullable=False),
        sa.Column("weekly_booking_limit", sa.Integer(), nullable=True),
        sa.Column("cancel_notice_days", sa.Integer(), nullable=False),
        sa.Column("allows_client_pause", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["expiry_notice_method_id"],
            ["payment_methods.id"],
            name=op.f("fk_subscriptions_expiry_notice_method_id"),
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_subscriptions_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_method_id"],
            ["payment_methods.id"],
            name=op.f("fk_subscriptions_payment_method_id"),
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_subscriptions_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_subscriptions_studio_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_ends_on"),
        "subscriptions",
        ["ends_on"],
        unique=False,
        postgresql_where=sa.text("status NOT IN ('cancelled', 'expired')"),
    )
    op.create_index(
        op.f("ix_subscriptions_expires_on"),
        "subscriptions",
        ["expires_on"],
        unique=False,
        postgresql_where=sa.text("expires_on IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_subscriptions_membership_id"), "subscriptions", ["membership_id"], unique=False
    )
    op.create_index(
        op.f("ix_subscriptions_next_billing_date"),
        "subscriptions",
        ["next_billing_date"],
        unique=False,
        postgresql_where=sa.text("status NOT IN ('cancelled', 'expired')"),
    )
    op.create_index(
        op.f("ix_subscriptions_payment_method_id"),
        "subscriptions",
        ["payment_method_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_subscriptions_product_id"), "subscriptions", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_subscriptions_studio_id"), "subscriptions", ["studio_id"], unique=False
    )
    op.create_index(
        "uq_subscriptions_live_per_product",
        "subscriptions",
        ["membership_id", "product_id"],
        unique=True,
        postgresql_where=sa.text("status NOT IN ('cancelled', 'expired')"),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booked_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("scheduled", "cancelled", name="eventstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("overridden_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("instructor_name", sa.Text(), nullable=True),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("cutoff_hours", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "booked_count BETWEEN 0 AND capacity", name=op.f("ck_events_booked_count_range")
        ),
        sa.CheckConstraint("capacity BETWEEN 1 AND 200", name=op.f("ck_events_capacity_range")),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_events_category_id")
        ),
        sa.ForeignKeyConstraint(
            ["series_id"], ["event_series.id"], name=op.f("fk_events_series_id")
        ),
        sa.ForeignKeyConstraint(["studio_id"], ["studios.id"], name=op.f("fk_events_studio_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint(
            "series_id",
            "occurrence_date",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_events_series_id_occurrence_date"),
        ),
    )
    op.create_index(
        op.f("ix_events_category_id_start_at"), "events", ["category_id", "start_at"], unique=False
    )
    op.create_index(
        op.f("ix_events_series_id_start_at"), "events", ["series_id", "start_at"], unique=False
    )
    op.create_index(
        op.f("ix_events_studio_id_start_at"), "events", ["studio_id", "start_at"], unique=False
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("subscription_id", sa.Uuid(), nullable=True),
        sa.Column("period_index", sa.Integer(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "paid",
                "failed",
                "refunded",
                name="purchasestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "payment_kind",
            sa.Enum(
                "card",
                "sepa",
                "cash",
                "transfer",
                "free",
                name="paymentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_method_id", sa.Uuid(), nullable=True),
        sa.Column("provider_tx_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("owed_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_retry_on", sa.Date(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "single", "pack", "subscription", name="producttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("credits", sa.Integer(), nullable=True),
        sa.Column("validity_days", sa.Integer(), nullable=True),
        sa.Column(
            "billing_period",
            sa.Enum("week", "month", name="billingperiod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("category_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("min_commitment_periods", sa.Integer(), nullable=False),
        sa.Column("weekly_booking_limit", sa.Integer(), nullable=True),
        sa.Column("cancel_notice_days", sa.Integer(), nullable=False),
        sa.Column("allows_client_pause", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_purchases_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_method_id"],
            ["payment_methods.id"],
            name=op.f("fk_purchases_payment_method_id"),
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_purchases_product_id")
        ),
        sa.ForeignKeyConstraint(["studio_id"], ["studios.id"], name=op.f("fk_purchases_studio_id")),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscriptions.id"], name=op.f("fk_purchases_subscription_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint(
            "subscription_id",
            "period_index",
            name=op.f("uq_purchases_subscription_id_period_index"),
        ),
    )
    op.create_index(
        op.f("ix_purchases_membership_id_created_at"),
        "purchases",
        ["membership_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchases_next_retry_on"),
        "purchases",
        ["next_retry_on"],
        unique=False,
        postgresql_where=sa.text("next_retry_on IS NOT NULL"),
    )
    op.create_index(
        "ix_purchases_owed",
        "purchases",
        ["studio_id"],
        unique=False,
        postgresql_where=sa.text("owed_since IS NOT NULL"),
    )
    op.create_index(op.f("ix_purchases_product_id"), "purchases", ["product_id"], unique=False)
    op.create_index(
        op.f("ix_purchases_studio_id_paid_at"), "purchases", ["studio_id", "paid_at"], unique=False
    )
    op.create_table(
        "standing_bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_standing_bookings_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["series_id"], ["event_series.id"], name=op.f("fk_standing_bookings_series_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_standing_bookings")),
    )
    op.create_index(
        op.f("ix_standing_bookings_membership_id"),
        "standing_bookings",
        ["membership_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_standing_bookings_series_id"), "standing_bookings", ["series_id"], unique=False
    )
    op.create_table(
        "subscription_pauses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subscription_id", sa.Uuid(), nullable=False),
        sa.Column("first_day", sa.Date(), nullable=False),
        sa.Column("last_day", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_subscription_pauses_subscription_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscription_pauses")),
    )
    op.create_index(
        op.f("ix_subscription_pauses_subscription_id"),
        "subscription_pauses",
        ["subscription_id"],
        unique=False,
    )
    op.create_table(
        "entitlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("purchase_id", sa.Uuid(), nullable=True),
        sa.Column("subscription_id", sa.Uuid(), nullable=True),
        sa.Column("period_index", sa.Integer(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("credits_total", sa.Integer(), nullable=True),
        sa.Column("credits_used", sa.Integer(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "credits_used >= 0 AND (credits_total IS NULL OR credits_used <= credits_total)",
            name=op.f("ck_entitlements_credits_used_range"),
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_entitlements_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_entitlements_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_entitlements_purchase_id")
        ),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscriptions.id"], name=op.f("fk_entitlements_subscription_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint("purchase_id", name=op.f("uq_entitlements_purchase_id")),
        sa.UniqueConstraint(
            "subscription_id",
            "period_index",
            name=op.f("uq_entitlements_subscription_id_period_index"),
        ),
    )
    op.create_index(
        op.f("ix_entitlements_membership_id_valid_until"),
        "entitlements",
        ["membership_id", "valid_until"],
        unique=False,
    )
    op.create_index(
        op.f("ix_entitlements_product_id"), "entitlements", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_entitlements_valid_until"),
        "entitlements",
        ["valid_until"],
        unique=False,
        postgresql_where=sa.text("subscription_id IS NULL"),
    )
    op.create_table(
        "payment_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("payment_method_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "card",
                "sepa",
                "cash",
                "transfer",
                "free",
                name="paymentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", name="attemptstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_method_id"],
            ["payment_methods.id"],
            name=op.f("fk_payment_attempts_payment_method_id"),
        ),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_payment_attempts_purchase_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_attempts")),
    )
    op.create_index(
        op.f("ix_payment_attempts_next_check_at"),
        "payment_attempts",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payment_attempts_purchase_id"), "payment_attempts", ["purchase_id"], unique=False
    )
    op.create_index(
        "uq_payment_attempts_idempotency_key",
        "payment_attempts",
        ["idempotency_key"],
        unique=True,
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.create_index(
        "uq_payment_attempts_pending",
        "payment_attempts",
        ["purchase_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("document_index", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("receipt", "credit_note", name="receiptkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("credited_number", sa.Text(), nullable=True),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issued_on", sa.Date(), nullable=False),
        sa.Column("seller_name", sa.Text(), nullable=False),
        sa.Column("seller_address", sa.Text(), nullable=False),
        sa.Column("seller_tax_number", sa.Text(), nullable=False),
        sa.Column("buyer_name", sa.Text(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("vat_cents", sa.Integer(), nullable=False),
        sa.Column("vat_basis_points", sa.Integer(), nullable=False),
        sa.Column("vat_exemption_text", sa.Text(), nullable=False),
        sa.Column(
            "payment_kind",
            sa.Enum(
                "card",
                "sepa",
                "cash",
                "transfer",
                "free",
                name="paymentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_label", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_receipts_purchase_id")
        ),
        sa.ForeignKeyConstraint(["studio_id"], ["studios.id"], name=op.f("fk_receipts_studio_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
        sa.UniqueConstraint(
            "purchase_id", "document_index", name=op.f("uq_receipts_purchase_id_document_index")
        ),
        sa.UniqueConstraint("studio_id", "number", name=op.f("uq_receipts_studio_id_number")),
    )
    op.create_index(
        op.f("ix_receipts_studio_id_issued_on"),
        "receipts",
        ["studio_id", "issued_on"],
        unique=False,
        postgresql_include=["amount_cents"],
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "card", "repaid", "uncollected", name="refundmethod", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_refunds_purchase_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("purchase_id", name=op.f("uq_refunds_purchase_id")),
    )
    op.create_index(
        op.f("ix_refunds_retry_at"),
        "refunds",
        ["retry_at"],
        unique=False,
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.create_table(
        "standing_attempts",
        sa.Column("standing_booking_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_standing_attempts_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["standing_booking_id"],
            ["standing_bookings.id"],
            name=op.f("fk_standing_attempts_standing_booking_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "standing_booking_id", "event_id", name=op.f("pk_standing_attempts")
        ),
    )
    op.create_index(
        op.f("ix_standing_attempts_event_id"), "standing_attempts", ["event_id"], unique=False
    )
    op.create_table(
        "waitlist_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("skipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_waitlist_entries_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_waitlist_entries_membership_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint(
            "event_id", "membership_id", name=op.f("uq_waitlist_entries_event_id_membership_id")
        ),
    )
    op.create_index(
        op.f("ix_waitlist_entries_membership_id"),
        "waitlist_entries",
        ["membership_id"],
        unique=False,
    )
    op.create_table(
        "withdrawals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "refunded",
                "declined",
                name="withdrawalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_withdrawals_purchase_id")
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_withdrawals_studio_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawals")),
        sa.UniqueConstraint("purchase_id", name=op.f("uq_withdrawals_purchase_id")),
    )
    op.create_index(
        op.f("ix_withdrawals_studio_id_status"),
        "withdrawals",
        ["studio_id", "status"],
        unique=False,
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("entitlement_id", sa.Uuid(), nullable=True),
        sa.Column("booked_by", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "booked",
                "attended",
                "no_show",
                "cancelled",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("complimentary", sa.Boolean(), nullable=False),
        sa.Column("holds_credit", sa.Boolean(), nullable=False),
        sa.Column("cutoff_waived", sa.Boolean(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "complimentary = (entitlement_id IS NULL)",
            name=op.f("ck_bookings_entitlement_required"),
        ),
        sa.ForeignKeyConstraint(["booked_by"], ["users.id"], name=op.f("fk_bookings_booked_by")),
        sa.ForeignKeyConstraint(
            ["entitlement_id"], ["entitlements.id"], name=op.f("fk_bookings_entitlement_id")
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_bookings_event_id")),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_bookings_membership_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint(
            "membership_id",
            "idempotency_key",
            name=op.f("uq_bookings_membership_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_bookings_entitlement_id"), "bookings", ["entitlement_id"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_event_id_status"),
        "bookings",
        ["event_id", "status"],
        unique=False,
        postgresql_include=["membership_id"],
    )
    op.create_index(
        "uq_bookings_live_per_client",
        "bookings",
        ["event_id", "membership_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.create_table(
        "client_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "sale_recorded",
                "debt_settled",
                "credits_imported",
                "credits_adjusted",
                "validity_extended",
                "purchase_refunded",
                "withdrawal_declined",
                "subscription_ended",
                "subscription_paused",
                "note_updated",
                name="clientactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("entitlement_id", sa.Uuid(), nullable=True),
        sa.Column("purchase_id", sa.Uuid(), nullable=True),
        sa.Column("subscription_id", sa.Uuid(), nullable=True),
        sa.Column("credits_delta", sa.Integer(), nullable=True),
        sa.Column("valid_until", sa.Date(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_client_actions_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["entitlement_id"], ["entitlements.id"], name=op.f("fk_client_actions_entitlement_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_client_actions_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_client_actions_purchase_id")
        ),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_client_actions_subscription_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_actions")),
        sa.UniqueConstraint(
            "membership_id",
            "idempotency_key",
            name=op.f("uq_client_actions_membership_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_client_actions_entitlement_id"), "client_actions", ["entitlement_id"], unique=False
    )
    op.create_index(
        op.f("ix_client_actions_subscription_id"),
        "client_actions",
        ["subscription_id"],
        unique=False,
    )
    op.create_table(
        "credit_expiry_notices",
        sa.Column("entitlement_id", sa.Uuid(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entitlement_id"],
            ["entitlements.id"],
            name=op.f("fk_credit_expiry_notices_entitlement_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "entitlement_id", "valid_until", name=op.f("pk_credit_expiry_notices")
        ),
    )
    op.create_table(
        "direct_debits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("studio_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("mandate_id", sa.Uuid(), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "ready",
                "batched",
                "sent",
                "paid",
                "returned",
                "withdrawn",
                name="debitstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("announced_date", sa.Date(), nullable=False),
        sa.Column("return_code", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("returned_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(batch_id IS NULL) = (status IN ('ready', 'withdrawn'))",
            name=op.f("ck_direct_debits_batch_required"),
        ),
        sa.ForeignKeyConstraint(
            ["attempt_id"], ["payment_attempts.id"], name=op.f("fk_direct_debits_attempt_id")
        ),
        sa.ForeignKeyConstraint(
            ["batch_id"], ["sepa_batches.id"], name=op.f("fk_direct_debits_batch_id")
        ),
        sa.ForeignKeyConstraint(
            ["mandate_id"], ["sepa_mandates.id"], name=op.f("fk_direct_debits_mandate_id")
        ),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_direct_debits_purchase_id")
        ),
        sa.ForeignKeyConstraint(
            ["studio_id"], ["studios.id"], name=op.f("fk_direct_debits_studio_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_direct_debits")),
        sa.UniqueConstraint("attempt_id", name=op.f("uq_direct_debits_attempt_id")),
        sa.UniqueConstraint("reference", name=op.f("uq_direct_debits_reference")),
    )
    op.create_index(op.f("ix_direct_debits_batch_id"), "direct_debits", ["batch_id"], unique=False)
    op.create_index(
        op.f("ix_direct_debits_mandate_id"), "direct_debits", ["mandate_id"], unique=False
    )
    op.create_index(
        "ix_direct_debits_open",
        "direct_debits",
        ["status", "studio_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('ready', 'batched', 'sent')"),
    )
    op.create_index(
        op.f("ix_direct_debits_purchase_id"), "direct_debits", ["purchase_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_direct_debits_purchase_id"), table_name="direct_debits")
    op.drop_index(
        "ix_direct_debits_open",
        table_name="direct_debits",
        postgresql_where=sa.text("status IN ('ready', 'batched', 'sent')"),
    )
    op.drop_index(op.f("ix_direct_debits_mandate_id"), table_name="direct_debits")
    op.drop_index(op.f("ix_direct_debits_batch_id"), table_name="direct_debits")
    op.drop_table("direct_debits")
    op.drop_table("credit_expiry_notices")
    op.drop_index(op.f("ix_client_actions_subscription_id"), table_name="client_actions")
    op.drop_index(op.f("ix_client_actions_entitlement_id"), table_name="client_actions")
    op.drop_table("client_actions")
    op.drop_index(
        "uq_bookings_live_per_client",
        table_name="bookings",
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.drop_index(
        op.f("ix_bookings_event_id_status"),
        table_name="bookings",
        postgresql_include=["membership_id"],
    )
    op.drop_index(op.f("ix_bookings_entitlement_id"), table_name="bookings")
    op.drop_table("bookings")
    op.drop_index(op.f("ix_withdrawals_studio_id_status"), table_name="withdrawals")
    op.drop_table("withdrawals")
    op.drop_index(op.f("ix_waitlist_entries_membership_id"), table_name="waitlist_entries")
    op.drop_table("waitlist_entries")
    op.drop_index(op.f("ix_standing_attempts_event_id"), table_name="standing_attempts")
    op.drop_table("standing_attempts")
    op.drop_index(
        op.f("ix_refunds_retry_at"),
        table_name="refunds",
        postgresql_where=sa.text("retry_at IS NOT NULL"),
    )
    op.drop_table("refunds")
    op.drop_index(
        op.f("ix_receipts_studio_id_issued_on"),
        table_name="receipts",
        postgresql_include=["amount_cents"],
    )
    op.drop_table("receipts")
    op.drop_index(
        "uq_payment_attempts_pending",
        table_name="payment_attempts",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(
        "uq_payment_attempts_idempotency_key",
        table_name="payment_attempts",
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.drop_index(op.f("ix_payment_attempts_purchase_id"), table_name="payment_attempts")
    op.drop_index(
        op.f("ix_payment_attempts_next_check_at"),
        table_name="payment_attempts",
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.drop_table("payment_attempts")
    op.drop_index(
        op.f("ix_entitlements_valid_until"),
        table_name="entitlements",
        postgresql_where=sa.text("subscription_id IS NULL"),
    )
    op.drop_index(op.f("ix_entitlements_product_id"), table_name="entitlements")
    op.drop_index(op.f("ix_entitlements_membership_id_valid_until"), table_name="entitlements")
    op.drop_table("entitlements")
    op.drop_index(op.f("ix_subscription_pauses_subscription_id"), table_name="subscription_pauses")
    op.drop_table("subscription_pauses")
    op.drop_index(op.f("ix_standing_bookings_series_id"), table_name="standing_bookings")
    op.drop_index(op.f("ix_standing_bookings_membership_id"), table_name="standing_bookings")
    op.drop_table("standing_bookings")
    op.drop_index(op.f("ix_purchases_studio_id_paid_at"), table_name="purchases")
    op.drop_index(op.f("ix_purchases_product_id"), table_name="purchases")
    op.drop_index(
        "ix_purchases_owed",
        table_name="purchases",
        postgresql_where=sa.text("owed_since IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_purchases_next_retry_on"),
        table_name="purchases",
        postgresql_where=sa.text("next_retry_on IS NOT NULL"),
    )
    op.drop_index(op.f("ix_purchases_membership_id_created_at"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index(op.f("ix_events_studio_id_start_at"), table_name="events")
    op.drop_index(op.f("ix_events_series_id_start_at"), table_name="events")
    op.drop_index(op.f("ix_events_category_id_start_at"), table_name="events")
    op.drop_table("events")
    op.drop_index(
        "uq_subscriptions_live_per_product",
        table_name="subscriptions",
        postgresql_where=sa.text("status NOT IN ('cancelled', 'expired')"),
    )
    op.drop_index(op.f("ix_subscriptions_studio_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_product_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_payment_method_id"), table_name="subscriptions")
    op.drop_index(
        op.f("ix_subscriptions_next_billing_date"),
        table_name="subscriptions",
        postgresql_where=sa.text("status NOT IN ('cancelled', 'expired')"),
    )
    op.drop_index(op.f("ix_subscriptions_membership_id"), table_name="subscriptions")
    op.drop_index(
        op.f("ix_subscriptions_expires_on"),
        table_name="subscriptions",
        postgresql_where=sa.text("expires_on IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_subscriptions_ends_on"),
        table_name="subscriptions",
        postgresql_where=sa.text("status NOT IN ('cancelled', 'expired')"),
    )
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_sepa_mandates_last_used_on"), table_name="sepa_mandates")
    op.drop_table("sepa_mandates")
    op.drop_index(op.f("ix_event_series_studio_id"), table_name="event_series")
    op.drop_table("event_series")
    op.drop_table("client_records")
    op.drop_table("sepa_creditors")
    op.drop_index(op.f("ix_sepa_batches_studio_id_created_at"), table_name="sepa_batches")
    op.drop_table("sepa_batches")
    op.drop_table("receipt_counters")
    op.drop_index(op.f("ix_products_studio_id"), table_name="products")
    op.drop_table("products")
    op.drop_index(
        "uq_payment_methods_default",
        table_name="payment_methods",
        postgresql_where=sa.text("is_default"),
    )
    op.drop_index(op.f("ix_payment_methods_user_id"), table_name="payment_methods")
    op.drop_index(
        "ix_payment_methods_disabled",
        table_name="payment_methods",
        postgresql_where=sa.text("disabled_at IS NOT NULL"),
    )
    op.drop_table("payment_methods")
    op.drop_index(op.f("ix_notifications_user_id_created_at"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(op.f("ix_memberships_client_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_closures_studio_id"), table_name="closures")
    op.drop_table("closures")
    op.drop_index(op.f("ix_client_imports_created_at"), table_name="client_imports")
    op.drop_table("client_imports")
    op.drop_index(op.f("ix_categories_studio_id"), table_name="categories")
    op.drop_table("categories")
    op.drop_table("studios")
    op.drop_index(op.f("ix_one_time_codes_expires_at"), table_name="one_time_codes")
    op.drop_table("one_time_codes")
    op.drop_table("email_opt_outs")
    op.drop_table("calendar_feeds")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        "uq_users_account_email",
        table_name="users",
        postgresql_where=sa.text("password_hash IS NOT NULL"),
    )
    op.drop_index(op.f("ix_users_email"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("ix_queued_emails_next_attempt_at"), table_name="queued_emails")
    op.drop_table("queued_emails")
