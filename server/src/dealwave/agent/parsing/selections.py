"""The applications that a clause refers to, including those of the answer that it follows."""

from dealwave.agent.grammar.tokens import IncompleteRequestError, NotUnderstoodError, refuse_tokens
from dealwave.agent.parsing.clause import Clause
from dealwave.agent.plans.calls import (
    AggregateCall,
    DescribeCall,
    ExplainScoreCall,
    SearchCall,
    WriteCall,
)
from dealwave.agent.plans.conversation import CallRecord
from dealwave.agent.plans.fields import DateField, NumberField, TextField
from dealwave.agent.plans.regions import expand_regions
from dealwave.agent.plans.selection import (
    Condition,
    DateCondition,
    Order,
    Selection,
    TextCondition,
    list_condition_fields,
    list_text_values,
)
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.applications.models import Stage

CLOSED_STAGES = [Stage.PORTFOLIO, Stage.PASSED]
DEFAULT_TOP_COUNT = 10
MISSING_REFERENCE_REPLY = "I am not sure which startup you mean. Ask again with its name."


def take_text_conditions(clause: Clause) -> list[Condition]:
    conditions: list[Condition] = []
    for token in clause.take_tokens(Kind.VALUE, Kind.MEMBER):
        field = token.value.field
        earlier_values = set(expand_regions(list_text_values(conditions, field)))
        is_contradiction = earlier_values and earlier_values.isdisjoint(
            expand_regions(token.value.values)
        )
        if is_contradiction and field is not TextField.DESCRIPTION:
            raise NotUnderstoodError(token)
        if token.value not in conditions:
            conditions.append(token.value)
    # In "profitable startups", the word is a condition even if a startup's name begins with it.
    if any(noun.value.endswith("s") for noun in clause.find_tokens(Kind.APPLICATIONS)):
        refuse_tokens(clause.find_tokens(Kind.NAME))
    if names := [name for item in clause.take_values(Kind.NAME) for name in item.values]:
        conditions.append(TextCondition(field=TextField.NAME, values=names))
    return conditions


def take_conditions(clause: Clause) -> list[Condition]:
    conditions = take_text_conditions(clause)
    conditions += [item for items in clause.take_values(Kind.CONDITIONS) for item in items]
    stages = list_text_values(conditions, TextField.STAGE)
    if period := clause.take_value(Kind.PERIOD):
        # "Passed last week" dates the decision; "new last week" dates the application.
        is_decision = bool(stages) and set(stages) <= set(CLOSED_STAGES)
        is_in_stage_since = bool(stages) and Stage.NEW not in stages and period.end is None
        default_field = DateField.MOVED if is_decision or is_in_stage_since else DateField.APPLIED
        field = clause.take_value(Kind.DATE_FIELD) or default_field
        conditions.append(DateCondition(field=field, period=period))

    fields = {field for item in conditions for field in list_condition_fields(item)}
    is_unscoped = clause.previous is None and fields.isdisjoint([TextField.STAGE, TextField.NAME])
    if NumberField.INACTIVE_DAYS in fields and is_unscoped:
        conditions.append(
            TextCondition(field=TextField.STAGE, values=CLOSED_STAGES, is_negated=True)
        )
    return conditions


def take_order(clause: Clause) -> Order | None:
    if field := clause.take_value(Kind.SORT_FIELD):
        direction = clause.take_value(Kind.DIRECTION, Kind.MOST)
        is_descending = direction.is_descending if direction else not isinstance(field, TextField)
        return Order(field=field, is_descending=is_descending)
    order: Order | None = clause.take_value(Kind.ORDER, Kind.DIRECTION)
    return order


def select_shown_rows(record: CallRecord | None, position: int | None = None) -> Selection:
    application_ids = record.application_ids if record else []
    if position is not None:
        application_ids = application_ids[position:][:1]
    if record is None or not application_ids:
        raise IncompleteRequestError(MISSING_REFERENCE_REPLY)
    condition = TextCondition(field=TextField.ID, values=list(map(str, application_ids)))
    return Selection(conditions=[condition], order=record.call.selection.order)


def take_base_selection(clause: Clause, call_type: type) -> Selection:
    """Return the selection that a follow-up starts from."""
    record = clause.previous
    if (position := clause.take_value(Kind.POSITION)) is not None:
        return select_shown_rows(record, position)
    if record is None:
        return Selection()
    call = record.call
    if clause.is_switch or list_text_values(call.selection.conditions, TextField.NAME):
        return call.selection
    if isinstance(call, SearchCall | AggregateCall | DescribeCall | ExplainScoreCall):
        # "Only the fintech ones" after a top 5 means those of the five.
        is_cut = call.selection.limit is not None and bool(record.application_ids)
        return select_shown_rows(record) if is_cut else call.selection
    if isinstance(call, call_type) or (isinstance(call, WriteCall) and not record.application_ids):
        return call.selection
    return select_shown_rows(record)


def merge_conditions(
    earlier: list[Condition], later: list[Condition], *, is_switch: bool
) -> list[Condition]:
    later_fields = {field for item in later for field in list_condition_fields(item)}
    if is_switch:
        earlier = [
            item
            for item in earlier
            if later_fields.isdisjoint([TextField.NAME, *list_condition_fields(item)])
        ]
    conditions = [*earlier, *later]
    if list_text_values(earlier, TextField.NAME) and list_text_values(later, TextField.NAME):
        # "Compare it with Ledgerly" adds a startup.
        names = list_text_values(conditions, TextField.NAME)
        others = [item for item in conditions if not list_text_values([item], TextField.NAME)]
        return [*others, TextCondition(field=TextField.NAME, values=names)]
    return conditions


def take_selection(clause: Clause, call_type: type) -> Selection:
    base = take_base_selection(clause, call_type)
    conditions, order = take_conditions(clause), take_order(clause)
    limit = clause.take_value(Kind.LIMIT)
    # In "lowest first", "first" only gives the direction.
    if order is None and limit is None:
        refuse_tokens(clause.find_words("first"))
    top_words = clause.take_values(Kind.TOP)
    if limit or set(top_words) - {"first"}:
        order = order or base.order or Order(field=NumberField.SCORE)
        limit = limit or DEFAULT_TOP_COUNT

    return Selection(
        conditions=merge_conditions(base.conditions, conditions, is_switch=clause.is_switch),
        order=order or base.order,
        limit=limit or base.limit,
    )
