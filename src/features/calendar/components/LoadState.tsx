import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@core/api/errors';
import {Callout, Chip, ListSkeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface LoadStateProps {
  error?: unknown;
  onRetry: () => unknown;
}

/** The skeleton, or the error with Retry, of a section that has no data yet. */
export function LoadState({error, onRetry}: LoadStateProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  if (!error) {
    return (
      <View style={tw`-mx-4`}>
        <ListSkeleton rowCount={2} />
      </View>
    );
  }
  return (
    <Callout tone="warning" title={t('loadFailed')} message={getErrorMessage(error)}>
      <Chip label={t('actions.retry')} onPress={() => onRetry()} style={tw`mt-2 self-start`} />
    </Callout>
  );
}
