import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationDetail} from '@core/api/generated';
import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {TitledCard} from './TitledCard';

const ANSWER_FIELDS = [
  'description',
  'problem',
  'market',
  'businessModel',
  'advantage',
  'useOfFunds',
] as const;

interface AnswersCardProps {
  facts: ApplicationDetail['facts'];
  /** An answer that the summary quotes in full is not repeated. */
  summary: string;
}

export function AnswersCard({facts, summary}: AnswersCardProps): ReactElement | null {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const fields = ANSWER_FIELDS.filter(field => facts[field] && !summary.startsWith(facts[field]));
  if (fields.length === 0) {
    return null;
  }
  return (
    <TitledCard title={t('answers.title')}>
      {fields.map(field => (
        <View key={field} style={tw`gap-0.5 pb-1`}>
          <AppText variant="caption" weight="semibold" color="secondary">
            {t(`answers.${field}`)}
          </AppText>
          <AppText selectable>{facts[field]}</AppText>
        </View>
      ))}
    </TitledCard>
  );
}
