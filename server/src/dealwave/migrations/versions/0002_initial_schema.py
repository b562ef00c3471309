"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(op.f("ix_email_codes_email"), "email_codes", ["email"], unique=False)
    op.create_table(
        "exchange_rates",
        sa.Column("rate_date", sa.Date(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("units_per_eur", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("rate_date", "currency", name=op.f("pk_exchange_rates")),
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("mime_message", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )
    op.create_table(
        "stored_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "image",
                "document",
                "voice_note",
                "recording",
                "spreadsheet",
                name="filepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("received_bytes", sa.BigInteger(), nullable=False),
        sa.Column("is_claimed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_files")),
    )
    op.create_table(
        "funds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("thesis_sectors", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("thesis_rounds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("thesis_countries", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("min_cheque", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("max_cheque", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("min_cheque_reference_eur", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("max_cheque_reference_eur", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["logo_id"], ["stored_files.id"], name=op.f("fk_funds_logo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_funds")),
        sa.UniqueConstraint("slug", name=op.f("uq_funds_slug")),
    )
    op.create_table(
        "startups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["logo_id"], ["stored_files.id"], name=op.f("fk_startups_logo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_startups")),
    )
    op.create_table(
        "api_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("secret_suffix", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["fund_id"], ["funds.id"], name=op.f("fk_api_keys_fund_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_keys")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_api_keys_secret_hash")),
    )
    op.create_index(op.f("ix_api_keys_fund_id"), "api_keys", ["fund_id"], unique=False)
    op.create_table(
        "form_drafts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column(
            "answers", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("is_email_verified", sa.Boolean(), nullable=False),
        sa.Column("is_submitted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["fund_id"], ["funds.id"], name=op.f("fk_form_drafts_fund_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_drafts")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_form_drafts_token_hash")),
    )
    op.create_table(
        "pitch_credits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("startup_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["startup_id"],
            ["startups.id"],
            name=op.f("fk_pitch_credits_startup_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pitch_credits")),
    )
    op.create_index(
        op.f("ix_pitch_credits_startup_id"), "pitch_credits", ["startup_id"], unique=False
    )
    op.create_table(
        "spreadsheet_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("sheet_name", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "analyzing",
                "analyzed",
                "previewing",
                "previewed",
                "importing",
                "imported",
                "undoing",
                "undone",
                "failed",
                name="importstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progressed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "analysis", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "options", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "preview", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "failure", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("created_count", sa.Integer(), nullable=False),
        sa.Column("duplicate_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("problem_row_count", sa.Integer(), nullable=False),
        sa.Column("removed_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["fund_id"], ["funds.id"], name=op.f("fk_spreadsheet_imports_fund_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spreadsheet_imports")),
    )
    op.create_index(
        op.f("ix_spreadsheet_imports_fund_id_created_at_id"),
        "spreadsheet_imports",
        ["fund_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_spreadsheet_imports_state"), "spreadsheet_imports", ["state"], unique=False
    )
    op.create_table(
        "startup_founders",
        sa.Column("startup_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["startup_id"],
            ["startups.id"],
            name=op.f("fk_startup_founders_startup_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("startup_id", "email", name=op.f("pk_startup_founders")),
    )
    op.create_index(op.f("ix_startup_founders_email"), "startup_founders", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "manager", "director", "admin", "founder", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("fund_id", sa.Uuid(), nullable=True),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("ai_consent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("seen_hints", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("email_notifications", sa.Boolean(), nullable=False),
        sa.Column("first_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["fund_id"], ["funds.id"], name=op.f("fk_users_fund_id")),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["stored_files.id"], name=op.f("fk_users_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_fund_id"), "users", ["fund_id"], unique=False)
    op.create_table(
        "agent_conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_agent_conversations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agent_conversations")),
    )
    op.create_index(
        op.f("ix_agent_conversations_user_id_updated_at_id"),
        "agent_conversations",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("startup_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "form",
                "manual",
                "import",
                "platform",
                name="applicationsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("contact_email", sa.Text(), nullable=True),
        sa.Column("contact_name", sa.Text(), nullable=True),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "extra_fields",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(name || ' ' || coalesce(sector, '') || ' ' || translate(jsonb_path_query_array(team, '$[*].name')::text, '[]\",', '') || ' ' || coalesce(contact_name, '') || ' ' || coalesce(description, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("problem", sa.Text(), nullable=True),
        sa.Column("market", sa.Text(), nullable=True),
        sa.Column("business_model", sa.Text(), nullable=True),
        sa.Column("advantage", sa.Text(), nullable=True),
        sa.Column("use_of_funds", sa.Text(), nullable=True),
        sa.Column("sector", sa.Text(), nullable=True),
        sa.Column(
            "round",
            sa.Enum(
                "pre_seed",
                "seed",
                "series_a",
                "series_b",
                "series_c_plus",
                name="round",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("ask_amount", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("round_size", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("monthly_revenue", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("monthly_growth_percent", sa.Double(), nullable=True),
        sa.Column("customer_count", sa.Integer(), nullable=True),
        sa.Column("runway_months", sa.Integer(), nullable=True),
        sa.Column(
            "product_stage",
            sa.Enum(
                "idea",
                "prototype",
                "beta",
                "live",
                name="productstage",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("demo_url", sa.Text(), nullable=True),
        sa.Column(
            "metrics", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "team", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "new",
                "in_review",
                "pipeline",
                "portfolio",
                "passed",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("stage_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stage_changed_by_id", sa.Uuid(), nullable=True),
        sa.Column("latest_change_id", sa.Uuid(), nullable=True),
        sa.Column(
            "pass_reason",
            sa.Enum(
                "thesis",
                "too_early",
                "traction",
                "team",
                "market",
                "terms",
                name="passreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("lead_manager_id", sa.Uuid(), nullable=True),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "previous_decision",
            sa.Enum(
                "new",
                "in_review",
                "pipeline",
                "portfolio",
                "passed",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "founder_stage",
            sa.Enum(
                "new",
                "in_review",
                "pipeline",
                "portfolio",
                "passed",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pass_note", sa.Text(), nullable=True),
        sa.Column(
            "platform_assessment",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "model_assessment",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("score_total", sa.Integer(), nullable=False),
        sa.Column(
            "scores", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "score_source",
            sa.Enum(
                "rubric", "model", "platform", name="assessmentsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("missing_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "summary_source",
            sa.Enum(
                "rubric", "model", "platform", name="assessmentsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("strengths", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("risks", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("ask_reference_eur", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("previous_score_total", sa.Integer(), nullable=True),
        sa.Column("score_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("document_count", sa.Integer(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.Column("liker_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("open_request_name", sa.Text(), nullable=True),
        sa.Column("pitch_duration_sec", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(["fund_id"], ["funds.id"], name=op.f("fk_applications_fund_id")),
        sa.ForeignKeyConstraint(
            ["lead_manager_id"], ["users.id"], name=op.f("fk_applications_lead_manager_id")
        ),
        sa.ForeignKeyConstraint(
            ["logo_id"],
            ["stored_files.id"],
            name=op.f("fk_applications_logo_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["stage_changed_by_id"], ["users.id"], name=op.f("fk_applications_stage_changed_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["startup_id"], ["startups.id"], name=op.f("fk_applications_startup_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
        sa.UniqueConstraint(
            "fund_id", "external_id", name=op.f("uq_applications_fund_id_external_id")
        ),
    )
    op.create_index(
        "ix_applications_board_totals",
        "applications",
        ["fund_id", "stage", "currency"],
        unique=False,
        postgresql_include=[
            "ask_amount",
            "ask_reference_eur",
            "score_total",
            "sector",
            "round",
            "country",
            "lead_manager_id",
        ],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_applications_fund_id_created_at_id"),
        "applications",
        ["fund_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_applications_fund_id_score_total_id"),
        "applications",
        ["fund_id", "score_total", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_applications_fund_id_stage_created_at_id"),
        "applications",
        ["fund_id", "stage", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_applications_fund_id_stage_score_total_id"),
        "applications",
        ["fund_id", "stage", "score_total", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_applications_fund_id_stage_stage_changed_at_id"),
        "applications",
        ["fund_id", "stage", "stage_changed_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_applications_import_id"), "applications", ["import_id"], unique=False)
    op.create_index(
        op.f("ix_applications_lead_manager_id"), "applications", ["lead_manager_id"], unique=False
    )
    op.create_index(op.f("ix_applications_logo_id"), "applications", ["logo_id"], unique=False)
    op.create_index(
        "ix_applications_normalized_name",
        "applications",
        [sa.literal_column("normalize_search_text(name)").label("normalized_name")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"normalized_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_applications_search_text"),
        "applications",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_applications_startup_id"), "applications", ["startup_id"], unique=False
    )
    op.create_index(
        "ix_applications_unrevealed_stage",
        "applications",
        ["stage_changed_at"],
        unique=False,
        postgresql_where=sa.text(
            "stage != founder_stage AND startup_id IS NOT NULL AND deleted_at IS NULL"
        ),
    )
    op.create_index(
        "ix_applications_website",
        "applications",
        ["website"],
        unique=False,
        postgresql_using="hash",
    )
    op.create_table(
        "calendar_subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_calendar_subscriptions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_calendar_subscriptions")),
        sa.UniqueConstraint("token", name=op.f("uq_calendar_subscriptions_token")),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("previous_refresh_token_hash", sa.Text(), nullable=True),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
        sa.UniqueConstraint(
            "refresh_token_hash", name=op.f("uq_device_sessions_refresh_token_hash")
        ),
    )
    op.create_index(
        op.f("ix_device_sessions_previous_refresh_token_hash"),
        "device_sessions",
        ["previous_refresh_token_hash"],
        unique=False,
    )
    op.create_index(
        op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "form_draft_files",
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("field", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["draft_id"],
            ["form_drafts.id"],
            name=op.f("fk_form_draft_files_draft_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["file_id"],
            ["stored_files.id"],
            name=op.f("fk_form_draft_files_file_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("file_id", name=op.f("pk_form_draft_files")),
    )
    op.create_index(
        op.f("ix_form_draft_files_draft_id"), "form_draft_files", ["draft_id"], unique=False
    )
    op.create_table(
        "import_rows",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "created", "duplicate", "skipped", name="rowoutcome", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column(
            "problems", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["spreadsheet_imports.id"],
            name=op.f("fk_import_rows_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "row_number", name=op.f("pk_import_rows")),
    )
    op.create_table(
        "member_working_hours",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("start_minute", sa.Integer(), nullable=False),
        sa.Column("end_minute", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_member_working_hours_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_member_working_hours")),
    )
    op.create_table(
        "news_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("link_url", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_news_posts_author_id")),
        sa.ForeignKeyConstraint(["fund_id"], ["funds.id"], name=op.f("fk_news_posts_fund_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_news_posts")),
    )
    op.create_index(
        op.f("ix_news_posts_fund_id_created_at"),
        "news_posts",
        ["fund_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "spreadsheet_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("csv", "xlsx", name="exportformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("pending", "ready", "failed", name="exportstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progressed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id"],
            ["stored_files.id"],
            name=op.f("fk_spreadsheet_exports_file_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_spreadsheet_exports_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spreadsheet_exports")),
    )
    op.create_index(
        op.f("ix_spreadsheet_exports_file_id"), "spreadsheet_exports", ["file_id"], unique=False
    )
    op.create_index(
        op.f("ix_spreadsheet_exports_state"), "spreadsheet_exports", ["state"], unique=False
    )
    op.create_table(
        "agent_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("prompt", sa.Text(), nullable=False),
        sa.Column("is_voice", sa.Boolean(), nullable=False),
        sa.Column("voice_file_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "planning",
                "running",
                "done",
                "failed",
                "cancelled",
                name="runstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "threads", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("answer_markdown", sa.Text(), nullable=True),
        sa.Column("suggestions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "call_records",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["agent_conversations.id"],
            name=op.f("fk_agent_runs_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_agent_runs_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["voice_file_id"],
            ["stored_files.id"],
            name=op.f("fk_agent_runs_voice_file_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agent_runs")),
    )
    op.create_index(
        op.f("ix_agent_runs_conversation_id_created_at_id"),
        "agent_runs",
        ["conversation_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_agent_runs_user_id"),
        "agent_runs",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("state IN ('planning', 'running')"),
    )
    op.create_index(
        op.f("ix_agent_runs_voice_file_id"), "agent_runs", ["voice_file_id"], unique=False
    )
    op.create_table(
        "application_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "deck",
                "financial_model",
                "cap_table",
                "other",
                name="documentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_from_fund", sa.Boolean(), nullable=False),
        sa.Column(
            "deck_analysis",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("read_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_application_documents_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["file_id"],
            ["stored_files.id"],
            name=op.f("fk_application_documents_file_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_application_documents")),
        sa.UniqueConstraint("file_id", name=op.f("uq_application_documents_file_id")),
    )
    op.create_index(
        op.f("ix_application_documents_application_id"),
        "application_documents",
        ["application_id"],
        unique=False,
    )
    op.create_table(
        "chat_threads",
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("participant_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_chat_threads_application_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("application_id", name=op.f("pk_chat_threads")),
    )
    op.create_index(
        op.f("ix_chat_threads_last_message_at_application_id"),
        "chat_threads",
        ["last_message_at", "application_id"],
        unique=False,
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("mentions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_comments_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(
        op.f("ix_comments_application_id_created_at_id"),
        "comments",
        ["application_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comments_fund_id_created_at_id"),
        "comments",
        ["fund_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "document_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "deck",
                "financial_model",
                "cap_table",
                "other",
                name="documentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "uploaded",
                "accepted",
                name="documentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("review_note", sa.Text(), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["accepted_by_id"], ["users.id"], name=op.f("fk_document_requests_accepted_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_document_requests_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["file_id"],
            ["stored_files.id"],
            name=op.f("fk_document_requests_file_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["requested_by_id"], ["users.id"], name=op.f("fk_document_requests_requested_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_requests")),
    )
    op.create_index(
        op.f("ix_document_requests_application_id"),
        "document_requests",
        ["application_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_document_requests_file_id"), "document_requests", ["file_id"], unique=False
    )
    op.create_table(
        "improvement_steps",
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("criterion_key", sa.Text(), nullable=False),
        sa.Column("is_ticked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_improvement_steps_application_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "application_id", "criterion_key", name=op.f("pk_improvement_steps")
        ),
    )
    op.create_table(
        "likes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_likes_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_likes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_likes")),
        sa.UniqueConstraint(
            "application_id", "user_id", name=op.f("uq_likes_application_id_user_id")
        ),
    )
    op.create_index(
        op.f("ix_likes_fund_id_created_at_id"),
        "likes",
        ["fund_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "meetings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("attendee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("invites_founders", sa.Boolean(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("reminder_min", sa.Integer(), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("emailed_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("occurrence_index", sa.Integer(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column(
            "frequency",
            sa.Enum(
                "weekly", "biweekly", "monthly", name="frequency", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("until_date", sa.Date(), nullable=True),
        sa.Column("original_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_meetings_application_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["fund_id"], ["funds.id"], name=op.f("fk_meetings_fund_id")),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_meetings_organizer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meetings")),
    )
    op.create_index(
        op.f("ix_meetings_application_id_start_at_id"),
        "meetings",
        ["application_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_meetings_fund_id_start_at_id"),
        "meetings",
        ["fund_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_meetings_remind_at"),
        "meetings",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_meetings_series_id"), "meetings", ["series_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("is_from_founder", sa.Boolean(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("text", "file", "voice", name="messagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_search_text(body)", persisted=True),
            nullable=False,
        ),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("image_aspect_ratio", sa.Double(), nullable=True),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("levels", postgresql.ARRAY(sa.Float()), nullable=False),
        sa.Column("read_by", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_messages_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["file_id"], ["stored_files.id"], name=op.f("fk_messages_file_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "application_id", "sequence", name=op.f("uq_messages_application_id_sequence")
        ),
        sa.UniqueConstraint("file_id", name=op.f("uq_messages_file_id")),
    )
    op.create_index(
        op.f("ix_messages_search_text"),
        "messages",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "new_application",
                "mention",
                "lead_assigned",
                "status_changed",
                "document",
                "message",
                "meeting",
                "recording",
                "pitch",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link_path", sa.Text(), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=False),
        sa.Column(
            "email_policy",
            sa.Enum(
                "when_unread",
                "daily_digest",
                "none",
                name="emailpolicy",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_notifications_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_notifications_user_id_deduplication_key")
        ),
    )
    op.create_index(
        op.f("ix_notifications_application_id"), "notifications", ["application_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_email_policy"),
        "notifications",
        ["email_policy"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "pitch_videos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("startup_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column("requested_by_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_no", sa.Integer(), nullable=False),
        sa.Column(
            "facts", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("website", sa.Text(), nullable=False),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "generating",
                "ready",
                "failed",
                "published",
                name="pitchstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "step",
            sa.Enum(
                "website",
                "storyboard",
                "render",
                "verify",
                name="pitchstep",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("render_progress", sa.Double(), nullable=False),
        sa.Column("run_count", sa.Integer(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("playback_id", sa.Uuid(), nullable=True),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("is_website_used", sa.Boolean(), nullable=False),
        sa.Column(
            "error",
            sa.Enum(
                "consent_withdrawn",
                "invalid_duration",
                "interrupted",
                "render_failed",
                name="pitchfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_pitch_videos_application_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["logo_id"],
            ["stored_files.id"],
            name=op.f("fk_pitch_videos_logo_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["requested_by_id"], ["users.id"], name=op.f("fk_pitch_videos_requested_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["startup_id"],
            ["startups.id"],
            name=op.f("fk_pitch_videos_startup_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pitch_videos")),
    )
    op.create_index(
        op.f("ix_pitch_videos_application_id"), "pitch_videos", ["application_id"], unique=False
    )
    op.create_index(
        op.f("ix_pitch_videos_startup_id"), "pitch_videos", ["startup_id"], unique=False
    )
    op.create_index(op.f("ix_pitch_videos_state"), "pitch_videos", ["state"], unique=False)
    op.create_table(
        "stage_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "from_stage",
            sa.Enum(
                "new",
                "in_review",
                "pipeline",
                "portfolio",
                "passed",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "to_stage",
            sa.Enum(
                "new",
                "in_review",
                "pipeline",
                "portfolio",
                "passed",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "pass_reason",
            sa.Enum(
                "thesis",
                "too_early",
                "traction",
                "team",
                "market",
                "terms",
                name="passreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("previous_change_id", sa.Uuid(), nullable=True),
        sa.Column("previous_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_assigned_lead", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_stage_changes_actor_id")),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_stage_changes_application_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage_changes")),
    )
    op.create_index(
        op.f("ix_stage_changes_application_id"), "stage_changes", ["application_id"], unique=False
    )
    op.create_index(
        op.f("ix_stage_changes_fund_id_created_at"),
        "stage_changes",
        ["fund_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "summary_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_summary_requests_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_summary_requests_requester_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_summary_requests")),
        sa.UniqueConstraint("application_id", name=op.f("uq_summary_requests_application_id")),
    )
    op.create_table(
        "unread_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_unread_messages_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_unread_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unread_messages")),
    )
    op.create_index(
        op.f("ix_unread_messages_application_id_user_id_sequence"),
        "unread_messages",
        ["application_id", "user_id", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_unread_messages_user_id"), "unread_messages", ["user_id"], unique=False
    )
    op.create_table(
        "agent_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "confirmed",
                "rejected",
                name="actionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_agent_actions_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["run_id"], ["agent_runs.id"], name=op.f("fk_agent_actions_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agent_actions")),
    )
    op.create_index(
        op.f("ix_agent_actions_application_id"), "agent_actions", ["application_id"], unique=False
    )
    op.create_index(
        op.f("ix_agent_actions_created_at"),
        "agent_actions",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_agent_actions_run_id"), "agent_actions", ["run_id"], unique=False)
    op.create_table(
        "meeting_changes",
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_meeting_changes_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_meeting_changes_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("meeting_id", "change_id", name=op.f("pk_meeting_changes")),
    )
    op.create_table(
        "meeting_proposals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("attendee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("slots", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_meeting_proposals_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["fund_id"], ["funds.id"], name=op.f("fk_meeting_proposals_fund_id")
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_meeting_proposals_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_meeting_proposals_organizer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meeting_proposals")),
    )
    op.create_index(
        op.f("ix_meeting_proposals_application_id"),
        "meeting_proposals",
        ["application_id"],
        unique=False,
    )
    op.create_table(
        "pitch_publications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pitch_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_pitch_publications_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["pitch_id"],
            ["pitch_videos.id"],
            name=op.f("fk_pitch_publications_pitch_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pitch_publications")),
        sa.UniqueConstraint("application_id", name=op.f("uq_pitch_publications_application_id")),
    )
    op.create_index(
        op.f("ix_pitch_publications_fund_id_created_at"),
        "pitch_publications",
        ["fund_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pitch_publications_pitch_id"), "pitch_publications", ["pitch_id"], unique=False
    )
    op.create_table(
        "recordings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=True),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=False),
        sa.Column("segment_file_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "processing",
                "untranscribed",
                "ready",
                "failed",
                name="recordingstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "audio_unreadable",
                "audio_too_long",
                "transcription_unavailable",
                "attempts_exhausted",
                name="recordingfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progressed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("levels", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("chunk_ends_sec", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("unreadable_segment_count", sa.Integer(), nullable=False),
        sa.Column("transcribed_sec", sa.Double(), nullable=False),
        sa.Column("is_draft", sa.Boolean(), nullable=False),
        sa.Column(
            "summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_recordings_application_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_recordings_author_id")),
        sa.ForeignKeyConstraint(["fund_id"], ["funds.id"], name=op.f("fk_recordings_fund_id")),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_recordings_meeting_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_recordings_requester_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recordings")),
    )
    op.create_index(
        op.f("ix_recordings_application_id_started_at"),
        "recordings",
        ["application_id", "started_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_recordings_fund_id_started_at_id"),
        "recordings",
        ["fund_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_recordings_meeting_id"), "recordings", ["meeting_id"], unique=False)
    op.create_index(
        op.f("ix_recordings_progressed_at"),
        "recordings",
        ["progressed_at"],
        unique=False,
        postgresql_where=sa.text("state = 'processing'"),
    )
    op.create_table(
        "proposal_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("proposal_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["proposal_id"],
            ["meeting_proposals.id"],
            name=op.f("fk_proposal_links_proposal_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_proposal_links")),
    )
    op.create_index(
        op.f("ix_proposal_links_proposal_id"), "proposal_links", ["proposal_id"], unique=False
    )
    op.create_table(
        "transcript_lines",
        sa.Column("recording_id", sa.Uuid(), nullable=False),
        sa.Column("start_sec", sa.Double(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["recording_id"],
            ["recordings.id"],
            name=op.f("fk_transcript_lines_recording_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("recording_id", "start_sec", name=op.f("pk_transcript_lines")),
    )


def downgrade() -> None:
    op.drop_table("transcript_lines")
    op.drop_index(op.f("ix_proposal_links_proposal_id"), table_name="proposal_links")
    op.drop_table("proposal_links")
    op.drop_index(
        op.f("ix_recordings_progressed_at"),
        table_name="recordings",
        postgresql_where=sa.text("state = 'processing'"),
    )
    op.drop_index(op.f("ix_recordings_meeting_id"), table_name="recordings")
    op.drop_index(op.f("ix_recordings_fund_id_started_at_id"), table_name="recordings")
    op.drop_index(op.f("ix_recordings_application_id_started_at"), table_name="recordings")
    op.drop_table("recordings")
    op.drop_index(op.f("ix_pitch_publications_pitch_id"), table_name="pitch_publications")
    op.drop_index(op.f("ix_pitch_publications_fund_id_created_at"), table_name="pitch_publications")
    op.drop_table("pitch_publications")
    op.drop_index(op.f("ix_meeting_proposals_application_id"), table_name="meeting_proposals")
    op.drop_table("meeting_proposals")
    op.drop_table("meeting_changes")
    op.drop_index(op.f("ix_agent_actions_run_id"), table_name="agent_actions")
    op.drop_index(
        op.f("ix_agent_actions_created_at"),
        table_name="agent_actions",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_agent_actions_application_id"), table_name="agent_actions")
    op.drop_table("agent_actions")
    op.drop_index(op.f("ix_unread_messages_user_id"), table_name="unread_messages")
    op.drop_index(
        op.f("ix_unread_messages_application_id_user_id_sequence"), table_name="unread_messages"
    )
    op.drop_table("unread_messages")
    op.drop_table("summary_requests")
    op.drop_index(op.f("ix_stage_changes_fund_id_created_at"), table_name="stage_changes")
    op.drop_index(op.f("ix_stage_changes_application_id"), table_name="stage_changes")
    op.drop_table("stage_changes")
    op.drop_index(op.f("ix_pitch_videos_state"), table_name="pitch_videos")
    op.drop_index(op.f("ix_pitch_videos_startup_id"), table_name="pitch_videos")
    op.drop_index(op.f("ix_pitch_videos_application_id"), table_name="pitch_videos")
    op.drop_table("pitch_videos")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_email_policy"),
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_notifications_application_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        op.f("ix_messages_search_text"),
        table_name="messages",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_meetings_series_id"), table_name="meetings")
    op.drop_index(
        op.f("ix_meetings_remind_at"),
        table_name="meetings",
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_meetings_fund_id_start_at_id"), table_name="meetings")
    op.drop_index(op.f("ix_meetings_application_id_start_at_id"), table_name="meetings")
    op.drop_table("meetings")
    op.drop_index(op.f("ix_likes_fund_id_created_at_id"), table_name="likes")
    op.drop_table("likes")
    op.drop_table("improvement_steps")
    op.drop_index(op.f("ix_document_requests_file_id"), table_name="document_requests")
    op.drop_index(op.f("ix_document_requests_application_id"), table_name="document_requests")
    op.drop_table("document_requests")
    op.drop_index(op.f("ix_comments_fund_id_created_at_id"), table_name="comments")
    op.drop_index(op.f("ix_comments_application_id_created_at_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_chat_threads_last_message_at_application_id"), table_name="chat_threads")
    op.drop_table("chat_threads")
    op.drop_index(
        op.f("ix_application_documents_application_id"), table_name="application_documents"
    )
    op.drop_table("application_documents")
    op.drop_index(op.f("ix_agent_runs_voice_file_id"), table_name="agent_runs")
    op.drop_index(
        op.f("ix_agent_runs_user_id"),
        table_name="agent_runs",
        postgresql_where=sa.text("state IN ('planning', 'running')"),
    )
    op.drop_index(op.f("ix_agent_runs_conversation_id_created_at_id"), table_name="agent_runs")
    op.drop_table("agent_runs")
    op.drop_index(op.f("ix_spreadsheet_exports_state"), table_name="spreadsheet_exports")
    op.drop_index(op.f("ix_spreadsheet_exports_file_id"), table_name="spreadsheet_exports")
    op.drop_table("spreadsheet_exports")
    op.drop_index(op.f("ix_news_posts_fund_id_created_at"), table_name="news_posts")
    op.drop_table("news_posts")
    op.drop_table("member_working_hours")
    op.drop_table("import_rows")
    op.drop_index(op.f("ix_form_draft_files_draft_id"), table_name="form_draft_files")
    op.drop_table("form_draft_files")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_index(
        op.f("ix_device_sessions_previous_refresh_token_hash"), table_name="device_sessions"
    )
    op.drop_table("device_sessions")
    op.drop_table("calendar_subscriptions")
    op.drop_index("ix_applications_website", table_name="applications", postgresql_using="hash")
    op.drop_index(
        "ix_applications_unrevealed_stage",
        table_name="applications",
        postgresql_where=sa.text(
            "stage != founder_stage AND startup_id IS NOT NULL AND deleted_at IS NULL"
        ),
    )
    op.drop_index(op.f("ix_applications_startup_id"), table_name="applications")
    op.drop_index(
        op.f("ix_applications_search_text"),
        table_name="applications",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_applications_normalized_name",
        table_name="applications",
        postgresql_using="gin",
        postgresql_ops={"normalized_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_applications_logo_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_lead_manager_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_import_id"), table_name="applications")
    op.drop_index(
        op.f("ix_applications_fund_id_stage_stage_changed_at_id"), table_name="applications"
    )
    op.drop_index(op.f("ix_applications_fund_id_stage_score_total_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_fund_id_stage_created_at_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_fund_id_score_total_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_fund_id_created_at_id"), table_name="applications")
    op.drop_index(
        "ix_applications_board_totals",
        table_name="applications",
        postgresql_include=[
            "ask_amount",
            "ask_reference_eur",
            "score_total",
            "sector",
            "round",
            "country",
            "lead_manager_id",
        ],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_table("applications")
    op.drop_index(
        op.f("ix_agent_conversations_user_id_updated_at_id"), table_name="agent_conversations"
    )
    op.drop_table("agent_conversations")
    op.drop_index(op.f("ix_users_fund_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_startup_founders_email"), table_name="startup_founders")
    op.drop_table("startup_founders")
    op.drop_index(op.f("ix_spreadsheet_imports_state"), table_name="spreadsheet_imports")
    op.drop_index(
        op.f("ix_spreadsheet_imports_fund_id_created_at_id"), table_name="spreadsheet_imports"
    )
    op.drop_table("spreadsheet_imports")
    op.drop_index(op.f("ix_pitch_credits_startup_id"), table_name="pitch_credits")
    op.drop_table("pitch_credits")
    op.drop_table("form_drafts")
    op.drop_index(op.f("ix_api_keys_fund_id"), table_name="api_keys")
    op.drop_table("api_keys")
    op.drop_table("startups")
    op.drop_table("funds")
    op.drop_table("stored_files")
    op.drop_table("outgoing_emails")
    op.drop_table("exchange_rates")
    op.drop_index(op.f("ix_email_codes_email"), table_name="email_codes")
    op.drop_table("email_codes")
