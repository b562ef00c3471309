import csv
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from dealwave.core.clock import get_current_time
from dealwave.core.runtime import Runtime
from dealwave.funds.service import build_slug
from dealwave.imports.local_files import OptionOverrides, import_local_file
from dealwave.imports.reader import read_table
from dev.seed.context import MAIN_FUND_SLUG, rewind_clock
from dev.seed.datasets import read_dataset

IMPORT_DAYS_AGO = 93


def write_spreadsheet(path: Path) -> None:
    dataset = read_dataset("earlier_deals")
    with path.open("w", encoding="utf-8", newline="") as output:
        writer = csv.DictWriter(output, [*dataset["header"], "Website"])
        writer.writeheader()
        for cells in dataset["rows"]:
            row = dict(zip(dataset["header"], cells, strict=True))
            row["Date added"] = get_current_time().date() - timedelta(days=row["Date added"])
            row["Website"] = f"{build_slug(row['Startup'])}.example"
            writer.writerow(row)


async def run_step(runtime: Runtime) -> None:
    with TemporaryDirectory() as directory:
        path = Path(directory, "Deal tracker.csv")
        write_spreadsheet(path)
        with rewind_clock(days_ago=IMPORT_DAYS_AGO):
            await import_local_file(
                runtime,
                path=path,
                table=read_table(path),
                fund_slug=MAIN_FUND_SLUG,
                overrides=OptionOverrides(),
            )
