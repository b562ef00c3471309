import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText, Card, IconTile, ProgressBar, type IconName} from '@shared/components';
import type {Tone} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';

interface StatusCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** From 0 to 1. */
  progress?: number;
  children?: ReactNode;
}

export function StatusCard({
  icon,
  tone,
  title,
  message,
  progress,
  children,
}: StatusCardProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Card style={tw`gap-4 py-5`}>
      <View style={tw`items-center gap-1`}>
        <IconTile icon={icon} tone={tone} size={48} />
        <AppText role="heading" variant="subheading" style={tw`mt-2 text-center`}>
          {title}
        </AppText>
        <AppText color="secondary" style={tw`text-center`}>
          {message}
        </AppText>
      </View>
      {progress !== undefined && (
        <View style={tw`flex-row items-center gap-3`}>
          <ProgressBar progress={progress} label={title} style={tw`flex-1`} />
          <AppText variant="caption" weight="semibold" color="secondary" isTabular>
            {Math.round(progress * 100)}%
          </AppText>
        </View>
      )}
      {children}
    </Card>
  );
}
