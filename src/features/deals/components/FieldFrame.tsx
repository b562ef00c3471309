import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface FieldFrameProps {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** The label and error of a control that is not a text input. */
export function FieldFrame({label, error, children}: FieldFrameProps): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      {label ? (
        <AppText variant="caption" weight="semibold">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
