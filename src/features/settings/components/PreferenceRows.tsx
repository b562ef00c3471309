import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateProfileMutation} from '@core/api/generated';
import {isInAudience, useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {AiConsentRow} from '@features/agent';
import {CurrencyRow} from '@features/applications';
import {ListRow, RowGroup, SwitchRow} from '@shared/components';

import {ThemeRow} from './ThemeRow';

export function PreferenceRows(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const {showToast, showError} = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  const isMember = isInAudience(user, 'member');

  function restoreHints(): void {
    updateProfile({profileUpdate: {seenHints: []}})
      .unwrap()
      .then(() => showToast(t('hintsRestored')), showError);
  }

  return (
    <RowGroup>
      <ThemeRow />
      {isMember && <CurrencyRow />}
      {isMember && (
        <ListRow
          icon="calendar-clock"
          tone="primary"
          title={t('calendar')}
          onPress={() => navigation.navigate('CalendarSettings')}
        />
      )}
      <AiConsentRow />
      <SwitchRow
        icon="mail"
        tone="primary"
        title={t('emailNotifications')}
        subtitle={t('emailNotificationsDescription')}
        isOn={user.emailNotifications}
        onChange={emailNotifications =>
          updateProfile({profileUpdate: {emailNotifications}}).unwrap().catch(showError)
        }
      />
      <ListRow
        icon="lightbulb"
        tone="warning"
        title={t('showHints')}
        trailing={null}
        onPress={restoreHints}
      />
    </RowGroup>
  );
}
