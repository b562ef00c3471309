"""Calls that read applications: search, aggregate, describe and explain."""

from dealwave.agent.grammar.order_rules import GROUP_FIELDS
from dealwave.agent.grammar.rewriting import Rule, rewrite_tokens
from dealwave.agent.grammar.tokens import IncompleteRequestError, refuse_tokens
from dealwave.agent.parsing.clause import Clause
from dealwave.agent.parsing.selections import MISSING_REFERENCE_REPLY, take_selection
from dealwave.agent.plans.calls import (
    AggregateCall,
    DescribeCall,
    ExplainScoreCall,
    Measure,
    SearchCall,
    Statistic,
    ToolCall,
)
from dealwave.agent.plans.fields import (
    CATEGORY_FIELDS,
    SCORE_FIELDS,
    ColumnField,
    DateField,
    NumberField,
    TextField,
)
from dealwave.agent.plans.selection import NumberCondition, Selection, list_text_values
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.scoring.criterion import Category

COLUMN_KINDS = (Kind.FIELD, Kind.TEXT_FIELD, Kind.DATE_FIELD, Kind.GROUP)
AGGREGATE_KINDS = (Kind.COUNT, Kind.STATISTIC, Kind.MEASURE)
AVERAGE_SCORE = Measure(statistic=Statistic.AVERAGE, field=NumberField.SCORE)
MISSING_COMPARISON_REPLY = "Tell me which startups to compare, each by its name."
IMPLIED_ORDER_RULES = [Rule("IMPLIED_ORDER", lambda order: [(Kind.ORDER, order)])]


def is_specific(selection: Selection) -> bool:
    """Whether `selection` picks out particular startups instead of filtering them all."""
    fields = (TextField.NAME, TextField.ID)
    return any(list_text_values(selection.conditions, field) for field in fields)


def has_number_condition(selection: Selection) -> bool:
    return any(isinstance(item, NumberCondition) for item in selection.conditions)


def find_compared_field(selection: Selection) -> TextField | None:
    """In "compare fintech and health", the things compared are values of one field."""
    for field in GROUP_FIELDS:
        if len(list_text_values(selection.conditions, field)) > 1 and selection.limit is None:
            return field
    return None


def take_measures(clause: Clause) -> list[Measure]:
    measures: list[Measure] = clause.take_values(Kind.MEASURE)
    statistic = clause.take_value(Kind.STATISTIC)
    if clause.take_values(Kind.COUNT) and not measures and statistic in (None, Statistic.TOTAL):
        return []
    fields = clause.take_values(Kind.FIELD)
    if not measures and not fields and statistic in (Statistic.AVERAGE, Statistic.MEDIAN):
        fields = [NumberField.SCORE]
    statistic = statistic or (measures[-1].statistic if measures else Statistic.AVERAGE)
    measures += [Measure(statistic=statistic, field=field) for field in fields]
    return list(dict.fromkeys(measures))


def build_aggregate(clause: Clause) -> ToolCall:
    # Every application has applied, so without a date the word is no condition.
    if not clause.has_kind(Kind.PERIOD):
        clause.discard_value(Kind.DATE_FIELD, DateField.APPLIED)
    is_repeat = not clause.has_kind(*AGGREGATE_KINDS)
    previous = clause.get_previous_call(AggregateCall) if is_repeat else AggregateCall()
    measures = take_measures(clause) or previous.measures
    ranking_tokens = clause.find_tokens(Kind.TOP, Kind.DIRECTION, Kind.ORDER)
    if not measures:
        # "The best deal per sector" ranks within each group, which no tool does.
        for group in clause.find_tokens(Kind.GROUP):
            refuse_tokens([token for token in ranking_tokens if token.end <= group.start])
    group_by = clause.take_value(Kind.GROUP) or previous.group_by
    if group_by is None:
        selection = take_selection(clause, AggregateCall)
        if selection.limit is None:
            # Without a limit, "the average of the best" would be that of all.
            refuse_tokens(ranking_tokens)
        compared_field = find_compared_field(selection)
        if compared_field and clause.take_tokens(Kind.COMPARE):
            group_by = compared_field
        return AggregateCall(selection=selection, measures=measures, group_by=group_by)

    # With groups, the ranking words are about the groups and not about the applications.
    clause.take_values(Kind.TOP)
    order = clause.take_value(Kind.ORDER, Kind.DIRECTION, Kind.MOST)
    ranked_field = clause.take_value(Kind.SORT_FIELD) or (order and order.field)
    if not measures and isinstance(ranked_field, NumberField):
        measures = [Measure(statistic=Statistic.AVERAGE, field=ranked_field)]
    return AggregateCall(
        measures=measures,
        group_by=group_by,
        is_descending=order.is_descending if order else True,
        group_limit=clause.take_value(Kind.LIMIT),
        selection=take_selection(clause, AggregateCall),
    )


def build_explanation(clause: Clause) -> ToolCall:
    clause.take_values(Kind.EXPLAIN, Kind.NUMBER, Kind.QUALITY)
    field_tokens = clause.take_tokens(Kind.FIELD)
    refuse_tokens([token for token in field_tokens if token.value not in SCORE_FIELDS])
    selection = take_selection(clause, ExplainScoreCall)
    if not is_specific(selection) and selection.order is None and clause.previous is None:
        raise IncompleteRequestError(MISSING_REFERENCE_REPLY)

    fields = [token.value for token in field_tokens]
    if is_specific(selection):
        # In "why is Acme's team score low", the score is the question and not a filter.
        premises = [
            item
            for item in selection.conditions
            if isinstance(item, NumberCondition) and item.field in SCORE_FIELDS
        ]
        fields += [premise.field for premise in premises]
        conditions = [item for item in selection.conditions if item not in premises]
        selection = selection.model_copy(update={"conditions": conditions})
    categories = {field.removesuffix("_score") for field in fields if field in CATEGORY_FIELDS}
    category = Category(categories.pop()) if len(categories) == 1 else None
    return ExplainScoreCall(selection=selection, category=category)


def build_comparison(selection: Selection) -> ToolCall:
    if group_by := find_compared_field(selection):
        return AggregateCall(selection=selection, group_by=group_by, measures=[AVERAGE_SCORE])
    if selection == Selection():
        raise IncompleteRequestError(MISSING_REFERENCE_REPLY)
    return DescribeCall(selection=selection)


def list_implied_columns(clause: Clause, selection: Selection) -> list[ColumnField]:
    """Return the column that a question word asks for when no field is named."""
    refuse_tokens(clause.find_words("how much"))
    has_stage = bool(list_text_values(selection.conditions, TextField.STAGE))
    if clause.find_words("how long"):
        return [NumberField.DAYS_IN_STAGE]
    if clause.find_words("when", "when's"):
        return [DateField.MOVED if has_stage else DateField.APPLIED]
    asks_who_decided = clause.has_kind(Kind.WHO) and has_stage and is_specific(selection)
    return [TextField.MOVED_BY] if asks_who_decided else []


def build_search(clause: Clause) -> ToolCall:
    clause.tokens = rewrite_tokens(clause.tokens, IMPLIED_ORDER_RULES)
    needs_several_startups = clause.has_kind(Kind.COMPARE)
    is_comparison = bool(clause.take_tokens(Kind.COMPARE, Kind.FINDINGS))
    has_only_names = clause.has_kind(Kind.NAME, Kind.POSITION) and not clause.has_kind(
        Kind.VALUE, Kind.MEMBER, Kind.CONDITIONS, Kind.ORDER, Kind.SORT_FIELD, Kind.SORT
    )
    wants_profile = has_only_names or clause.has_kind(Kind.OVERVIEW)
    selection = take_selection(clause, SearchCall)
    if needs_several_startups and len(list_text_values(selection.conditions, TextField.NAME)) == 1:
        raise IncompleteRequestError(MISSING_COMPARISON_REPLY)
    columns = clause.take_values(*COLUMN_KINDS)
    if not columns and not (selection.order or has_number_condition(selection)):
        columns = list_implied_columns(clause, selection)
    if not columns and (clause.is_switch or not (wants_profile or is_comparison)):
        columns = clause.get_previous_call(SearchCall).columns
    if is_comparison and not columns:
        return build_comparison(selection)
    if wants_profile and is_specific(selection) and not columns:
        return DescribeCall(selection=selection)
    return SearchCall(selection=selection, columns=list(dict.fromkeys(columns)))


def is_aggregation(clause: Clause) -> bool:
    if clause.has_kind(*AGGREGATE_KINDS):
        return True
    # "Which sector is Acme in?" asks for a column, not for groups.
    is_about_startup = clause.has_kind(Kind.NAME, Kind.POSITION) or (
        clause.previous is not None and is_specific(clause.previous.call.selection)
    )
    return clause.has_kind(Kind.GROUP) and not is_about_startup
