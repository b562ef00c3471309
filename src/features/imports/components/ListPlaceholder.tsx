import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {QueryView} from '@core/api/QueryView';
import {Callout, ListSkeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface ListPlaceholderProps {
  query: ComponentProps<typeof QueryView>['query'];
  emptyMessage: string;
}

/** The loading, failed and empty states of a list below other content. */
export function ListPlaceholder({query, emptyMessage}: ListPlaceholderProps): ReactElement {
  const {tw} = useTheme();
  const skeleton = (
    <View style={tw`-mx-4`}>
      <ListSkeleton rowCount={3} />
    </View>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {() => <Callout tone="neutral" message={emptyMessage} />}
    </QueryView>
  );
}
