import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectRecorderSession} from '@core/audio/selectors';
import {useAppSelector} from '@core/store/hooks';
import {AppText, Icon, Touchable} from '@shared/components';
import {TONES} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';

import {describeRecorderStatus} from '../services/recorderStatus';
import {formatTimestamp} from '../services/recordingText';

/** Not a `NoticeBar`, whose live region would have a screen reader announce every second. */
export function RecorderBar(): ReactElement | null {
  const {t} = useTranslation('meetings');
  const {colors, tw} = useTheme();
  const navigation = useNavigation();
  const session = useAppSelector(selectRecorderSession);
  if (!session) {
    return null;
  }
  const {label, tone, icon} = describeRecorderStatus(session);
  const {foreground, background} = TONES[tone];
  return (
    <Touchable
      aria-label={t('recorder.openRecorder', {status: label})}
      onPress={() => navigation.navigate('Recorder')}
      style={[
        tw`mx-4 mb-2 min-h-11 flex-row items-center gap-2 rounded-[22px] py-1 pl-4 pr-3`,
        {backgroundColor: colors[background]},
      ]}>
      <Icon name={icon} size={16} color={foreground} />
      <AppText weight="semibold" color={foreground} style={tw`flex-1`}>
        {label}
      </AppText>
      <AppText weight="semibold" color={foreground} isTabular>
        {formatTimestamp(session.elapsedSec)}
      </AppText>
      <Icon name="chevron-right" size={18} color={foreground} />
    </Touchable>
  );
}
