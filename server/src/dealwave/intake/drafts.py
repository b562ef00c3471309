"""Drafts keep what an applicant typed and attached while errors are corrected."""

from collections.abc import Collection

from sqlalchemy import select
from starlette.datastructures import FormData, UploadFile

from dealwave.accounts.models import Fund
from dealwave.auth.tokens import hash_token
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.core.storage import MEGABYTE
from dealwave.intake.answers import read_answers
from dealwave.intake.models import DraftFile, FormDraft
from dealwave.media.models import FilePurpose
from dealwave.media.service import SIZE_LIMIT_MB, store_file, verify_image
from dealwave.scoring.facts import DocumentKind

LOGO_FIELD = "logo"
FILE_FIELDS = (LOGO_FIELD, *(kind.value for kind in DocumentKind))
MAX_FILE_COUNT = 12
MAX_FILE_NAME_LENGTH = 255


async def find_draft(session: DatabaseSession, *, fund: Fund, token: str) -> FormDraft | None:
    statement = select(FormDraft).filter_by(fund_id=fund.id, token_hash=hash_token(token))
    return (await session.scalars(statement.with_for_update())).one_or_none()


def remove_files(draft: FormDraft, file_ids: Collection[object]) -> None:
    """The files are unclaimed, so the storage cleanup deletes their content."""
    draft.files = [item for item in draft.files if str(item.file.id) not in file_ids]


async def add_file(
    session: DatabaseSession, draft: FormDraft, field: str, upload: UploadFile
) -> None:
    """Attach `upload`, replacing the earlier file of any input that takes only one."""
    purpose = FilePurpose.IMAGE if field == LOGO_FIELD else FilePurpose.DOCUMENT
    if not upload.size:
        raise FieldError({field: f"{upload.filename} is empty."})
    if upload.size > SIZE_LIMIT_MB[purpose] * MEGABYTE:
        raise FieldError({field: f"Choose a file of {SIZE_LIMIT_MB[purpose]} MB or less."})
    kept_files = [
        item for item in draft.files if item.field != field or field == DocumentKind.OTHER
    ]
    if len(kept_files) >= MAX_FILE_COUNT:
        raise FieldError({field: f"Attach at most {MAX_FILE_COUNT} files."})
    stored_file = await store_file(
        session,
        content=upload.file,
        purpose=purpose,
        name=str(upload.filename)[-MAX_FILE_NAME_LENGTH:],
        content_type=upload.content_type or "application/octet-stream",
    )
    if purpose is FilePurpose.IMAGE:
        await verify_image(session, stored_file, field=field)
    draft.files = [*kept_files, DraftFile(field=field, file=stored_file)]


async def save_draft(
    session: DatabaseSession, draft: FormDraft, form_data: FormData
) -> dict[str, str]:
    """Store the posted answers and files; return the messages for files that were refused."""
    draft.answers = read_answers(form_data).model_dump(by_alias=True)
    draft.is_email_verified = False
    session.add(draft)
    remove_files(draft, form_data.getlist("removeFile"))
    messages: dict[str, str] = {}
    for field, value in form_data.multi_items():
        if field in FILE_FIELDS and isinstance(value, UploadFile) and value.filename:
            try:
                await add_file(session, draft, field, value)
            except FieldError as error:
                messages |= error.fields
    return messages
