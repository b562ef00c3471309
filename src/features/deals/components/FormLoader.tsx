import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {QueryView, type QueryState} from '@core/api/QueryView';
import {Screen, Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

const FIELD_HEIGHTS = [50, 50, 98, 50, 50];

interface FormLoaderProps<Data> extends Pick<ComponentProps<typeof Screen>, 'title' | 'header'> {
  query: QueryState<Data>;
  /** Renders the whole screen. */
  children: (data: Data) => ReactElement;
}

/** Shows a skeleton or an error until a form's data arrives. A later error keeps the form. */
export function FormLoader<Data>({
  query,
  children,
  header = 'close',
  title,
}: FormLoaderProps<Data>): ReactElement {
  const {tw} = useTheme();
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  const skeleton = (
    <Skeleton style={tw`gap-4 px-4 pt-1`}>
      {FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={tw`gap-2`}>
          <View style={tw`h-3 w-1/3 rounded-full bg-muted`} />
          <View style={[tw`rounded-[14px] bg-muted`, {height}]} />
        </View>
      ))}
    </Skeleton>
  );
  return (
    <Screen header={header} title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </Screen>
  );
}
