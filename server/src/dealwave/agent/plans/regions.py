"""Region names that a country condition accepts besides ISO codes."""

EU_CODES = "AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK"
CODES_BY_REGION = {
    "EU": EU_CODES,
    "Europe": f"{EU_CODES} AD AL BA BY CH GB IS LI MC MD ME MK NO RS SM UA XK",
    "Nordics": "DK FI IS NO SE",
    "Scandinavia": "DK NO SE",
    "Baltics": "EE LT LV",
    "Benelux": "BE LU NL",
    "DACH": "AT CH DE",
    "North America": "CA MX US",
    "Latin America": "AR BO BR CL CO CR CU DO EC GT HN MX NI PA PE PY SV UY VE",
    "Middle East": "AE BH EG IL IQ IR JO KW LB OM PS QA SA SY TR YE",
    "Africa": (
        "AO BF BI BJ BW CD CF CG CI CM CV DJ DZ EG ER ET GA GH GM GN GQ GW KE KM LR LS LY MA MG "
        "ML MR MU MW MZ NA NE NG RW SC SD SL SN SO SS ST SZ TD TG TN TZ UG ZA ZM ZW"
    ),
    "Asia": (
        "AF BD BN BT CN HK ID IN JP KG KH KR KZ LA LK MM MN MO MV MY NP PH PK SG TH TJ TL TM TW "
        "UZ VN"
    ),
}


def expand_regions(values: list[str]) -> list[str]:
    return [code for value in values for code in CODES_BY_REGION.get(value, value).split()]
