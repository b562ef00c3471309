import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportField} from '@core/api/generated';
import {OptionSheet} from '@shared/components';

import {
  assignField,
  findColumnIndex,
  isRepeatableField,
  type MappingProps,
} from '../services/mapping';

interface FieldSheetProps extends MappingProps {
  columnIndex: number;
  isOpen: boolean;
  onClose: () => void;
}

export function FieldSheet({
  mapping: {analysis, options},
  onChange,
  columnIndex,
  isOpen,
  onClose,
}: FieldSheetProps): ReactElement {
  const {t} = useTranslation('imports');
  const fieldLabels: Record<ImportField, string> = t('fields', {returnObjects: true});
  // `Object.keys` widens its result to `string[]`.
  const fields = Object.keys(fieldLabels) as ImportField[];

  function describeField(field: ImportField): string | undefined {
    if (isRepeatableField(field)) {
      return field === 'extra' ? t('columns.extraNote') : undefined;
    }
    const holderIndex = findColumnIndex(options, field);
    const label = holderIndex === columnIndex ? undefined : analysis.columns[holderIndex]?.label;
    return label && t('columns.takenBy', {label});
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('columns.choose', {label: analysis.columns[columnIndex]?.label ?? ''})}
      options={fields.map(field => ({
        value: field,
        label: fieldLabels[field],
        subtitle: describeField(field),
      }))}
      value={options.columns[columnIndex]?.field}
      onSelect={field => onChange(assignField(options, columnIndex, field))}
    />
  );
}
