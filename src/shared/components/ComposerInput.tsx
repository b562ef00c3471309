import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useContext, type ReactElement} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {MAX_FONT_SCALE, TEXT_VARIANTS} from '../constants/theme.config';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {InsideSheetContext} from './Sheet';

const INPUT_STYLE = {...TEXT_VARIANTS.body, outlineWidth: 0, outlineStyle: 'solid'} as const;

interface ComposerInputProps extends Omit<TextInputProps, 'style'> {
  /** The placeholder and the name for screen readers. */
  label: string;
  value: string;
}

/** The pill-shaped input of a message bar. It grows with its text up to five lines. */
export function ComposerInput({label, ...inputProps}: ComposerInputProps): ReactElement {
  const {colors, scheme, tw} = useTheme();
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  const textStyle = tw`px-4 py-2.5 text-[16px] leading-[22px]`;
  return (
    <View
      style={tw`max-h-33 flex-1 overflow-hidden rounded-[22px] border border-border bg-background`}>
      {/* This invisible copy sets the height, which also follows the placeholder and a restored draft. */}
      <AppText aria-hidden numberOfLines={5} style={[textStyle, tw`opacity-0`]}>
        {`${inputProps.value || label}\u200B`}
      </AppText>
      <Input
        multiline
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical="top"
        style={[INPUT_STYLE, textStyle, tw`absolute inset-0 text-text`]}
        {...inputProps}
      />
    </View>
  );
}
