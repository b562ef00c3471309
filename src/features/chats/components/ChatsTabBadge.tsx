import type {ReactElement} from 'react';

import {CountBadge} from '@shared/components';

import {useUnreadMessageCount} from '../hooks/useUnreadMessageCount';

export function ChatsTabBadge(): ReactElement {
  return <CountBadge count={useUnreadMessageCount()} />;
}
