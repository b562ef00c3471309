"""Splitting a prompt into one clause per request."""

from collections.abc import Collection, Sequence

from dealwave.agent.grammar.tokens import Token
from dealwave.agent.vocabulary.kinds import Kind

WRITE_VERBS = {Kind.MOVE, Kind.DECISION, Kind.ASSIGN, Kind.UNASSIGN, Kind.REQUEST}
SUBJECTS = {
    Kind.APPLICATIONS,
    Kind.MEETINGS,
    Kind.RECORDINGS,
    Kind.CHATS,
    Kind.DOCUMENT_REQUESTS,
    Kind.ANALYTICS,
    Kind.BRIEFING,
}
AUXILIARIES = ("do", "does", "did", "is", "are", "was", "were", "do i need to")
QUESTION_WORDS = {Kind.OPENER, Kind.WHICH, Kind.WHO}
CLAUSE_OPENERS = {
    *WRITE_VERBS,
    *QUESTION_WORDS,
    Kind.COUNT,
    Kind.OVERVIEW,
    Kind.EXPLAIN,
    Kind.SWITCH,
}
CONTENT_KINDS = {*SUBJECTS, Kind.NAME, Kind.VALUE, Kind.FIELD, Kind.REFERENCE, Kind.POSITION}


def has_kind(tokens: Sequence[Token], kinds: Collection[Kind]) -> bool:
    return any(token.kind in kinds for token in tokens)


def find_first_word(tokens: Sequence[Token]) -> Token | None:
    return next((token for token in tokens if token.kind not in (Kind.FILLER, Kind.AND)), None)


def find_command_verb(tokens: Sequence[Token]) -> Token | None:
    """Return the verb that opens a command; "did you move it" is a question."""
    first_word = find_first_word(tokens)
    if first_word is None or first_word.kind not in WRITE_VERBS:
        return None
    leading_tokens = tokens[: tokens.index(first_word)]
    return None if any(token.value in AUXILIARIES for token in leading_tokens) else first_word


def starts_with_kind(tokens: Sequence[Token], kinds: Collection[Kind]) -> bool:
    first_word = find_first_word(tokens)
    return first_word is not None and first_word.kind in kinds


def split_segments(tokens: Sequence[Token]) -> list[list[Token]]:
    """Split before each "and", comma and full stop."""
    segments: list[list[Token]] = [[]]
    for token in tokens:
        if token.kind is Kind.AND:
            segments.append([])
        segments[-1].append(token)
    return segments


def is_new_request(clause: Sequence[Token], segment: Sequence[Token]) -> bool:
    first_word = find_first_word(segment)
    if first_word is None or not has_kind(clause, CONTENT_KINDS):
        return False
    if first_word.kind in CLAUSE_OPENERS or first_word.value == "compare":
        return True
    is_condition = first_word.kind in (Kind.NOT, Kind.HAS, Kind.NARROW)
    return has_kind(clause, SUBJECTS) and has_kind(segment, SUBJECTS) and not is_condition


def find_shared_verb(clause: Sequence[Token], segment: Sequence[Token]) -> Token | None:
    """In "move A to pipeline and B to passed", the verb also applies to the second part."""
    is_parallel = has_kind(clause, [Kind.TO]) and has_kind(segment, [Kind.TO])
    return find_command_verb(clause) if is_parallel else None


def split_clauses(tokens: Sequence[Token]) -> list[list[Token]]:
    first_segment, *segments = split_segments(tokens)
    clauses = [first_segment]
    for segment in segments:
        if is_new_request(clauses[-1], segment):
            clauses.append(segment[1:])
        elif verb := find_shared_verb(clauses[-1], segment):
            clauses.append([verb, *segment[1:]])
        else:
            clauses[-1] += segment
    return clauses
