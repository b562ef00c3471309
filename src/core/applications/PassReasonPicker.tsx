import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {AppText, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import type {PassReason} from '../api/generated';
import {useAppDispatch} from '../store/hooks';
import {setPassReason} from './stageThunks';
import type {UndoableChange} from './undoSlice';
import {useCurrentCard} from './useCurrentCard';

export const REASON_ROW_HEIGHT = 52;

export const PASS_REASONS: PassReason[] = [
  'thesis',
  'too_early',
  'traction',
  'team',
  'market',
  'terms',
];

interface PassReasonPickerProps {
  change: UndoableChange;
}

export function PassReasonPicker({change}: PassReasonPickerProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const dispatch = useAppDispatch();
  const card = useCurrentCard(change.card);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[tw`items-center gap-1.5 px-3.5 pb-2`, {height: REASON_ROW_HEIGHT}]}>
      <AppText variant="label" color="overlaySecondary">
        {t('stageChange.reasonPrompt')}
      </AppText>
      {PASS_REASONS.map(reason => (
        <Touchable
          key={reason}
          aria-selected={card.passReason === reason}
          hitSlop={{top: 6, bottom: 6}}
          onPress={() => dispatch(setPassReason(card, change.changeId, reason))}
          style={tw.style(
            'min-h-8 justify-center rounded-full px-3',
            card.passReason === reason ? 'bg-primary-fill' : 'bg-on-fill/15',
          )}>
          <AppText variant="label" weight="medium" color="onFill">
            {t(`passReasons.${reason}`)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}
