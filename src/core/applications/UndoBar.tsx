import truncate from 'lodash-es/truncate';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText, Icon, Touchable} from '@shared/components';
import {ELEVATIONS} from '@shared/constants/theme.config';
import {useFontScale} from '@shared/hooks/useFontScale';
import {useTheme} from '@shared/hooks/useTheme';

import {useAppDispatch, useAppSelector} from '../store/hooks';
import {PassReasonPicker, REASON_ROW_HEIGHT} from './PassReasonPicker';
import {undoStageChange} from './stageThunks';
import {selectUndoableChange, undoClosed, type UndoableChange} from './undoSlice';

const HEADER_HEIGHT = 56;
const MAX_NAME_LENGTH = 26;

interface UndoCountdownProps {
  change: UndoableChange;
}

function UndoCountdown({change}: UndoCountdownProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const dispatch = useAppDispatch();
  const maxNameLength = Math.round(MAX_NAME_LENGTH / useFontScale());
  const isPass = change.stage === 'passed';
  const headerOverlap = isPass && change.canCoverHeader ? REASON_ROW_HEIGHT : 0;
  const top = useSafeAreaInsets().top + HEADER_HEIGHT - headerOverlap;
  const remainingFraction = useSharedValue(1);
  const countdownStyle = useAnimatedStyle(() => ({transform: [{scaleX: remainingFraction.get()}]}));
  const outcome = isPass
    ? t('stageChange.passed')
    : t('stageChange.moved', {stage: t(`stages.${change.stage}`)});

  useEffect(() => {
    const duration = change.expiresAt - Date.now();
    AccessibilityInfo.announceForAccessibility(`${change.card.name} ${outcome}`);
    // The countdown is information, so it also runs when reduced motion is on.
    remainingFraction.set(
      withTiming(0, {duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never}),
    );
    const timer = setTimeout(() => dispatch(undoClosed(change.changeId)), duration);
    return () => clearTimeout(timer);
  }, [change, dispatch, outcome, remainingFraction]);

  return (
    <View
      style={[
        tw`absolute inset-x-4 overflow-hidden rounded-[14px] bg-overlay`,
        ELEVATIONS.high,
        {top},
      ]}>
      <View style={tw`flex-row items-center gap-2.5 pl-3.5`}>
        <Icon
          name={isPass ? 'circle-x' : 'circle-check'}
          size={18}
          color={isPass ? 'overlaySecondary' : 'successFill'}
        />
        <AppText variant="caption" color="onFill" style={tw`flex-1 py-2.5`}>
          <AppText variant="caption" weight="semibold" color="onFill">
            {truncate(change.card.name, {length: maxNameLength, omission: '…'})}
          </AppText>{' '}
          {outcome}
        </AppText>
        <Touchable
          onPress={() => dispatch(undoStageChange(change))}
          style={tw`min-h-11 justify-center px-4`}>
          <AppText variant="caption" weight="semibold" color="overlayAction">
            {t('actions.undo')}
          </AppText>
        </Touchable>
      </View>
      {isPass && <PassReasonPicker change={change} />}
      <Animated.View
        style={[
          tw`absolute inset-x-0 bottom-0 h-[3px] origin-left bg-overlay-action`,
          countdownStyle,
        ]}
      />
    </View>
  );
}

/** Shown under the header of any screen for 5 s after a stage change. */
export function UndoBar(): ReactElement | null {
  const change = useAppSelector(selectUndoableChange);
  return change && <UndoCountdown key={change.changeId} change={change} />;
}
