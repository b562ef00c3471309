import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {PitchApplication} from '@core/api/generated';
import {useLogoPicker} from '@core/uploads/useLogoPicker';
import {Card, FieldFrame, IconTile, ListRow, Logo} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {useTheme} from '@shared/hooks/useTheme';

import type {PitchFormValues} from '../hooks/usePitchForm';

interface LogoFieldProps {
  form: UseFormReturn<PitchFormValues>;
  application: PitchApplication;
}

export function LogoField({form, application}: LogoFieldProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();

  const {field, fieldState} = useController({
    control: form.control,
    name: 'logo',
    rules: {required: application.logoUrl === null && t('form.logoRequired')},
  });
  const logoUrl = field.value?.uri ?? application.logoUrl;

  const pickLogo = useLogoPicker(field.onChange);

  return (
    <FieldFrame label={t('form.logo')} error={fieldState.error?.message}>
      <Card style={[tw`py-0`, fieldState.error && tw`border-danger`]}>
        <ListRow
          title={t(logoUrl ? 'form.changeLogo' : 'form.chooseLogo')}
          subtitle={t('form.logoHelp', {limitMb: LIMITS.fileSizeMb.image})}
          leading={
            logoUrl ? (
              <Logo name={application.name} url={logoUrl} />
            ) : (
              <IconTile icon="image-plus" size={40} />
            )
          }
          onPress={pickLogo}
        />
      </Card>
    </FieldFrame>
  );
}
