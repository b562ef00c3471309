import type {ReactElement} from 'react';

import {useGetFundQuery, useGetProfileQuery} from '@core/api/generated';
import {UndoBar} from '@core/applications/UndoBar';
import {HintProvider} from '@core/hints/HintProvider';
import {FailedChangesBanner} from '@core/offlineQueue/FailedChangesBanner';
import {OfflineBanner} from '@core/offlineQueue/OfflineBanner';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {ScreenNoticesContext} from '@shared/components';

import {FEATURES, listScreens} from './features';
import {ScreenStack} from './ScreenStack';
import {TabNavigator} from './TabNavigator';

const SCREEN_NOTICES = (
  <>
    <OfflineBanner />
    <FailedChangesBanner />
    {FEATURES.map(({Notice}, index) => Notice && <Notice key={index} />)}
  </>
);

/** Keeps the queries behind `useCurrentUser` and `useFund` current. */
function SessionSubscriptions(): null {
  const user = useCurrentUser();
  useGetProfileQuery();
  useGetFundQuery(undefined, {skip: user.fundId === null});
  return null;
}

export function SignedInNavigator(): ReactElement {
  const user = useCurrentUser();
  return (
    <ScreenNoticesContext value={SCREEN_NOTICES}>
      <SessionSubscriptions />
      <HintProvider>
        <ScreenStack rootName="Tabs" rootComponent={TabNavigator} screens={listScreens(user)} />
      </HintProvider>
      {FEATURES.map(({Overlay}, index) => Overlay && <Overlay key={index} />)}
      {/* Last, so that a notification does not cover Undo. */}
      <UndoBar />
    </ScreenNoticesContext>
  );
}
