"""Lists, such as the team and the metrics, as the text of one cell, with one entry per line."""

import re

from dealwave.applications.schemas import CategoryScores
from dealwave.scoring.facts import Metric, TeamMember

FLAG_BY_LABEL = {
    "full-time": "is_full_time",
    "technical": "is_technical",
    "founded before": "has_founded_before",
}
EXPERIENCE = re.compile(r"([0-9]{1,2}) years")
NAME_SEPARATOR = re.compile(r"(?:[,;&]| and | / )(?![^(]*\))")
NAME_WITH_ROLE = re.compile(r"([^(]+)\((.+)\)|(.+?) [-–] (.+)")
JOB_TITLE = re.compile(r"c[efimopst]o|(co-?)?founder|president|managing director", re.IGNORECASE)
NAME_SUFFIX = re.compile(r"(ph\.? ?d|m\.?d|mba|msc|cfa|jr|sr)\.?", re.IGNORECASE)
FINDING_START = re.compile(r"^• ", re.MULTILINE)


def format_team_member(member: TeamMember) -> str:
    details = [member.role] if member.role else []
    details += [label for label, flag in FLAG_BY_LABEL.items() if getattr(member, flag)]
    if member.experience_years is not None:
        details.append(f"{member.experience_years} years")
    return f"{member.name} | {' | '.join(details)}".strip()


def parse_team_member(line: str) -> TeamMember:
    """Read "Ann Lee | CEO | full-time | 8 years"."""
    name, *details = (part.strip() for part in line.split("|"))
    values: dict[str, object] = {"name": name}
    role_parts = []
    for detail in details:
        if detail in FLAG_BY_LABEL:
            values[FLAG_BY_LABEL[detail]] = True
        elif match := EXPERIENCE.fullmatch(detail):
            values["experience_years"] = match[1]
        else:
            role_parts.append(detail)
    return TeamMember.model_validate(values | {"role": " | ".join(role_parts) or None})


def parse_name_list(line: str) -> list[TeamMember]:
    """Read "Ann Lee (CEO), Bo Chen, CTO and Cy Roy"."""
    if re.search(r"\d", line):
        raise ValueError("This is not a list of names.")
    people: list[list[str]] = []
    for entry in filter(None, map(str.strip, NAME_SEPARATOR.split(line))):
        if people and NAME_SUFFIX.fullmatch(entry):
            people[-1][0] += f", {entry}"
        elif people and JOB_TITLE.fullmatch(entry):
            people[-1].append(entry)
        elif match := NAME_WITH_ROLE.fullmatch(entry):
            people.append(list(filter(None, match.groups())))
        else:
            people.append([entry])
    return [TeamMember(name=name, role=", ".join(roles) or None) for name, *roles in people]


def parse_team(text: str) -> list[TeamMember]:
    members = []
    for line in text.splitlines():
        members += [parse_team_member(line)] if "|" in line else parse_name_list(line)
    return members


def format_metric(metric: Metric) -> str:
    return f"{metric.label}: {metric.value}"


def parse_metrics(text: str) -> list[Metric]:
    entries = [line.partition(": ") for line in text.splitlines() if line]
    if not all(separator for _, separator, _ in entries):
        raise ValueError("Write one metric per line, like “Churn: 2%”.")
    return [Metric(label=label, value=value) for label, _, value in entries]


def format_scores(scores: CategoryScores) -> str:
    return "\n".join(f"{category.title()}: {score}" for category, score in scores)


def parse_scores(text: str) -> dict[str, str]:
    entries = (line.partition(": ") for line in text.splitlines())
    return {category.lower(): score for category, _, score in entries}


def format_findings(findings: list[str]) -> str:
    """Bullets, because a finding can have several lines."""
    return "\n".join(f"• {finding}" for finding in findings)


def parse_findings(text: str) -> list[str]:
    return list(filter(None, FINDING_START.split(text)))
