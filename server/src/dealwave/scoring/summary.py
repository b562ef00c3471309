"""The rule-based summary, composed only from the application's own facts."""

from dealwave.core.money import format_amount
from dealwave.scoring.criterion import format_count
from dealwave.scoring.facts import ApplicationFacts

MAX_DESCRIPTION_LENGTH = 320
SENTENCE_ENDINGS = (".", "!", "?", "…", "。")


def describe_company(facts: ApplicationFacts) -> str:
    if facts.description is None:
        return f"No description of {facts.name} yet."
    text = " ".join(facts.description.split())
    if len(text) > MAX_DESCRIPTION_LENGTH:
        return text[:MAX_DESCRIPTION_LENGTH].rsplit(" ", 1)[0] + "…"
    return text if text.endswith(SENTENCE_ENDINGS) else f"{text}."


def compose_summary(facts: ApplicationFacts) -> str:
    description = describe_company(facts)
    if not facts.monthly_revenue:
        return description
    traction = f"Earns {format_amount(facts.monthly_revenue, facts.currency)} a month"
    if facts.customer_count:
        traction += f" from {format_count(facts.customer_count, 'customer')}"
    return f"{description} {traction}."
