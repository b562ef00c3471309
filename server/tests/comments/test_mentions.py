import pytest

from dealwave.accounts.models import User
from dealwave.comments.mentions import find_mentions

NAMES = ("Ann Lee", "Ann Marsh", "Anna Roy", "Zoë O'Neil", "Мария Иванова")
MEMBERS = [User(id=name, name=name) for name in NAMES]


@pytest.mark.parametrize(
    ("text", "expected_mentions"),
    [
        ("@Ann Lee, thoughts?", {"@Ann Lee": ["Ann Lee"]}),
        ("(cc @anna)", {"@anna": ["Anna Roy"]}),
        ("@Ann please", {"@Ann": ["Ann Lee", "Ann Marsh"]}),
        ("@zoe o'neil", {"@zoe o'neil": ["Zoë O'Neil"]}),
        ("@Мария посмотри", {"@Мария": ["Мария Иванова"]}),
        ("@Anna's call", {"@Anna": ["Anna Roy"]}),
        ("Write to ceo@anna.example", {}),
        ("@Annabel is their CFO", {}),
        ("Priced @ 8M", {}),
    ],
)
def test_find_mentions(text, expected_mentions):
    assert find_mentions(text, MEMBERS) == expected_mentions
