import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useUnpublishPitchMutation} from '@core/api/generated';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {useToast} from '@core/toasts/useToast';
import {Button} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface UnpublishButtonProps {
  pitchId: string;
  disabled: boolean;
}

export function UnpublishButton({pitchId, disabled}: UnpublishButtonProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const {showToast} = useToast();
  const confirmRemoval = useConfirmedRemoval();
  const [unpublishPitch, {isLoading}] = useUnpublishPitchMutation();

  function confirmUnpublish(): Promise<void> {
    return confirmRemoval({
      title: t('unpublish.title'),
      message: t('unpublish.message'),
      confirmLabel: t('unpublish.action'),
      async onConfirm() {
        await unpublishPitch({pitchId}).unwrap();
        showToast(t('unpublish.done'));
      },
    });
  }

  return (
    <Button
      variant="danger"
      label={t('unpublish.action')}
      disabled={disabled}
      isLoading={isLoading}
      onPress={confirmUnpublish}
      style={tw`grow`}
    />
  );
}
