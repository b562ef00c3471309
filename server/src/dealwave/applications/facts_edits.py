"""Filling the app's facts form and saving its changes, for the fund and for founders."""

from decimal import Decimal

from dealwave.accounts.models import User
from dealwave.applications.editing import replace_logo, set_facts
from dealwave.applications.facts_form import FactsForm, parse_facts_form
from dealwave.applications.models import Application
from dealwave.core.database import DatabaseSession
from dealwave.core.schemas import Schema
from dealwave.core.settings import Settings
from dealwave.media.logo_edits import LogoEdit, claim_logo
from dealwave.media.urls import build_image_url
from dealwave.scoring.facts import ApplicationFacts

DIGIT_GROUP_LENGTH = 3


class EditableFacts(Schema):
    facts: FactsForm
    logo_url: str | None


class FactsEdit(LogoEdit):
    """A field omitted from `facts` keeps its value, so edits of different fields both apply."""

    facts: FactsForm


def format_number(number: Decimal | float) -> str:
    text = f"{Decimal(str(number)).normalize():,f}"
    # "12.345" would be parsed back as the grouped integer 12345.
    return f"{text}0" if len(text.partition(".")[2]) == DIGIT_GROUP_LENGTH else text


def convert_to_form_value(value: object) -> object:
    match value:
        case None:
            return ""
        case bool():
            return value
        case Decimal() | float() | int():
            return format_number(value)
        case list():
            return [convert_to_form_value(item) for item in value]
        case dict():
            return {key: convert_to_form_value(item) for key, item in value.items()}
        case _:
            return value


def build_facts_form(application: Application) -> FactsForm:
    facts = ApplicationFacts.model_validate(application)
    return FactsForm.model_validate(convert_to_form_value(facts.model_dump()))


def build_editable_facts(settings: Settings, application: Application) -> EditableFacts:
    return EditableFacts(
        facts=build_facts_form(application), logo_url=build_image_url(settings, application.logo_id)
    )


def parse_changed_facts(application: Application, changes: FactsForm) -> ApplicationFacts:
    """Return the facts of `application` with the fields that `changes` sets."""
    changed_values = {field: getattr(changes, field) for field in changes.model_fields_set}
    return parse_facts_form(build_facts_form(application).model_copy(update=changed_values))


async def apply_facts_edit(
    session: DatabaseSession, application: Application, *, user: User, edit: FactsEdit
) -> None:
    """The caller checks the user's right to edit, and finishes with `rescore_application`."""
    set_facts(application, parse_changed_facts(application, edit.facts))
    if edit.changes_logo:
        logo_id = await claim_logo(
            session, user=user, edit=edit, current_logo_id=application.logo_id
        )
        await replace_logo(session, application, logo_id=logo_id)
