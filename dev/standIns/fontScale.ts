import type {ReactElement} from 'react';
import {Dimensions, StyleSheet, Text, TextInput, type TextProps} from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** react-native-web's `Text` and `TextInput` are `forwardRef` components. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactElement;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [props.style, scaledStyle]};
}

/** Applies the browser's font size setting as a phone applies its text size setting. */
export function applyBrowserFontScale(): void {
  const browserFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = browserFontSize / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});
  // The imported types describe React Native's classes, not react-native-web's components.
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const {render} = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
