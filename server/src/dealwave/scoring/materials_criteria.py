from dealwave.scoring.criterion import Criterion
from dealwave.scoring.facts import DocumentKind, RubricInput

# kind, label, max_points, advice
EXPECTED_DOCUMENTS = (
    (DocumentKind.FINANCIAL_MODEL, "Financial model", 25, "Upload a financial model"),
    (DocumentKind.CAP_TABLE, "Cap table", 20, "Upload your cap table"),
    (DocumentKind.OTHER, "Supporting document", 15, "Upload references or a one-pager"),
)


def score_website(rubric_input: RubricInput) -> Criterion:
    criterion = Criterion(
        key="website", field="website", label="Website", max_points=25, advice="Add your website"
    )
    if rubric_input.facts.website:
        criterion.award_points(1, "Linked")
    return criterion


def score_logo(rubric_input: RubricInput) -> Criterion:
    criterion = Criterion(
        key="logo", field="logo", label="Logo", max_points=15, advice="Add your logo"
    )
    if rubric_input.has_logo:
        criterion.award_points(1, "Attached")
    return criterion


def score_document(
    rubric_input: RubricInput, kind: DocumentKind, label: str, max_points: int, advice: str
) -> Criterion:
    criterion = Criterion(
        key=f"{kind}_document",
        document_kind=kind,
        label=label,
        max_points=max_points,
        advice=advice,
    )
    if any(document.kind is kind for document in rubric_input.documents):
        criterion.award_points(1, "Attached")
    elif kind is not DocumentKind.OTHER:
        criterion.risk = f"No {label.lower()} yet"
    return criterion


def score_materials(rubric_input: RubricInput) -> list[Criterion]:
    document_criteria = [score_document(rubric_input, *document) for document in EXPECTED_DOCUMENTS]
    return [score_website(rubric_input), score_logo(rubric_input), *document_criteria]
