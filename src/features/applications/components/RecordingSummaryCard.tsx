import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RecordingActivity} from '@core/api/generated';
import {useMember} from '@core/session/useFund';
import {AppText, Badge, Card, Icon, IconTile} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

const MAX_KEY_POINT_COUNT = 3;

interface RecordingSummaryCardProps {
  recording: RecordingActivity;
}

export function RecordingSummaryCard({recording}: RecordingSummaryCardProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const actor = useMember(recording.actorId);
  const {isModelWritten, keyPoints} = recording.summary;
  return (
    <Card
      onPress={() => navigation.navigate('Recording', {recordingId: recording.id})}
      style={tw`gap-2 py-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon="mic" tone="danger" size={32} />
        <View style={tw`flex-1`}>
          <AppText variant="caption" weight="semibold" numberOfLines={1}>
            {recording.title}
          </AppText>
          <AppText variant="label" color="secondary">
            {joinDetails(
              actor && t('activity.recordedBy', {name: actor.name}),
              formatTimeAgo(recording.createdAt),
            )}
          </AppText>
        </View>
        <Icon name="chevron-right" size={18} color="secondary" />
      </View>
      <View style={tw`flex-row flex-wrap gap-1.5`}>
        <Badge label={t(isModelWritten ? 'summaryTitles.model' : 'activity.keyPoints')} />
        {recording.isDraft && <Badge tone="warning" label={t('activity.draftTranscript')} />}
      </View>
      {keyPoints.slice(0, MAX_KEY_POINT_COUNT).map(({text}, index) => (
        <AppText key={index} numberOfLines={3}>
          {text}
        </AppText>
      ))}
    </Card>
  );
}
