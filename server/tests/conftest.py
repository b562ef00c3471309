pytest_plugins = [
    "tests.fixtures.server",
    "tests.fixtures.accounts",
    "tests.fixtures.applications",
    "tests.fixtures.commands",
    "tests.fixtures.side_effects",
    "tests.fixtures.model_server",
]
