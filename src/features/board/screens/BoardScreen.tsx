import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectBoardScope, selectFilters} from '@core/applications/reviewSlice';
import {useBoardSummary} from '@core/applications/useBoardSummary';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppSelector} from '@core/store/hooks';
import {FloatingButton, Screen} from '@shared/components';

import {BoardActions} from '../components/BoardActions';
import {BoardColumns} from '../components/BoardColumns';
import {StageChips} from '../components/StageChips';
import {useBoardScroll} from '../hooks/useBoardScroll';

export function BoardScreen(): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const filters = useAppSelector(selectFilters);
  const leadManagerId = useAppSelector(selectBoardScope) === 'mine' ? user.id : undefined;
  const query = useMemo(() => ({...filters, leadManagerId}), [filters, leadManagerId]);
  const summary = useBoardSummary(query);
  const scroll = useBoardScroll();
  return (
    <Screen header="tab" title={t('common:tabs.Board')} actions={<BoardActions />}>
      <StageChips summary={summary} scroll={scroll} />
      <BoardColumns query={query} summary={summary} scroll={scroll}>
        <FloatingButton
          icon="plus"
          label={t('addDeal')}
          onPress={() => navigation.navigate('DealForm')}
        />
      </BoardColumns>
    </Screen>
  );
}
