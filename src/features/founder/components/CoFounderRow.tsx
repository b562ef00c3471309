import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRemoveCoFounderMutation, type CoFounder, type StartupTeam} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {Avatar, IconButton, ListRow} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface CoFounderRowProps {
  startup: StartupTeam;
  founder: CoFounder;
}

export function CoFounderRow({startup, founder}: CoFounderRowProps): ReactElement {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  const confirmRemoval = useConfirmedRemoval();
  const [removeCoFounder, {isLoading}] = useRemoveCoFounderMutation();
  const isCurrentUser = useCurrentUser().email === founder.email;
  const action = isCurrentUser ? 'leave' : 'remove';
  const names = {name: founder.name, startup: startup.name};

  function confirmAndRemove(): Promise<void> {
    return confirmRemoval({
      title: t(`coFounders.${action}.title`, names),
      message: t(`coFounders.${action}.message`, names),
      confirmLabel: t(`coFounders.${action}.confirm`),
      onConfirm: () => removeCoFounder({startupId: startup.id, email: founder.email}).unwrap(),
    });
  }

  return (
    <ListRow
      title={isCurrentUser ? t('coFounders.you', names) : founder.name}
      subtitle={
        founder.hasSignedIn ? founder.email : t('coFounders.invited', {email: founder.email})
      }
      leading={<Avatar person={founder} size={40} />}
      trailing={
        startup.founders.length > 1 && (
          <IconButton
            icon={isCurrentUser ? 'log-out' : 'user-minus'}
            label={t(`coFounders.${action}.label`, names)}
            variant="plain"
            color="secondary"
            disabled={isLoading}
            onPress={confirmAndRemove}
            style={tw`-mx-3`}
          />
        )
      }
    />
  );
}
