from sqlalchemy import Index

from dealwave.applications.models import Application

# Covers every filter, so that totals and filter options never read the wide table rows.
Index(
    "ix_applications_board_totals",
    Application.fund_id,
    Application.stage,
    Application.currency,
    postgresql_include=[
        "ask_amount",
        "ask_reference_eur",
        "score_total",
        "sector",
        "round",
        "country",
        "lead_manager_id",
    ],
    postgresql_where=Application.deleted_at.is_(None),
)
