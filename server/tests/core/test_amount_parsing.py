from decimal import Decimal

import pytest

from dealwave.core.amount_parsing import AmbiguousNumberError, ParsedAmount, parse_amount


@pytest.mark.parametrize(
    ("text", "expected_value", "expected_currency"),
    [
        ("1.5M", "1500000", None),
        ("750 000", "750000", None),
        ("750\u202f000", "750000", None),
        ("750,000", "750000", None),
        ("750.000", "750000", None),
        ("1'250'000", "1250000", None),
        (".5m", "500000", None),
        ("0.500", "0.5", None),
        ("1.5E+06", "1500000", None),
        ("-4", "-4", None),
        ("€2,5 Mio", "2500000", "EUR"),
        ("2,5 Mio. EUR", "2500000", "EUR"),
        ("1.500.000,00 €", "1500000", "EUR"),
        ("$1,234.56", "1234.56", "USD"),
        ("500k$", "500000", "USD"),
        ("US$ 2 million", "2000000", "USD"),
        ("$300k CAD", "300000", "CAD"),
        ("₹20,00,000", "2000000", "INR"),
        ("12 млн руб.", "12000000", "RUB"),
        ("500 000 Kč", "500000", "CZK"),
        ("Rs.5 crore", "50000000", "INR"),
    ],
)
def test_amount_is_read_as_typed(text, expected_value, expected_currency):
    assert parse_amount(text) == ParsedAmount(Decimal(expected_value), expected_currency)


@pytest.mark.parametrize("text", ["", "a lot", "1-2M", "12.34.56", "5 apples", "€5 USD", "9" * 99])
def test_unclear_amount_is_refused(text):
    with pytest.raises(ValueError, match="is not one number"):
        parse_amount(text)


def test_mil_is_refused_because_languages_disagree_on_it():
    with pytest.raises(ValueError, match="thousand or million"):
        parse_amount("R$ 500 mil")


def test_three_digits_before_a_multiplier_are_ambiguous():
    with pytest.raises(AmbiguousNumberError):
        parse_amount("1.250M")


def test_decimal_mark_resolves_the_ambiguity():
    assert parse_amount("1.250M", decimal_mark=".").value == 1_250_000


def test_dollar_sign_follows_a_dollar_default_currency():
    assert parse_amount("$5", default_currency="AUD").currency == "AUD"
