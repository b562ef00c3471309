import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCardList} from '@core/applications/useCardList';
import {Button, EmptyView} from '@shared/components';

import {SlideSkeleton} from './SlideSkeleton';

interface EmptyFeedProps {
  isRefreshing: boolean;
  onRefresh: () => unknown;
  onOpenCards: () => void;
}

export function EmptyFeed({isRefreshing, onRefresh, onOpenCards}: EmptyFeedProps): ReactElement {
  const {t} = useTranslation('feed');
  const {currentData: waitingCards, isFetching} = useCardList({stage: 'new', sort: 'score'});

  if (!waitingCards && isFetching) {
    return <SlideSkeleton />;
  }
  if (waitingCards?.length) {
    return (
      <EmptyView icon="clapperboard" title={t('empty.title')} message={t('empty.waiting')}>
        <Button label={t('empty.openCards')} onPress={onOpenCards} />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon="clapperboard"
      title={t(waitingCards ? 'empty.noApplicationsTitle' : 'empty.title')}
      message={t('empty.noApplications')}>
      <Button
        variant="secondary"
        label={t('empty.refresh')}
        isLoading={isRefreshing}
        onPress={() => onRefresh()}
      />
    </EmptyView>
  );
}
