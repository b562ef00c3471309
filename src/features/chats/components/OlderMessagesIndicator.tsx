import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {Button} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import type {OlderMessages} from '../hooks/useThreadMessages';

export function OlderMessagesIndicator({
  oldestSequence,
  hasFailed,
  loadPage,
}: OlderMessages): ReactElement {
  const {t} = useTranslation('chats');
  const {colors, tw} = useTheme();
  // The height is fixed, because a header that collapsed after the last page would move the list.
  return (
    <View style={tw`h-12 items-center justify-center`}>
      {hasFailed && (
        <Button isCompact variant="plain" label={t('olderFailed')} onPress={() => loadPage()} />
      )}
      {!hasFailed && oldestSequence > 1 && <ActivityIndicator color={colors.secondary} />}
    </View>
  );
}
