import type {ReactElement, ReactNode} from 'react';
import {RefreshControl, ScrollView} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {useTheme} from '../hooks/useTheme';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
}

/** A scrolling column of cards with the page margins. */
export function ScrollContent({children, onRefresh}: ScrollContentProps): ReactElement {
  const {colors, tw} = useTheme();
  const refreshProps = usePullToRefresh(() => onRefresh?.());
  const paddingBottom = useBottomInset() + 16;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl tintColor={colors.secondary} {...refreshProps} />
      }
      contentContainerStyle={[tw`grow gap-3 px-4 pt-1`, {paddingBottom}]}>
      {children}
    </ScrollView>
  );
}
