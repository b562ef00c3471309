import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {TitledCard} from './TitledCard';

export interface FactRow {
  label: string;
  value: string;
  /** Secondary text after `value`. */
  note?: string | null;
}

interface FactTableProps {
  title: string;
  rows: FactRow[];
}

export function FactTable({title, rows}: FactTableProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  if (rows.length === 0) {
    return (
      <TitledCard title={title}>
        <AppText color="secondary">{t('notProvided')}</AppText>
      </TitledCard>
    );
  }
  return (
    <TitledCard title={title}>
      <View style={tw`-my-2`}>
        {rows.map(({label, value, note}, index) => (
          <View
            key={index}
            accessible
            style={tw.style(
              'flex-row flex-wrap justify-between gap-x-4 py-2.5',
              index > 0 && 'border-t border-border',
            )}>
            <AppText color="secondary" style={tw`max-w-full`}>
              {label}
            </AppText>
            <AppText selectable isTabular weight="semibold" style={tw`max-w-full`}>
              {value}
              {note ? <AppText variant="caption" color="secondary">{` ${note}`}</AppText> : null}
            </AppText>
          </View>
        ))}
      </View>
    </TitledCard>
  );
}
