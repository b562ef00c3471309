import type {ReactElement, ReactNode} from 'react';

import {AppText, Card} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface ChartCardProps {
  title: string;
  /** The tapped value in words. */
  caption?: string;
  children: ReactNode;
}

export function ChartCard({title, caption, children}: ChartCardProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Card style={tw`pb-3`}>
      <AppText role="heading" variant="subheading" style={tw`mb-1`}>
        {title}
      </AppText>
      {children}
      {caption ? (
        <AppText variant="caption" color="secondary" style={tw`mt-1`}>
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}
