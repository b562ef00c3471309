import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PitchOptions} from '@core/api/generated';
import {AppText, Badge, Touchable} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {findApplicationWithAttempt} from '../services/attempts';
import {PaidAttemptSheet} from './PaidAttemptSheet';

interface GenerateAgainButtonProps {
  options: PitchOptions;
  disabled: boolean;
}

export function GenerateAgainButton({options, disabled}: GenerateAgainButtonProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {isOpen, onOpen, onClose} = useDisclosure();
  const application = findApplicationWithAttempt(options);
  return (
    <>
      <Touchable
        disabled={disabled}
        onPress={application ? () => navigation.navigate('NewPitch') : onOpen}
        style={tw`min-h-[50px] flex-row flex-wrap content-center items-center justify-center gap-x-2 rounded-full border border-border bg-surface px-4 py-2`}>
        <AppText weight="semibold" style={tw`text-[16px]`}>
          {t('preview.generateAgain')}
        </AppText>
        <Badge
          tone={application ? 'success' : 'warning'}
          label={t(`attempts.${application?.nextAttempt ?? 'payment_required'}`)}
        />
      </Touchable>
      <PaidAttemptSheet options={options} isOpen={isOpen} onClose={onClose} />
    </>
  );
}
