import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import {moveStage} from '@core/applications/stageThunks';
import {useAppDispatch} from '@core/store/hooks';
import {OptionSheet} from '@shared/components';

import {BOARD_STAGES} from '../services/boardLayout';
import {STAGE_STYLES} from '../services/stageStyles';

interface MoveSheetProps {
  card: ApplicationCard;
  onClose: () => void;
}

/** Moves a card without dragging, or restores a passed one. */
export function MoveSheet({card, onClose}: MoveSheetProps): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const dispatch = useAppDispatch();
  const isPassed = card.stage === 'passed';
  const stages = isPassed ? BOARD_STAGES : ([...BOARD_STAGES, 'passed'] as const);
  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t(isPassed ? 'passed.restore' : 'move', {name: card.name})}
      options={stages.map(stage => ({
        value: stage,
        label: t(`common:stages.${stage}`),
        icon: STAGE_STYLES[stage].icon,
      }))}
      value={card.stage}
      onSelect={stage => dispatch(moveStage(card, stage))}
    />
  );
}
