import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useUnpublishPitchMutation} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {Button, useConfirm} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface UnpublishButtonProps {
  pitchId: string;
  disabled: boolean;
}

export function UnpublishButton({pitchId, disabled}: UnpublishButtonProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const {showToast, showError} = useToast();
  const requestConfirmation = useConfirm();
  const [unpublishPitch, {isLoading}] = useUnpublishPitchMutation();

  async function confirmUnpublish(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('unpublish.title'),
      message: t('unpublish.message'),
      confirmLabel: t('unpublish.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unpublishPitch({pitchId})
        .unwrap()
        .then(() => showToast(t('unpublish.done')), showError);
    }
  }

  return (
    <Button
      variant="danger"
      label={t('unpublish.action')}
      disabled={disabled}
      isLoading={isLoading}
      onPress={confirmUnpublish}
      style={tw`px-6`}
    />
  );
}
