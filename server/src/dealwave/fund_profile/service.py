"""Editing a fund's name, logo and thesis."""

from pydantic import ValidationError

from dealwave.accounts.events import FundUpdatedEvent
from dealwave.accounts.models import Fund, User
from dealwave.accounts.permissions import require_director_or_admin
from dealwave.applications.events import ApplicationsInvalidatedEvent
from dealwave.applications.facts_form import parse_money
from dealwave.core.database import DatabaseSession
from dealwave.core.error_handlers import get_field_messages
from dealwave.core.errors import FieldError
from dealwave.core.events import publish_event
from dealwave.core.money import REFERENCE_RATES
from dealwave.fund_profile.schemas import FundProfileUpdate
from dealwave.funds.schemas import Thesis
from dealwave.funds.service import set_thesis
from dealwave.media.logo_edits import claim_logo
from dealwave.media.service import delete_files


def parse_thesis(update: FundProfileUpdate) -> Thesis:
    if (update.min_cheque or update.max_cheque) and update.currency not in REFERENCE_RATES:
        message = f"Asks cannot be compared in {update.currency}. Choose another currency."
        raise FieldError({"currency": message})
    values = update.model_dump(by_alias=True)
    for field in ("minCheque", "maxCheque"):
        try:
            values[field] = parse_money(values[field], update.currency) if values[field] else None
        except ValueError as error:
            raise FieldError({field: str(error)}) from error
    try:
        thesis = Thesis.model_validate(values)
    except ValidationError as error:
        raise FieldError(get_field_messages(error.errors())) from error
    if thesis.max_cheque is not None and thesis.max_cheque < (thesis.min_cheque or 0):
        raise FieldError({"maxCheque": "The largest cheque cannot be below the smallest."})
    return thesis


async def update_fund_profile(
    session: DatabaseSession, *, user: User, update: FundProfileUpdate
) -> None:
    fund = await session.get_one(
        Fund, require_director_or_admin(user), with_for_update={"key_share": True}
    )
    fund.name = update.name
    fund.currency = update.currency
    set_thesis(fund, parse_thesis(update))
    previous_logo_id = fund.logo_id
    if update.changes_logo:
        fund.logo_id = await claim_logo(
            session, user=user, edit=update, current_logo_id=fund.logo_id
        )
    if previous_logo_id is not None and previous_logo_id != fund.logo_id:
        await delete_files(session, file_ids=[previous_logo_id])
    # Thesis fit is computed when a card is read, so every cached card is now stale.
    for event in (FundUpdatedEvent(), ApplicationsInvalidatedEvent()):
        publish_event(session, event, audience="fund", audience_id=fund.id)
