import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRevokeApiKeyMutation, type ApiKeyItem} from '@core/api/generated';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {Button, ListRow} from '@shared/components';
import {formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

interface ApiKeyRowProps {
  apiKey: ApiKeyItem;
}

export function ApiKeyRow({apiKey}: ApiKeyRowProps): ReactElement {
  const {t} = useTranslation('team');
  const confirmRemoval = useConfirmedRemoval();
  const [revokeApiKey, {isLoading}] = useRevokeApiKeyMutation();
  const usage = apiKey.lastUsedAt
    ? t('apiKeys.lastUsed', {time: formatTimeAgo(apiKey.lastUsedAt)})
    : t('apiKeys.neverUsed');

  function confirmRevocation(): Promise<void> {
    return confirmRemoval({
      title: t('apiKeys.revokeTitle', {name: apiKey.name}),
      message: t('apiKeys.revokeMessage'),
      confirmLabel: t('apiKeys.revoke'),
      onConfirm: () => revokeApiKey({keyId: apiKey.id}).unwrap(),
    });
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
