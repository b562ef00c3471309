import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {ColumnValue} from '@core/api/generated';
import {OptionSheet, RowGroup, SectionHeader} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import {MatchRow} from './MatchRow';

interface ValueMatchesProps<Target> {
  title: string;
  values: ColumnValue[];
  targets: {value: Target; label: string; leading?: ReactNode}[];
  /** Returns undefined for a value that is neither recognised nor chosen. */
  getTarget: (value: ColumnValue) => Target | undefined;
  onSelect: (text: string, target: Target) => void;
}

/** The distinct values of the stage or lead column, each with what it is read as. */
export function ValueMatches<Target>({
  title,
  values,
  targets,
  getTarget,
  onSelect,
}: ValueMatchesProps<Target>): ReactElement | null {
  const {t} = useTranslation('imports');
  const sheet = useDisclosure();
  const [editedIndex, setEditedIndex] = useState(0);
  const editedValue = values[editedIndex];
  if (!editedValue) {
    return null;
  }

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {values.map((value, index) => {
          const target = targets.find(option => option.value === getTarget(value));
          return (
            <MatchRow
              key={value.text}
              source={value.text}
              caption={t('rowCount', {count: value.rowCount})}
              target={target?.label ?? t('values.choose')}
              tone={target ? 'primary' : 'warning'}
              onPress={() => {
                setEditedIndex(index);
                sheet.onOpen();
              }}
            />
          );
        })}
      </RowGroup>
      <OptionSheet
        {...sheet}
        title={t('values.chooseFor', {value: editedValue.text})}
        options={targets}
        value={getTarget(editedValue)}
        onSelect={target => onSelect(editedValue.text, target)}
      />
    </>
  );
}
