import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {BoardSummary, Stage} from '@core/api/generated';
import {countApplications, useBoardSummary} from '@core/applications/useBoardSummary';
import {Hint} from '@core/hints/Hint';
import {Chip} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import type {BoardScroll} from '../hooks/useBoardScroll';
import {BOARD_STAGES, getColumnIndex} from '../services/boardLayout';

const NO_FILTERS = {};

interface StageChipsProps {
  summary: BoardSummary | undefined;
  scroll: BoardScroll;
}

export function StageChips({summary, scroll}: StageChipsProps): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {layout, scrollX, scrollToColumn} = scroll;
  // The Passed screen ignores the board's filters.
  const unfilteredSummary = useBoardSummary(NO_FILTERS);
  const rowRef = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);

  useAnimatedReaction(
    () => getColumnIndex(scrollX.get() + layout.columnWidth / 2, layout),
    (index, previousIndex) => {
      if (previousIndex !== null && index !== previousIndex) {
        scheduleOnRN(setSelectedIndex, index);
      }
    },
  );
  useEffect(() => {
    if (selectedIndex < BOARD_STAGES.length / 2) {
      rowRef.current?.scrollTo({x: 0});
    } else {
      rowRef.current?.scrollToEnd();
    }
  }, [selectedIndex]);

  function getLabel(stage: Stage, stageSummary: BoardSummary | undefined): string {
    const stageName = t(`common:stages.${stage}`);
    return stageSummary
      ? t('stageCount', {stage: stageName, count: countApplications(stageSummary, stage)})
      : stageName;
  }

  return (
    <Hint id="board" title={t('hints.board.title')} body={t('hints.board.body')}>
      <ScrollView
        ref={rowRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={tw`gap-1.5 px-4 py-1`}>
        {BOARD_STAGES.map((stage, index) => (
          <Chip
            key={stage}
            label={getLabel(stage, summary)}
            isSelected={index === selectedIndex}
            // An animation would select each chip in between, and delay lifting a card.
            onPress={() => scrollToColumn(index, {animated: false})}
            style={tw`px-2.5`}
          />
        ))}
        <Chip
          icon="archive"
          label={getLabel('passed', unfilteredSummary)}
          onPress={() => navigation.navigate('Passed')}
          style={tw`px-2.5`}
        />
      </ScrollView>
    </Hint>
  );
}
