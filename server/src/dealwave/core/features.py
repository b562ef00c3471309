"""Discovery of the conventional modules (`router`, `models`, `tasks`, ...) of feature packages."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import dealwave


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `dealwave.<package>.<module_name>` from every package that has it, in name order."""
    qualified_names = [
        f"dealwave.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(dealwave.__path__)
        if package.ispkg
    ]
    return [import_module(name) for name in qualified_names if find_spec(name)]
