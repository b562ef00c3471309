import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@core/api/errors';
import {SectionStatus} from '@core/api/SectionStatus';
import {Button, Callout} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import type {Activity} from '../hooks/useActivity';

interface ActivityFooterProps {
  activity: Activity;
}

export function ActivityFooter({activity}: ActivityFooterProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const {totalCount, hasNextPage, error, isFetching, fetchNextPage} = activity;
  return (
    <View style={tw`gap-3 pt-3`}>
      {totalCount === undefined && (
        <SectionStatus query={activity} errorTitle={t('activity.failed')} />
      )}
      {hasNextPage && error !== undefined && (
        <Callout tone="warning" message={getErrorMessage(error)} />
      )}
      {hasNextPage && (
        <Button
          isCompact
          variant="secondary"
          label={t('activity.showEarlier')}
          isLoading={isFetching}
          onPress={() => fetchNextPage()}
        />
      )}
    </View>
  );
}
