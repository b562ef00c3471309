from sqlalchemy import Index

from dealwave.applications.models import Application

# For the duplicate check. A hash index, because a long URL can exceed a B-tree's entry size.
Index("ix_applications_website", Application.website, postgresql_using="hash")
