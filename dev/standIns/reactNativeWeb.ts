import {AccessibilityInfo, TextInput} from 'react-native';

/** Supplies the two React Native behaviours that react-native-web lacks and libraries rely on. */
export function completeReactNativeWeb(): void {
  Object.assign(TextInput.State, {currentlyFocusedInput: TextInput.State.currentlyFocusedField});
  // react-native-web always reports a screen reader, which disables the calendar's gestures.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
}
