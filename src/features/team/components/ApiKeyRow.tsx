import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRevokeApiKeyMutation, type ApiKeyItem} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {Button, ListRow, useConfirm} from '@shared/components';
import {formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

interface ApiKeyRowProps {
  apiKey: ApiKeyItem;
}

export function ApiKeyRow({apiKey}: ApiKeyRowProps): ReactElement {
  const {t} = useTranslation('team');
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  const [revokeApiKey, {isLoading}] = useRevokeApiKeyMutation();
  const usage = apiKey.lastUsedAt
    ? t('apiKeys.lastUsed', {time: formatTimeAgo(apiKey.lastUsedAt)})
    : t('apiKeys.neverUsed');

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('apiKeys.revokeTitle', {name: apiKey.name}),
      message: t('apiKeys.revokeMessage'),
      confirmLabel: t('apiKeys.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeApiKey({keyId: apiKey.id}).unwrap().catch(showError);
    }
  }

  return (
    <ListRow
      icon="key-round"
      tone="warning"
      title={apiKey.name}
      subtitle={joinDetails(`…${apiKey.secretSuffix}`, usage)}
      trailing={
        <Button
          isCompact
          variant="danger"
          label={t('apiKeys.revoke')}
          isLoading={isLoading}
          onPress={confirmRevocation}
        />
      }
    />
  );
}
