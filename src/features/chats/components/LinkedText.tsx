import type {ReactElement} from 'react';

import {useOpenUrl} from '@core/toasts/useOpenUrl';
import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {splitLinks} from '../services/splitLinks';

interface LinkedTextProps {
  text: string;
  isOwn: boolean;
}

export function LinkedText({text, isOwn}: LinkedTextProps): ReactElement {
  const {tw} = useTheme();
  const openUrl = useOpenUrl();

  return (
    <AppText selectable color={isOwn ? 'onFill' : 'text'} style={tw`px-3.5 py-2.5`}>
      {splitLinks(text).map(({text: segmentText, url}, index) =>
        url === undefined ? (
          segmentText
        ) : (
          <AppText
            key={index}
            role="link"
            color={isOwn ? 'onFill' : 'primary'}
            onPress={() => openUrl(url)}
            style={tw`underline`}>
            {segmentText}
          </AppText>
        ),
      )}
    </AppText>
  );
}
