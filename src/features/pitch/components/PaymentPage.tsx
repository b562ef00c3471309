import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, EmptyView, ListSkeleton} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

interface PaymentPageProps {
  url: string;
}

export function PaymentPage({url}: PaymentPageProps): ReactElement {
  const {t} = useTranslation(['pitch', 'common']);
  const {tw} = useTheme();
  const {WebPage} = usePlatform();
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  function reloadPage(): void {
    setIsLoading(true);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <EmptyView
        icon="wifi-off"
        tone="warning"
        title={t('common:loadFailed')}
        message={t('paid.pageFailed')}>
        <Button label={t('common:actions.retry')} onPress={reloadPage} />
      </EmptyView>
    );
  }
  return (
    <>
      <WebPage url={url} onLoadEnd={() => setIsLoading(false)} onError={() => setHasFailed(true)} />
      {isLoading && (
        <View style={tw`absolute inset-0 bg-background`}>
          <ListSkeleton rowCount={3} />
        </View>
      )}
    </>
  );
}
