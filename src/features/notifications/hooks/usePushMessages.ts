import {NavigationContainerRefContext} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useEffectEvent, useState} from 'react';

import {usePlatform} from '@shared/hooks/usePlatform';
import type {PushMessage} from '@shared/types/platform/push';

import {useOpenNotification} from './useOpenNotification';

interface PushMessages {
  bannerMessage: PushMessage | null;
  dismissBanner: () => void;
}

function getChatPath({name, params = {}}: {name?: string; params?: object} = {}): string | null {
  return name === 'Chat' && 'applicationId' in params ? `chats/${params.applicationId}` : null;
}

/** Registers for push, opens tapped messages, and returns the message to show as a banner. */
export function usePushMessages(): PushMessages {
  const {push} = usePlatform();
  const navigationContainer = useContext(NavigationContainerRefContext);
  const openNotification = useOpenNotification();
  const [bannerMessage, setBannerMessage] = useState<PushMessage | null>(null);
  const dismissBanner = useCallback(() => setBannerMessage(null), []);

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (message.linkPath !== getChatPath(navigationContainer?.getCurrentRoute())) {
      setBannerMessage(message);
    }
  });
  const handleOpen = useEffectEvent((message: PushMessage) => {
    dismissBanner();
    openNotification(message.linkPath, [message.id]);
  });

  useEffect(() => push.onMessage(message => handleMessage(message)), [push]);
  useEffect(() => push.onOpen(message => handleOpen(message)), [push]);
  useEffect(() => push.register(), [push]);

  return {bannerMessage, dismissBanner};
}
