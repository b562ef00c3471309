"""The entry point of the `dealwave` command."""

import gc
from importlib import import_module

# At Python's default of 700 allocations, collections take a third of the time to load the modules.
COLLECTION_THRESHOLD = 50_000


def main() -> None:
    gc.set_threshold(COLLECTION_THRESHOLD)
    cli = import_module("dealwave.cli")
    # Later collections, including the one at exit, skip the loaded modules.
    gc.freeze()
    cli.app(prog_name="dealwave")


if __name__ == "__main__":
    main()
