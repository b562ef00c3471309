"""The only code that writes Markdown, so all text from users and models is escaped here."""

import re
from collections.abc import Iterable

from dealwave.agent.answers.blocks import (
    Block,
    BulletList,
    Caption,
    Cell,
    Heading,
    Link,
    Paragraph,
    Table,
)

INLINE_SYNTAX = re.compile(r"[\\`*_\[\]<>|~&#]")
LIST_MARKER = re.compile(r"^(\d*)([-+.)])(?=[\s-]|$)")


def escape_text(text: str) -> str:
    single_line = " ".join(text.split())
    return LIST_MARKER.sub(r"\1\\\2", INLINE_SYNTAX.sub(r"\\\g<0>", single_line))


def render_cell(cell: Cell) -> str:
    if isinstance(cell, Link):
        return f"[{escape_text(cell.text)}](dealwave://{cell.path})"
    return escape_text(cell)


def render_row(cells: Iterable[Cell]) -> str:
    return f"| {' | '.join(map(render_cell, cells))} |"


def render_block(block: Block) -> str:
    """Return an empty string for a block without content."""
    match block:
        case Heading(text):
            return f"### {render_cell(text)}"
        case Paragraph(text):
            return escape_text(text)
        case Caption(parts) if parts:
            return f"*{escape_text(' · '.join(parts))}*"
        case BulletList(title, items) if items:
            bullets = [f"- {escape_text(item)}" for item in items]
            return "\n".join([f"#### {escape_text(title)}", *bullets])
        case Table(headers, rows) if rows:
            separator = "|" + " --- |" * len(headers)
            return "\n".join([render_row(headers), separator, *map(render_row, rows)])
    return ""


def render_markdown(blocks: Iterable[Block]) -> str:
    return "\n\n".join(filter(None, map(render_block, blocks)))
