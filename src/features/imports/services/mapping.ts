import type {
  ColumnOptions,
  ColumnValue,
  ImportField,
  ImportMapping,
  ImportOptions,
} from '@core/api/generated';

export interface MappingProps {
  mapping: ImportMapping;
  onChange: (options: ImportOptions) => void;
}

export function isRepeatableField(field: ImportField): boolean {
  return field === 'extra' || field === 'ignored';
}

export function findColumnIndex(options: ImportOptions, field: ImportField): number {
  return options.columns.findIndex(column => column.field === field);
}

export function listFieldValues(
  {analysis, options}: ImportMapping,
  field: ImportField,
): ColumnValue[] {
  return analysis.columns[findColumnIndex(options, field)]?.values ?? [];
}

export function updateColumn(
  options: ImportOptions,
  columnIndex: number,
  changes: Partial<ColumnOptions>,
): ImportOptions {
  const columns = options.columns.map((column, index) =>
    index === columnIndex ? {...column, ...changes} : column,
  );
  return {...options, columns};
}

/** The column that held `field` before becomes an extra field. */
export function assignField(
  options: ImportOptions,
  columnIndex: number,
  field: ImportField,
): ImportOptions {
  const releasedOptions = isRepeatableField(field)
    ? options
    : updateColumn(options, findColumnIndex(options, field), {field: 'extra'});
  return updateColumn(releasedOptions, columnIndex, {field});
}
