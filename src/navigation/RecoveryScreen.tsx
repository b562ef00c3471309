import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {resetServerData} from '@core/session/sessionThunks';
import {useAppDispatch} from '@core/store/hooks';
import {Button, EmptyView} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

interface RecoveryScreenProps {
  onRestart: () => void;
}

export function RecoveryScreen({onRestart}: RecoveryScreenProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {device} = usePlatform();
  const dispatch = useAppDispatch();

  // After an error at launch, the navigator has not hidden it.
  useEffect(() => {
    device.hideSplashScreen();
  }, [device]);

  function restartApp(): void {
    // A cached response may be the cause, and would fail again on every launch.
    dispatch(resetServerData());
    onRestart();
  }

  return (
    <ScrollView style={tw`bg-background`} contentContainerStyle={tw`grow`}>
      <EmptyView
        icon="triangle-alert"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}>
        <Button label={t('crash.action')} onPress={restartApp} />
      </EmptyView>
    </ScrollView>
  );
}
