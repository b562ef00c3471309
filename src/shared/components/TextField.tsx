import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useContext, useState, type ReactElement, type ReactNode} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import {FONT_FAMILIES, MAX_FONT_SCALE} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {FieldFrame} from './FieldFrame';
import {Icon, type IconName} from './Icon';
import {InsideSheetContext} from './Sheet';

const INPUT_STYLE = {
  fontFamily: FONT_FAMILIES.regular,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, as in a search field. */
  isLabelHidden?: boolean;
  error?: string;
  helpText?: string;
  icon?: IconName;
  trailing?: ReactNode;
  inputRef?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  helpText,
  icon,
  trailing,
  inputRef,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, scheme, tw} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      error={error}
      helpText={helpText}
      style={style}>
      <View
        style={[
          tw`flex-row items-center gap-2.5 rounded-[14px] border-[1.5px] border-border bg-surface px-3.5`,
          isFocused && tw`border-primary`,
          error !== undefined && tw`border-danger`,
        ]}>
        {icon && <Icon name={icon} size={19} color="secondary" />}
        <Input
          ref={inputRef}
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            tw`min-h-12 min-w-0 flex-1 px-0 py-3 text-[16px] text-text`,
            inputProps.multiline && tw`max-h-48 min-h-24`,
            INPUT_STYLE,
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
