import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRemoveCoFounderMutation, type CoFounder, type StartupTeam} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {Avatar, Badge, IconButton, ListRow, useConfirm} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface CoFounderRowProps {
  startup: StartupTeam;
  founder: CoFounder;
}

export function CoFounderRow({startup, founder}: CoFounderRowProps): ReactElement {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  const [removeCoFounder, {isLoading}] = useRemoveCoFounderMutation();
  const isCurrentUser = useCurrentUser().email === founder.email;
  const action = isCurrentUser ? 'leave' : 'remove';
  const names = {name: founder.name, startup: startup.name};

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`coFounders.${action}.title`, names),
      message: t(`coFounders.${action}.message`, names),
      confirmLabel: t(`coFounders.${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeCoFounder({startupId: startup.id, email: founder.email})
        .unwrap()
        .catch(showError);
    }
  }

  return (
    <ListRow
      title={founder.name}
      subtitle={founder.email}
      leading={<Avatar person={founder} size={40} />}
      trailing={
        <>
          {isCurrentUser && <Badge label={t('coFounders.you')} tone="primary" />}
          {!founder.hasSignedIn && <Badge label={t('coFounders.invited')} tone="warning" />}
          {startup.founders.length > 1 && (
            <IconButton
              icon={isCurrentUser ? 'log-out' : 'user-minus'}
              label={t(`coFounders.${action}.label`, names)}
              variant="plain"
              color="secondary"
              disabled={isLoading}
              onPress={confirmAndRemove}
              style={tw`-mx-3`}
            />
          )}
        </>
      }
    />
  );
}
