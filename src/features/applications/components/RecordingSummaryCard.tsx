import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RecordingActivity} from '@core/api/generated';
import {useMember} from '@core/session/useFund';
import {AppText, Card, Icon, IconTile} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

interface RecordingSummaryCardProps {
  recording: RecordingActivity;
}

export function RecordingSummaryCard({recording}: RecordingSummaryCardProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const actor = useMember(recording.actorId);
  return (
    <Card onPress={() => navigation.navigate('Recording', {recordingId: recording.id})} style={tw`gap-2 py-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon="mic" tone="danger" size={32} />
        <View style={tw`flex-1`}>
          <AppText variant="caption" weight="semibold" numberOfLines={1}>
            {recording.title}
          </AppText>
          <AppText variant="label" color="secondary">
            {joinDetails(actor && t('activity.recordedBy', {name: actor.name}), formatTimeAgo(recording.createdAt))}
          </AppText>
        </View>
        <Icon name="chevron-right" size={18} color="secondary" />
      </View>
      {recording.summary ? <AppText numberOfLines={5}>{recording.summary}</AppText> : null}
    </Card>
  );
}
