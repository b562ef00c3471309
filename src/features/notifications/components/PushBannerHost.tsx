import type {ReactElement} from 'react';

import {usePushMessages} from '../hooks/usePushMessages';
import {PushBanner} from './PushBanner';

export function PushBannerHost(): ReactElement | null {
  const {bannerMessage, dismissBanner} = usePushMessages();
  return bannerMessage && <PushBanner message={bannerMessage} onDismiss={dismissBanner} />;
}
