import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '@core/session/useCurrentUser';
import {RowGroup, Screen, ScrollContent} from '@shared/components';

import {ProfileCard} from '../components/ProfileCard';
import {SignOutRow} from '../components/SignOutRow';
import {ThemeRow} from '../components/ThemeRow';

export function AccountSettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const user = useCurrentUser();
  return (
    <Screen header={user.role === 'founder' ? 'tab' : 'back'} title={t('title')}>
      <ScrollContent>
        <ProfileCard />
        <RowGroup>
          <ThemeRow />
        </RowGroup>
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
