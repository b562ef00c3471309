import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../hooks/useTheme';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const clearButton = (
    <IconButton
      icon="x"
      label={t('actions.clear')}
      variant="plain"
      color="secondary"
      style={tw`-mr-3`}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
