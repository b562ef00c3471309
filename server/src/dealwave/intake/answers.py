"""The text answers of the public form: reading them from a POST and validating them."""

from collections.abc import Mapping
from dataclasses import dataclass

from pydantic import ValidationError

from dealwave.accounts.service import validate_founder_email
from dealwave.applications.facts_form import FactsForm, TypedText, parse_facts_form
from dealwave.core.database import DatabaseSession
from dealwave.core.error_handlers import get_field_messages
from dealwave.core.errors import FieldError
from dealwave.core.schemas import Email, Name, Schema
from dealwave.scoring.facts import ApplicationFacts

ROW_COUNT_BY_GROUP = {"team": 6, "metrics": 3}


class FormAnswers(FactsForm):
    contact_name: TypedText = ""
    contact_email: TypedText = ""
    ai_consent: bool = False


class Contact(Schema):
    contact_name: Name
    contact_email: Email


@dataclass(frozen=True)
class ValidAnswers:
    facts: ApplicationFacts
    name: str
    email: str
    ai_consent: bool


def read_rows(values: Mapping[str, str], group: str) -> list[dict[str, str]]:
    """Collect inputs named like `team.0.name` into rows, without the blank ones."""
    prefixes = [f"{group}.{index}." for index in range(ROW_COUNT_BY_GROUP[group])]
    rows = [
        {name.removeprefix(prefix): values[name] for name in values if name.startswith(prefix)}
        for prefix in prefixes
    ]
    return [row for row in rows if any(value.strip() for value in row.values())]


def read_answers(form_data: Mapping[str, object]) -> FormAnswers:
    # Browsers send line breaks as CRLF, and text pasted from a PDF can contain NUL.
    values = {
        name: value.replace("\r\n", "\n").replace("\0", "")
        for name, value in form_data.items()
        if isinstance(value, str)
    }
    rows_by_group = {group: read_rows(values, group) for group in ROW_COUNT_BY_GROUP}
    try:
        return FormAnswers.model_validate(values | rows_by_group)
    except ValidationError as error:
        raise FieldError(get_field_messages(error.errors())) from error


async def validate_answers(session: DatabaseSession, answers: FormAnswers) -> ValidAnswers:
    """Raise one `FieldError` that names every invalid input."""
    messages = {} if answers.description else {"description": "Tell the fund what you do."}
    try:
        facts = parse_facts_form(answers)
    except FieldError as error:
        messages |= error.fields
    try:
        contact = Contact.model_validate(answers.model_dump(by_alias=True, exclude_defaults=True))
        await validate_founder_email(session, email=contact.contact_email, field="contactEmail")
    except ValidationError as error:
        messages |= get_field_messages(error.errors())
    except FieldError as error:
        messages |= error.fields
    if messages:
        raise FieldError(messages)
    return ValidAnswers(facts, contact.contact_name, contact.contact_email, answers.ai_consent)
