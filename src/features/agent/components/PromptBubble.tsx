import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, Icon} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface PromptBubbleProps {
  /** Empty for a voice note that has not been transcribed. */
  prompt?: string;
  isVoice: boolean;
}

export function PromptBubble({prompt, isVoice}: PromptBubbleProps): ReactElement {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  return (
    <View
      style={tw`max-w-[84%] flex-row items-center gap-2 self-end rounded-[20px] rounded-br-md bg-primary-fill px-3.5 py-2.5`}>
      {isVoice && <Icon name="mic" size={16} color="onFill" />}
      <AppText selectable color="onFill" style={tw`shrink`}>
        {prompt?.trim() || t('voiceNote')}
      </AppText>
    </View>
  );
}
