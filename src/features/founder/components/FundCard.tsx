import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {FounderApplicationSummary} from '@core/api/generated';
import {useMeetingTimeFormat} from '@features/calendar';
import {AppText, Card, Logo, ScoreRing} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatShortDate} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {StatusProgress} from './StatusProgress';

interface FundCardProps {
  application: FounderApplicationSummary;
  nextMeeting?: {title: string; startAt: string};
  /** For a founder of several companies. */
  showsCompany: boolean;
}

export function FundCard({application, nextMeeting, showsCompany}: FundCardProps): ReactElement {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const formatMeetingTime = useMeetingTimeFormat();
  const {id, name, fund, stage, scoreTotal, goal, passNote, createdAt} = application;

  function describeNextStep(): string {
    if (nextMeeting) {
      return joinDetails(formatMeetingTime(nextMeeting.startAt), nextMeeting.title);
    }
    if (!goal) {
      return '';
    }
    const points = t('points', {count: goal.scoreTotal - scoreTotal});
    return t('list.goal', {count: goal.stepCount, points});
  }

  return (
    <Card
      onPress={() => navigation.navigate('FounderApplication', {applicationId: id})}
      style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Logo name={fund.name} url={fund.logoUrl} size={46} />
        <View style={tw`flex-1`}>
          <AppText variant="subheading" numberOfLines={2}>
            {fund.name}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {joinDetails(showsCompany && name, t('appliedOn', {date: formatShortDate(createdAt)}))}
          </AppText>
        </View>
        <ScoreRing score={scoreTotal} size={52} />
      </View>
      <StatusProgress stage={stage} />
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <AppText variant="caption" weight="semibold">
          {t(`statuses.${stage}`)}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={2} style={tw`shrink`}>
          {describeNextStep()}
        </AppText>
      </View>
      {stage === 'passed' && (
        <AppText variant="caption" color="secondary" numberOfLines={2} style={tw`-mt-2`}>
          {passNote ? t('list.note', {note: passNote.replace(/\s+/g, ' ')}) : t('list.passed')}
        </AppText>
      )}
    </Card>
  );
}
