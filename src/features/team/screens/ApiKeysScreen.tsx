import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useListApiKeysQuery} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {
  Button,
  EmptyView,
  IconButton,
  RowGroup,
  Screen,
  ScrollContent,
  Sheet,
} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import {ApiKeyCreator} from '../components/ApiKeyCreator';
import {ApiKeyRow} from '../components/ApiKeyRow';

export function ApiKeysScreen(): ReactElement {
  const {t} = useTranslation(['team', 'common']);
  const query = useListApiKeysQuery({limit: LIMITS.pageSize});
  const sheet = useDisclosure();
  const addButton = (
    <Hint id="apiKeys" title={t('hints.apiKeys.title')} body={t('hints.apiKeys.body')}>
      <IconButton icon="plus" label={t('common:actions.add')} onPress={sheet.onOpen} />
    </Hint>
  );
  return (
    <Screen title={t('apiKeys.title')} actions={addButton}>
      <QueryView query={query}>
        {({items}) => (
          <ScrollContent onRefresh={query.refetch}>
            {items.length > 0 ? (
              <RowGroup>
                {items.map(apiKey => (
                  <ApiKeyRow key={apiKey.id} apiKey={apiKey} />
                ))}
              </RowGroup>
            ) : (
              <EmptyView
                icon="key-round"
                title={t('apiKeys.emptyTitle')}
                message={t('apiKeys.emptyMessage')}>
                <Button label={t('apiKeys.create')} onPress={sheet.onOpen} />
              </EmptyView>
            )}
          </ScrollContent>
        )}
      </QueryView>
      <Sheet {...sheet} title={t('apiKeys.create')}>
        <ApiKeyCreator />
      </Sheet>
    </Screen>
  );
}
