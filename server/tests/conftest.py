pytest_plugins = [
    "tests.fixtures.api",
    "tests.fixtures.users",
    "tests.fixtures.places",
    "tests.fixtures.plans",
    "tests.fixtures.account",
]
