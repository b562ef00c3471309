"""Which rubric criterion a requested document counts towards."""

import re

from dealwave.scoring.facts import DocumentKind

NAME_PATTERN_BY_KIND = {
    DocumentKind.CAP_TABLE: r"\bcap(itali[sz]ation)?[\W_]*tables?\b",
    DocumentKind.FINANCIAL_MODEL: r"\bfinancial(s|[\W_]*(model|plan|forecast|projection)s?)\b",
    DocumentKind.DECK: r"\b(pitch|investor|updated|latest)[\W_]*deck\b|^deck\b",
}


def infer_document_kind(request_name: str) -> DocumentKind:
    for kind, pattern in NAME_PATTERN_BY_KIND.items():
        if re.search(pattern, request_name, re.IGNORECASE):
            return kind
    return DocumentKind.OTHER
