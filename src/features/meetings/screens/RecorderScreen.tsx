import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {selectRecorderSession} from '@core/audio/selectors';
import {useMicrophonePermission} from '@core/audio/useMicrophonePermission';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import {AppText, IconButton} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {ColorSchemeContext, useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {ApplicationLinkChip} from '../components/ApplicationLinkChip';
import {RecorderControls} from '../components/RecorderControls';
import {RecorderPanel} from '../components/RecorderPanel';
import {useRecorderActions} from '../hooks/useRecorderActions';
import {useRecordingSubject} from '../hooks/useRecordingSubject';
import {useSavedRecordingId} from '../hooks/useSavedRecordingId';
import {
  discardRecording,
  pauseRecording,
  resumeRecording,
  startRecording,
} from '../services/recorderThunks';

function RecorderContent({navigation, route}: ScreenProps<'Recorder'>): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  const {haptics} = usePlatform();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const session = useAppSelector(selectRecorderSession);
  const requestPermission = useMicrophonePermission();
  const {subject, linkApplication} = useRecordingSubject(route.params);
  const {saveSession, confirmDiscard} = useRecorderActions();
  const savedRecordingId = useSavedRecordingId();

  useEffect(() => {
    if (savedRecordingId) {
      navigation.replace('Recording', {recordingId: savedRecordingId});
    }
  }, [navigation, savedRecordingId]);

  async function handleRecord(): Promise<void> {
    if (await requestPermission()) {
      haptics.playFeedback('impact');
      await dispatch(session ? resumeRecording() : startRecording(user.id, subject));
    }
  }

  function handleSave(): void {
    // Stop replaces Start, so a double tap would otherwise end the recording at once.
    const hasJustStarted = session?.status === 'recording' && session.elapsedSec === 0;
    if (!hasJustStarted) {
      saveSession();
    }
  }

  async function handleDiscard(): Promise<void> {
    if (await confirmDiscard()) {
      await dispatch(discardRecording());
      navigation.goBack();
    }
  }

  const padding = {paddingTop: insets.top, paddingBottom: insets.bottom + 24};
  return (
    <View style={[tw`flex-1 bg-background`, padding]}>
      <View style={tw`flex-row items-center gap-3 px-4 pb-2 pt-1`}>
        <IconButton
          icon="chevron-down"
          label={t('recorder.minimize')}
          onPress={navigation.goBack}
        />
        <AppText role="heading" variant="subheading" numberOfLines={1} style={tw`flex-1`}>
          {subject.title ?? t('recorder.title')}
        </AppText>
      </View>
      <ScrollView contentContainerStyle={tw`grow items-center justify-center gap-6 px-9 py-2`}>
        <ApplicationLinkChip applicationId={subject.applicationId} onChange={linkApplication} />
        <RecorderPanel session={session} />
      </ScrollView>
      <RecorderControls
        status={session?.status ?? 'idle'}
        onRecord={handleRecord}
        onPause={() => dispatch(pauseRecording('paused'))}
        onSave={handleSave}
        onDiscard={handleDiscard}
      />
    </View>
  );
}

/** Dark in both themes, so that a phone on the meeting table does not distract. */
export function RecorderScreen(props: ScreenProps<'Recorder'>): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <RecorderContent {...props} />
    </ColorSchemeContext>
  );
}
