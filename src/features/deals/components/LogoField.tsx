import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLogoPicker} from '@core/uploads/useLogoPicker';
import {AppText, FieldFrame, IconButton, IconTile, Logo, Touchable} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {useTheme} from '@shared/hooks/useTheme';

import type {LogoValue} from '../hooks/useLogoUpload';

const LOGO_SIZE = 56;

export function LogoField(): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const {field, fieldState} = useController<{logo: LogoValue}, 'logo'>({name: 'logo'});
  const {url} = field.value;
  const limitMb = LIMITS.fileSizeMb.image;
  const pickLogo = useLogoPicker(file => field.onChange({url: file.uri, file}));

  return (
    <FieldFrame error={fieldState.error?.message}>
      <View style={tw`flex-row items-center gap-2`}>
        <Touchable onPress={pickLogo} style={tw`flex-1 flex-row items-center gap-3`}>
          {url ? (
            <Logo name={t('logo.title')} url={url} size={LOGO_SIZE} />
          ) : (
            <IconTile icon="image-plus" size={LOGO_SIZE} />
          )}
          <View style={tw`flex-1`}>
            <AppText weight="semibold" color="primary">
              {t(url ? 'logo.change' : 'logo.add')}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t('logo.help', {limitMb})}
            </AppText>
          </View>
        </Touchable>
        {url ? (
          <IconButton
            icon="trash-2"
            label={t('logo.remove')}
            color="secondary"
            onPress={() => field.onChange({url: null, file: null})}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
}
