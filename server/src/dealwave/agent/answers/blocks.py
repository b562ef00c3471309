"""The parts of an answer. All text in them is plain, never Markdown."""

from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class Link:
    """`path` is a deep link path inside the app."""

    text: str
    path: str


Cell = str | Link


@dataclass(frozen=True)
class Heading:
    text: Cell


@dataclass(frozen=True)
class Paragraph:
    text: str


@dataclass(frozen=True)
class Caption:
    parts: Sequence[str]


@dataclass(frozen=True)
class BulletList:
    title: str
    items: Sequence[str]


@dataclass(frozen=True)
class Table:
    headers: Sequence[Cell]
    rows: Sequence[Sequence[Cell]]


Block = Heading | Paragraph | Caption | BulletList | Table
