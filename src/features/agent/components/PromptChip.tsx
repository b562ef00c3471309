import type {ReactElement} from 'react';

import {AppText, Icon, Touchable, type IconName} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useConversation} from '../hooks/useConversation';

interface PromptChipProps {
  prompt: string;
  icon: IconName;
}

/** A question that one tap sends. Unlike a `Chip`, it wraps so that it can be read in full. */
export function PromptChip({prompt, icon}: PromptChipProps): ReactElement {
  const {tw} = useTheme();
  const {canSend, sendPrompt} = useConversation();
  return (
    <Touchable
      aria-label={prompt}
      disabled={!canSend}
      onPress={() => sendPrompt({prompt})}
      style={tw`min-h-11 max-w-full flex-row items-center gap-2.5 rounded-[22px] border border-border bg-surface px-3.5 py-2`}>
      <Icon name={icon} size={16} color="primary" />
      <AppText weight="medium" style={tw`shrink text-[14px] leading-[19px]`}>
        {prompt}
      </AppText>
    </Touchable>
  );
}
