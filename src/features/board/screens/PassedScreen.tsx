import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import {Button, EmptyView, Screen} from '@shared/components';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {useOpenTab} from '@shared/hooks/useOpenTab';
import {useTheme} from '@shared/hooks/useTheme';

import {MoveSheet} from '../components/MoveSheet';
import {PagedCardList} from '../components/PagedCardList';
import {PassedCard} from '../components/PassedCard';
import {PassReasonSheet} from '../components/PassReasonSheet';

export function PassedScreen(): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const {tw} = useTheme();
  const openTab = useOpenTab();
  const paddingBottom = useBottomInset() + 8;
  const [cardToRestore, setCardToRestore] = useState<ApplicationCard | null>(null);
  const [cardToExplain, setCardToExplain] = useState<ApplicationCard | null>(null);
  return (
    <Screen title={t('common:stages.passed')}>
      <PagedCardList
        query={{stage: 'passed', sort: 'recently_moved'}}
        contentStyle={{...tw`px-4 pt-1`, paddingBottom}}
        emptyView={
          <EmptyView
            icon="archive"
            title={t('passed.emptyTitle')}
            message={t('passed.emptyMessage')}>
            <Button label={t('passed.emptyAction')} onPress={() => openTab('Discover')} />
          </EmptyView>
        }
        renderCard={(card, index) => (
          <PassedCard
            card={card}
            hasHint={index === 0}
            onEditReason={() => setCardToExplain(card)}
            onRestore={() => setCardToRestore(card)}
          />
        )}
      />
      {cardToRestore && <MoveSheet card={cardToRestore} onClose={() => setCardToRestore(null)} />}
      {cardToExplain?.latestChangeId ? (
        <PassReasonSheet
          card={cardToExplain}
          changeId={cardToExplain.latestChangeId}
          onClose={() => setCardToExplain(null)}
        />
      ) : null}
    </Screen>
  );
}
