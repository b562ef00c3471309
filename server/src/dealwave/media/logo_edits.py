"""The logo part of a form: keep, replace or remove."""

from uuid import UUID

from dealwave.accounts.models import User
from dealwave.core.database import DatabaseSession
from dealwave.core.schemas import Schema
from dealwave.media.models import FilePurpose
from dealwave.media.service import claim_upload


class LogoEdit(Schema):
    """An omitted `logoUploadId` keeps the logo, and null removes it."""

    logo_upload_id: UUID | None = None

    @property
    def changes_logo(self) -> bool:
        return "logo_upload_id" in self.model_fields_set


async def claim_logo(
    session: DatabaseSession, *, user: User, edit: LogoEdit, current_logo_id: UUID | None = None
) -> UUID | None:
    """Return the id of the uploaded logo. An invalid image raises a `FieldError` for `logo`."""
    # A repeated request names the logo that it has already set.
    if edit.logo_upload_id is None or edit.logo_upload_id == current_logo_id:
        return edit.logo_upload_id
    logo = await claim_upload(
        session, user=user, upload_id=edit.logo_upload_id, purpose=FilePurpose.IMAGE, field="logo"
    )
    return logo.id
