import unionBy from 'lodash-es/unionBy';

/** Ignores an empty `typedSector` and one that is already listed in any letter case. */
export function addSector(sectors: string[], typedSector: string): string[] {
  const newSector = typedSector.trim();
  return newSector ? unionBy(sectors, [newSector], sector => sector.toLowerCase()) : sectors;
}
