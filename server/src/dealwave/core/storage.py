"""Media storage: one directory per stored item, holding its original and derived files."""

import shutil
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

MEGABYTE = 1024 * 1024


@dataclass(frozen=True)
class MediaStorage:
    root_directory: Path

    def get_directory(self, directory_id: UUID) -> Path:
        return self.root_directory / directory_id.hex[:2] / directory_id.hex

    def create_directory(self, directory_id: UUID) -> Path:
        directory = self.get_directory(directory_id)
        directory.mkdir(parents=True, exist_ok=True)
        return directory

    def delete_directory(self, directory_id: UUID) -> None:
        shutil.rmtree(self.get_directory(directory_id), ignore_errors=True)
