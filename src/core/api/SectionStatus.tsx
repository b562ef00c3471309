import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, Button, Card, IconTile, ListSkeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {getErrorMessage, isConnectionError, toApiError} from './errors';
import type {QueryState} from './QueryView';

interface SectionStatusProps {
  query: QueryState<unknown>;
  errorTitle?: string;
}

/** Stands in for one part of the screen that is loading or failed, while the rest stays usable. */
export function SectionStatus({query, errorTitle}: SectionStatusProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();

  if (!query.error || query.isFetching) {
    return (
      <View style={tw`-mx-4`}>
        <ListSkeleton rowCount={2} />
      </View>
    );
  }
  const icon = isConnectionError(toApiError(query.error)) ? 'wifi-off' : 'triangle-alert';
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={icon} tone="warning" />
        <View style={tw`flex-1`}>
          <AppText weight="medium">{errorTitle ?? t('loadFailed')}</AppText>
          <AppText variant="caption" color="secondary">
            {getErrorMessage(query.error)}
          </AppText>
        </View>
      </View>
      <Button
        isCompact
        variant="tinted"
        label={t('actions.retry')}
        onPress={() => query.refetch()}
      />
    </Card>
  );
}
