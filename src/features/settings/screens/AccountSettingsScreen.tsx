import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Hint} from '@core/hints/Hint';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {AppText, ListRow, RowGroup, Screen, ScrollContent} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

import {PreferenceRows} from '../components/PreferenceRows';
import {ProfileCard} from '../components/ProfileCard';
import {SignOutRow} from '../components/SignOutRow';

export function AccountSettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {tw} = useTheme();
  const {navigate} = useNavigation();
  const {device} = usePlatform();
  const user = useCurrentUser();
  const isFounder = user.role === 'founder';
  return (
    <Screen header={isFounder ? 'tab' : 'back'} title={t('title')}>
      <ScrollContent>
        <Hint id="settings" title={t('hints.settings.title')} body={t('hints.settings.body')}>
          <ProfileCard />
        </Hint>
        <PreferenceRows />
        <RowGroup>
          {isFounder && (
            <ListRow
              icon="users"
              tone="accent"
              title={t('coFounders')}
              onPress={() => navigate('CoFounders')}
            />
          )}
          <ListRow
            icon="lock"
            tone="success"
            title={t(user.hasPassword ? 'password.change' : 'password.set')}
            onPress={() => navigate('Password')}
          />
          <ListRow
            icon="smartphone"
            tone="primary"
            title={t('devices.title')}
            onPress={() => navigate('Devices')}
          />
        </RowGroup>
        <RowGroup>
          <SignOutRow />
          <ListRow
            isDestructive
            icon="trash"
            tone="danger"
            title={t('deletion.title')}
            onPress={() => navigate('DeleteAccount')}
          />
        </RowGroup>
        <AppText variant="caption" color="secondary" style={tw`text-center`}>
          {t('version', {version: device.getAppVersion()})}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
