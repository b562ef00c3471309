import type {ReactElement} from 'react';

import {useCurrentUser} from '@core/session/useCurrentUser';

import {useMemberSnapshot} from '../hooks/useMemberSnapshot';
import {useSnapshotWriter} from '../hooks/useSnapshotWriter';
import {FOUNDER_SNAPSHOT} from '../services/widgetSnapshot';

function MemberWidgetSync(): null {
  useSnapshotWriter(useMemberSnapshot());
  return null;
}

function FounderWidgetSync(): null {
  useSnapshotWriter(FOUNDER_SNAPSHOT);
  return null;
}

/** Keeps the home-screen widgets current. `endSession` clears their snapshot. */
export function WidgetSync(): ReactElement {
  return useCurrentUser().role === 'founder' ? <FounderWidgetSync /> : <MemberWidgetSync />;
}
