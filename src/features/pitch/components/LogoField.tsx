import type {ReactElement} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@core/api/errors';
import type {PitchApplication} from '@core/api/generated';
import {validateFileSize} from '@core/uploads/transferFile';
import {AppText, Card, IconTile, ListRow, Logo} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

import type {PitchFormValues} from '../hooks/usePitchForm';

// react-native-image-picker reports `image/jpg` on iOS.
const LOGO_CONTENT_TYPES = ['image/png', 'image/jpeg', 'image/jpg'];

interface LogoFieldProps {
  form: UseFormReturn<PitchFormValues>;
  application: PitchApplication;
}

export function LogoField({form, application}: LogoFieldProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const {pickers} = usePlatform();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'logo',
    rules: {required: application.logoUrl === null && t('form.logoRequired')},
  });
  const logoUrl = field.value?.uri ?? application.logoUrl;

  async function pickLogo(): Promise<void> {
    try {
      const file = await pickers.pickImage();
      if (!file) {
        return;
      }
      if (!LOGO_CONTENT_TYPES.includes(file.contentType)) {
        form.setError('logo', {message: t('form.logoFormat')});
        return;
      }
      validateFileSize(file, 'image');
      field.onChange(file);
      form.clearErrors('logo');
    } catch (error) {
      form.setError('logo', {message: getErrorMessage(error)});
    }
  }

  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="caption" weight="semibold">
        {t('form.logo')}
      </AppText>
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
      {fieldState.error && (
        <AppText role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}
