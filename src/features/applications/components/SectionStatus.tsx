import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage, isConnectionError, toApiError} from '@core/api/errors';
import {AppText, Button, Card, IconTile, Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {SkeletonLines} from './ApplicationSkeleton';

interface SectionStatusProps {
  query: {error?: unknown; isFetching: boolean; refetch: () => unknown};
  errorTitle: string;
}

/** Stands in for one part of the screen that is loading or failed, while the rest stays usable. */
export function SectionStatus({query, errorTitle}: SectionStatusProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();

  if (!query.error || query.isFetching) {
    return (
      <Skeleton>
        <Card>
          <SkeletonLines />
        </Card>
      </Skeleton>
    );
  }
  const icon = isConnectionError(toApiError(query.error)) ? 'wifi-off' : 'triangle-alert';
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={icon} tone="warning" />
        <View style={tw`flex-1`}>
          <AppText weight="medium">{errorTitle}</AppText>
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
