import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@shared/components';
import type {Tone} from '@shared/constants/theme.config';

import type {ListedRecording} from '../services/pendingRecordings';

const TONE_BY_STATE: Record<ListedRecording['state'], Tone> = {
  waiting: 'warning',
  uploading: 'primary',
  upload_failed: 'danger',
  processing: 'primary',
  untranscribed: 'neutral',
  ready: 'success',
  failed: 'danger',
};

export function RecordingStateBadge({state}: Pick<ListedRecording, 'state'>): ReactElement {
  const {t} = useTranslation('meetings');
  return (
    <View>
      <Badge label={t(`states.${state}`)} tone={TONE_BY_STATE[state]} />
    </View>
  );
}
