import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';

interface FieldFrameProps {
  label?: string;
  /** Replaces `helpText`. */
  error?: string;
  helpText?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a form control and the error or help text below it. */
export function FieldFrame({
  label,
  error,
  helpText,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const {tw} = useTheme();
  const note = error ?? helpText;
  useAnnouncement(error);

  return (
    <View style={[tw`gap-1.5`, style]}>
      {label ? (
        <AppText variant="caption" weight="semibold">
          {label}
        </AppText>
      ) : null}
      {children}
      {note ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'secondary'}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
