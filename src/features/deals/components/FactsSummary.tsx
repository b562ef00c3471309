import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, RowGroup} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {getChoiceLabel, useFactChoices} from '../hooks/useFactChoices';
import {FACT_NAMES, TEAM_TRAITS, type FactName, type TypedFacts} from '../services/factsForm';

interface FactsSummaryProps {
  facts: TypedFacts;
}

/** Every provided fact, read-only and in full. */
export function FactsSummary({facts}: FactsSummaryProps): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const choices = useFactChoices();

  function describeMember(member: TypedFacts['team'][number]): string {
    return joinDetails(
      member.name,
      member.role,
      member.experienceYears && t('team.years', {count: Number(member.experienceYears)}),
      ...TEAM_TRAITS.map(trait => member[trait] && t(`team.${trait}`)),
    );
  }

  function describeFact(name: FactName): string {
    switch (name) {
      case 'team':
        return facts.team.map(describeMember).join('\n');
      case 'metrics':
        return facts.metrics.map(({label, value}) => `${label}: ${value}`).join('\n');
      case 'country':
      case 'round':
      case 'productStage':
        return getChoiceLabel(choices[name], facts[name]);
      case 'askAmount':
      case 'roundSize':
      case 'monthlyRevenue':
        return `${facts[name]} ${facts.currency}`;
      case 'monthlyGrowthPercent':
        return `${facts[name]}${t('units.monthlyGrowthPercent')}`;
      case 'runwayMonths':
        return t('monthCount', {count: Number(facts[name])});
      default:
        return facts[name];
    }
  }

  return (
    <RowGroup>
      {FACT_NAMES.filter(name => name !== 'currency' && facts[name].length > 0).map(name => (
        <View key={name} style={tw`gap-0.5 py-3`}>
          <AppText variant="caption" color="secondary">
            {t(`fields.${name}`)}
          </AppText>
          <AppText selectable>{describeFact(name)}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}
