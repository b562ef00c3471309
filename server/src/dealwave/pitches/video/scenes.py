"""What each scene says, as plain data."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Figure:
    label: str
    value: str
    note: str | None = None


@dataclass(frozen=True)
class Person:
    name: str
    details: str | None


@dataclass(frozen=True)
class IntroScene:
    name: str | None
    tagline: str | None
    details: str | None
    duration_sec: float = 2.5


@dataclass(frozen=True)
class StatementScene:
    label: str
    text: str
    duration_sec: float = 4


@dataclass(frozen=True)
class TractionScene:
    figures: list[Figure]
    duration_sec: float = 3


@dataclass(frozen=True)
class TeamScene:
    people: list[Person]
    omitted_count: int
    duration_sec: float = 2.5


@dataclass(frozen=True)
class AskScene:
    figure: Figure
    round_share: float | None
    use_of_funds: str | None
    duration_sec: float = 4


@dataclass(frozen=True)
class ClosingScene:
    domain: str | None
    duration_sec: float = 2


Scene = IntroScene | StatementScene | TractionScene | TeamScene | AskScene | ClosingScene
