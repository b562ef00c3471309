import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText, Card, IconTile} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface InterruptionCardProps {
  isFailure: boolean;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Stands in for the answer to a prompt that failed or was stopped. */
export function InterruptionCard({
  isFailure,
  title,
  message,
  children,
}: InterruptionCardProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Card role={isFailure ? 'alert' : undefined} style={tw`flex-row gap-3`}>
      <IconTile
        icon={isFailure ? 'triangle-alert' : 'circle-stop'}
        tone={isFailure ? 'danger' : 'neutral'}
      />
      <View style={tw`flex-1`}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {message}
        </AppText>
        {children ? <View style={tw`mt-3 flex-row flex-wrap gap-2`}>{children}</View> : null}
      </View>
    </Card>
  );
}
