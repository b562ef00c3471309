"""A copy of the database rows and media files, which every request starts from."""

import shutil

from dealwave.core.models import Base
from tests.support.state import DELETE_ALL_ROWS, clear_redis, execute_statements


def format_for_each_table(template):
    return "".join(
        template.format(
            table=table.name,
            columns=", ".join(f'"{column.name}"' for column in table.c if not column.computed),
        )
        for table in Base.metadata.sorted_tables
    )


class Snapshot:
    def __init__(self, runtime, media_copy_directory):
        self.runtime = runtime
        self.media_copy_directory = media_copy_directory
        self.insertions = format_for_each_table(
            "INSERT INTO {table} ({columns}) TABLE snapshot.{table};"
        )

    async def save_state(self):
        copies = format_for_each_table(
            "CREATE TABLE snapshot.{table} AS SELECT {columns} FROM {table};"
        )
        await execute_statements(self.runtime, f"CREATE SCHEMA snapshot; {copies}")
        shutil.copytree(self.runtime.storage.root_directory, self.media_copy_directory)

    async def restore_state(self):
        await execute_statements(self.runtime, DELETE_ALL_ROWS + self.insertions)
        await clear_redis(self.runtime)
        media_directory = self.runtime.storage.root_directory
        shutil.copytree(self.media_copy_directory, media_directory, dirs_exist_ok=True)

    async def drop_tables(self):
        await execute_statements(self.runtime, "DROP SCHEMA IF EXISTS snapshot CASCADE;")
