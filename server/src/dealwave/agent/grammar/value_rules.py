"""Values, presence and negation: "fintech or health", "led by Maya", "without a deck"."""

from collections.abc import Callable
from datetime import timedelta

from dealwave.agent.grammar.date_rules import BACKWARD_WORDS
from dealwave.agent.grammar.rewriting import Replacement, Rule, refuse_match
from dealwave.agent.plans.fields import DateField, FlagField, NumberField, TextField
from dealwave.agent.plans.selection import (
    CURRENT_USER,
    Comparison,
    Condition,
    DateCondition,
    EitherCondition,
    FlagCondition,
    NumberCondition,
    Period,
    TextCondition,
)
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.agent.vocabulary.lexicon import build_value_symbol
from dealwave.applications.models import Stage

OPPOSITE_COMPARISONS = {
    Comparison.ABOVE: Comparison.AT_MOST,
    Comparison.AT_LEAST: Comparison.BELOW,
    Comparison.BELOW: Comparison.AT_LEAST,
    Comparison.AT_MOST: Comparison.ABOVE,
}
# "Seed stage" and "beta stage" do not refer to the board's stages.
STAGE_LIKE_FIELDS = (TextField.ROUND, TextField.PRODUCT_STAGE)


def join_values(kind: Kind) -> Callable[[TextCondition, TextCondition], Replacement]:
    def build_list(first: TextCondition, second: TextCondition) -> Replacement:
        if first.field is not second.field:
            return None
        return [build_value_symbol(first.field, *first.values, *second.values, kind=kind)]

    return build_list


def compare_values(first: TextCondition, second: TextCondition) -> Replacement:
    values = join_values(Kind.VALUE)(first, second)
    return values and [(Kind.COMPARE, None), *values]


def drop_field_name(value: TextCondition, field: TextField) -> Replacement:
    is_stage_like = field is TextField.STAGE and value.field in STAGE_LIKE_FIELDS
    return [(Kind.VALUE, value)] if field is value.field or is_stage_like else None


def attribute_pass(member: TextCondition, stage: TextCondition) -> Replacement:
    if stage.values != [Stage.PASSED]:
        return None
    return [(Kind.VALUE, stage), build_value_symbol(TextField.MOVED_BY, *member.values)]


def attribute_decision(member: TextCondition, stage: str) -> Replacement:
    return attribute_pass(member, TextCondition(field=TextField.STAGE, values=[stage]))


def attribute_move(member: TextCondition, field: DateField) -> Replacement:
    if field is not DateField.MOVED:
        return None
    return [build_value_symbol(TextField.MOVED_BY, *member.values), (Kind.DATE_FIELD, field)]


def read_ownership(value: TextCondition | None) -> Replacement:
    """New applications have no lead, so "how many new ones do I have" means the fund's."""
    symbols = [(Kind.VALUE, value)] if value else []
    if value and value.values == [Stage.NEW]:
        return [*symbols]
    return [*symbols, build_value_symbol(TextField.LEAD, CURRENT_USER, kind=Kind.MEMBER)]


def build_flag(field: FlagField | NumberField, is_true: bool = True) -> Replacement:
    flag = FlagField.HAS_DECK if field is NumberField.DECK_SCORE else field
    return [(Kind.CONDITIONS, [FlagCondition(field=flag, is_true=is_true)])]


def build_lead_flag(field: TextField, is_true: bool = True) -> Replacement:
    return build_flag(FlagField.HAS_LEAD, is_true) if field is TextField.LEAD else None


def negate_meetings(relative: str | None, period: Period | None) -> Replacement:
    """The only condition on a deal's meetings is whether one is upcoming."""
    is_upcoming = relative not in BACKWARD_WORDS and period is None
    return build_flag(FlagField.HAS_UPCOMING_MEETING, is_true=False) if is_upcoming else None


def build_inactivity_since(
    period: Period, field: DateField = DateField.LAST_ACTIVITY
) -> Replacement:
    if period.start is None or field is not DateField.LAST_ACTIVITY:
        return None
    earlier_period = Period(end=period.start - timedelta(days=1))
    return [(Kind.CONDITIONS, [DateCondition(field=field, period=earlier_period)])]


def negate_value(value: TextCondition) -> Replacement:
    return [(Kind.CONDITIONS, [value.model_copy(update={"is_negated": True})])]


def negate_conditions(conditions: list[Condition]) -> Replacement:
    match conditions:
        case [NumberCondition(comparison=comparison) as item] if comparison in OPPOSITE_COMPARISONS:
            opposite = item.model_copy(update={"comparison": OPPOSITE_COMPARISONS[comparison]})
            return [(Kind.CONDITIONS, [opposite])]
    return None


def negate_both(first: FlagField | NumberField, second: FlagField | NumberField) -> Replacement:
    """Read "without a deck or a cap table" as having neither."""
    return [(Kind.NOT, None), (Kind.FLAG, first), (Kind.NOT, None), (Kind.FLAG, second)]


def join_alternatives(first: list[Condition], second: list[Condition]) -> Replacement:
    if len(first) > 1 or len(second) > 1:
        return None
    return [(Kind.CONDITIONS, [EitherCondition(any_of=[*first, *second])])]


def build_mention(text: str) -> Replacement:
    return [build_value_symbol(TextField.DESCRIPTION, text)]


def build_name_mention(word: str, name: TextCondition) -> Replacement:
    """In "mentioning battery", the word is text even if a startup is called Battery Labs."""
    return [(Kind.NAME, name)] if word == "about" else build_mention(name.values[0])


def mark_contrast(word: str) -> Replacement:
    return [(Kind.BUT, word)] if word == "but" else None


def end_negation(conditions: list[Condition]) -> Replacement:
    is_negated = isinstance(conditions[0], TextCondition) and conditions[0].is_negated
    return [(Kind.CONDITIONS, conditions)] if is_negated else None


def mark_document_requests(field: NumberField) -> Replacement:
    return [(Kind.DOCUMENT_REQUESTS, None)] if field is NumberField.DOCUMENTS else None


def mark_earlier_application(field: DateField, boundary: str) -> Replacement:
    is_applied_before = (field, boundary) == (DateField.APPLIED, "before")
    return [(Kind.FLAG, FlagField.HAS_APPLIED_BEFORE)] if is_applied_before else None


def mark_open_stages(status: str) -> Replacement:
    open_stages = build_value_symbol(TextField.STAGE, Stage.NEW, Stage.IN_REVIEW, Stage.PIPELINE)
    return [open_stages] if status == "open" else None


def mark_unreviewed(stage: TextCondition) -> Replacement:
    is_review = stage.values == [Stage.IN_REVIEW]
    return [build_value_symbol(TextField.STAGE, Stage.NEW)] if is_review else None


VALUE_RULES = [
    Rule("and AND", lambda word: [(Kind.AND, word)]),
    Rule("and OR", lambda word: [(Kind.OR, word)]),
    Rule("AND", mark_contrast),
    Rule(
        "applications? named UNKNOWN|QUOTE",
        lambda name: [build_value_symbol(TextField.NAME, name, kind=Kind.NAME)],
    ),
    Rule("applications? named NAME", lambda name: [(Kind.NAME, name)]),
    Rule("TOPIC NAME", build_name_mention),
    Rule("topic UNKNOWN|QUOTE", build_mention),
    Rule("QUOTE", build_mention),
    Rule("VALUE? applications? own", read_ownership),
    Rule("NAME and NAME", join_values(Kind.NAME)),
    Rule("MEMBER and MEMBER", join_values(Kind.MEMBER)),
    Rule("MEMBER DECISION", attribute_decision),
    Rule("not value by member", refuse_match),
    Rule("MEMBER has? VALUE", attribute_pass),
    Rule("VALUE by MEMBER", lambda stage, member: attribute_pass(member, stage)),
    Rule("MEMBER has? DATE_FIELD", attribute_move),
    Rule("DATE_FIELD by MEMBER", lambda field, member: attribute_move(member, field)),
    Rule("VALUE|MEMBER TEXT_FIELD", drop_field_name),
    Rule("TEXT_FIELD MEMBER", lambda field, value: drop_field_name(value, field)),
    Rule("VALUE and|or VALUE", join_values(Kind.VALUE)),
    Rule("VALUE compare to? VALUE", compare_values),
]
FLAG_RULES = [
    # "Drop the ones without revenue" keeps those that have revenue.
    Rule("not REFERENCE", lambda word: [(Kind.REFERENCE, word), (Kind.NOT, None)]),
    Rule("not not", lambda: [(Kind.HAS, None)]),
    Rule("DATE_FIELD BOUNDARY", mark_earlier_application),
    Rule("TEXT_FIELD VALUE", lambda field, value: drop_field_name(value, field)),
    Rule("not has? DATE_FIELD PERIOD", lambda field, period: build_inactivity_since(period, field)),
    Rule("not has? FLAG|FIELD and|or FLAG|FIELD", negate_both),
    Rule("not has? FLAG|FIELD", lambda field: build_flag(field, is_true=False)),
    Rule("not has? TEXT_FIELD text_field?", lambda field: build_lead_flag(field, is_true=False)),
    Rule("not has? RELATIVE? meetings PERIOD?", negate_meetings),
    Rule(
        "not has? document_status? document_requests",
        lambda: build_flag(FlagField.HAS_OPEN_REQUEST, is_true=False),
    ),
    Rule("not has? VALUE|NAME|MEMBER", negate_value),
    Rule("not has? CONDITIONS", negate_conditions),
    Rule("CONDITIONS but", end_negation),
    Rule("but name", refuse_match),
    Rule(
        "has FLAG|FIELD and FIELD", lambda first, second: [(Kind.FLAG, first), (Kind.FLAG, second)]
    ),
    Rule("has FIELD", build_flag),
    Rule("has TEXT_FIELD text_field?", build_lead_flag),
    Rule("FLAG", build_flag),
    Rule("CONDITIONS or has? CONDITIONS", join_alternatives),
]
# In a change or among attendees, "or" leaves open who is meant.
ALTERNATIVE_NAME_RULES = [
    Rule("NAME and? or NAME", join_values(Kind.NAME)),
    Rule("MEMBER and? or MEMBER", join_values(Kind.MEMBER)),
]
# After "all", "but" can mean "except" as well as "and".
EXCEPTION_RULES = [Rule("but value|member", refuse_match)]
# Among meetings a member is an attendee, except in "Maya's deals".
EVENT_MEMBER_RULES = [
    Rule("not has? member", refuse_match),
    Rule("MEMBER applications", lambda member: [(Kind.VALUE, member)]),
]
# Beside a status such as "outstanding", "documents" means document requests.
DOCUMENT_RULES = [Rule("FIELD", mark_document_requests)]
# Unless the clause is about documents or chats, "open" describes applications.
OPEN_STAGE_RULES = [Rule("DOCUMENT_STATUS", mark_open_stages)]
# Unless the clause is about a move, "to review" means not yet reviewed.
UNREVIEWED_RULES = [Rule("own? to VALUE", mark_unreviewed)]
