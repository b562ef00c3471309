import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard, BoardSummary} from '@core/api/generated';
import type {CardListQuery} from '@core/applications/cardList';
import {FLOATING_BUTTON_CLEARANCE} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {COLUMN_PADDING, type BoardStage} from '../services/boardLayout';
import {ColumnHeader} from './ColumnHeader';
import {DraggableCard} from './DraggableCard';
import {DropHighlight} from './DropHighlight';
import {EmptyColumn} from './EmptyColumn';
import {PagedCardList} from './PagedCardList';

const CONTENT_STYLE = {paddingHorizontal: COLUMN_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE};

interface BoardColumnProps {
  stage: BoardStage;
  width: number;
  query: CardListQuery;
  summary: BoardSummary | undefined;
  /** The formatted time of the next meeting, by application id. */
  meetingTimes: Record<string, string | undefined>;
  onMove: (card: ApplicationCard) => void;
}

function BoardColumnView({
  stage,
  width,
  query,
  summary,
  meetingTimes,
  onMove,
}: BoardColumnProps): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const {tw} = useTheme();
  return (
    <View
      role="region"
      aria-label={t('columnLabel', {stage: t(`common:stages.${stage}`)})}
      style={[tw`mt-1`, {width}]}>
      <ColumnHeader stage={stage} summary={summary} />
      <PagedCardList
        query={{...query, stage, sort: 'score'}}
        contentStyle={CONTENT_STYLE}
        emptyView={<EmptyColumn stage={stage} />}
        renderCard={card => (
          <DraggableCard card={card} nextMeetingTime={meetingTimes[card.id]} onMove={onMove} />
        )}
      />
      <DropHighlight stage={stage} />
    </View>
  );
}

export const BoardColumn = memo(BoardColumnView);
