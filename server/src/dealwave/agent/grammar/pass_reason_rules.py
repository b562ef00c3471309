"""Pass reasons, most of whose words also name a score: "passed because of traction"."""

from dealwave.agent.grammar.rewriting import Replacement, Rule
from dealwave.agent.plans.fields import FlagField, NumberField, TextField
from dealwave.agent.plans.selection import TextCondition
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.agent.vocabulary.lexicon import build_value_symbol
from dealwave.applications.models import PassReason, Stage

REASON_BY_MEANING: dict[str, PassReason] = {
    NumberField.TEAM_SCORE: PassReason.TEAM,
    NumberField.TRACTION_SCORE: PassReason.TRACTION,
    FlagField.FITS_THESIS: PassReason.THESIS,
    "market": PassReason.MARKET,
    "terms": PassReason.TERMS,
}


def build_reason(meaning: str) -> Replacement:
    reason = REASON_BY_MEANING.get(meaning.lower())
    return [build_value_symbol(TextField.PASS_REASON, reason)] if reason else None


def keep_reason(value: TextCondition) -> Replacement:
    return [(Kind.VALUE, value)] if value.field is TextField.PASS_REASON else None


def build_named_reason(field: TextField, meaning: str) -> Replacement:
    return build_reason(meaning) if field is TextField.PASS_REASON else None


def build_implied_reason(stage: TextCondition, field: NumberField) -> Replacement:
    reason = build_reason(field) if stage.values == [Stage.PASSED] else None
    return reason and [(Kind.VALUE, stage), *reason]


PASS_REASON_RULES = [
    Rule("cause not? FIELD|FLAG|UNKNOWN", build_reason),
    Rule("cause VALUE", keep_reason),
    Rule("TEXT_FIELD FIELD|FLAG|UNKNOWN", build_named_reason),
    Rule("VALUE FIELD", build_implied_reason),
]
