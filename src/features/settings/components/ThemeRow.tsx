import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  preferencesChanged,
  selectThemePreference,
  THEME_PREFERENCES,
} from '@core/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import {ListRow, OptionSheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

export function ThemeRow(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon="sun-moon"
        tone="accent"
        title={t('appearance')}
        value={t(`themes.${preference}`)}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title={t('appearance')}
        options={THEME_PREFERENCES.map(value => ({value, label: t(`themes.${value}`)}))}
        value={preference}
        onSelect={theme => dispatch(preferencesChanged({theme}))}
      />
    </>
  );
}
