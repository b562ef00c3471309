import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenUrl} from '@core/toasts/useOpenUrl';
import {Button} from '@shared/components';

import {findCallUrl} from '../services/meetingText';

interface JoinButtonProps extends Omit<ComponentProps<typeof Button>, 'label'> {
  location: string;
}

/** Renders nothing when `location` has no call link. */
export function JoinButton({location, ...buttonProps}: JoinButtonProps): ReactElement | null {
  const {t} = useTranslation('calendar');
  const openUrl = useOpenUrl();
  const callUrl = findCallUrl(location);
  if (!callUrl) {
    return null;
  }
  return (
    <Button icon="video" label={t('join')} onPress={() => openUrl(callUrl)} {...buttonProps} />
  );
}
