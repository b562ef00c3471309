import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {useToast} from '@core/toasts/useToast';
import {AppText} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {splitLinks} from '../services/splitLinks';

interface LinkedTextProps {
  text: string;
  isOwn: boolean;
}

export function LinkedText({text, isOwn}: LinkedTextProps): ReactElement {
  const {t} = useTranslation('chats');
  const {tw} = useTheme();
  const {showToast} = useToast();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast(t('linkFailed'), 'error'));
  }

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
            onPress={() => openLink(url)}
            style={tw`underline`}>
            {segmentText}
          </AppText>
        ),
      )}
    </AppText>
  );
}
