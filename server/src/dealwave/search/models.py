from sqlalchemy import Index, Text, func

from dealwave.applications.models import Application

NORMALIZED_NAME = func.normalize_search_text(Application.name, type_=Text)

Index(
    "ix_applications_normalized_name",
    NORMALIZED_NAME.label("normalized_name"),
    postgresql_using="gin",
    postgresql_ops={"normalized_name": "gin_trgm_ops"},
)
