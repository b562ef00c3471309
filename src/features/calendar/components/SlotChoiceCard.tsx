import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {usePickProposedTimeMutation, type FounderProposal} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {AppText, Button, Card, Icon, ListRow, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {useMeetingTimeFormat, useTimeRangeFormat} from '../hooks/useMeetingTimeFormat';
import {formatMinutes, formatShortDay} from '../services/meetingText';

interface SlotChoiceCardProps {
  proposal: FounderProposal;
}

export function SlotChoiceCard({proposal}: SlotChoiceCardProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const {showError, showToast} = useToast();
  const formatMeetingTime = useMeetingTimeFormat();
  const formatTimeRange = useTimeRangeFormat();
  const [pickProposedTime, {isLoading}] = usePickProposedTimeMutation();
  const [pressedSlot, setPressedSlot] = useState<string>();
  const selectedSlot = proposal.openSlots.find(slot => slot === pressedSlot);

  async function bookSlot(startAt: string): Promise<void> {
    const {data, error} = await pickProposedTime({proposalId: proposal.id, slotChoice: {startAt}});
    if (data) {
      showToast(t('founder.booked', {time: formatMeetingTime(data.startAt)}));
    } else {
      showError(error);
    }
  }

  return (
    <Card style={tw`pt-1`}>
      <ListRow
        icon="calendar-clock"
        tone="primary"
        title={t('founder.pickTitle')}
        subtitle={joinDetails(proposal.title, formatMinutes(proposal.durationMin))}
      />
      <View role="radiogroup" style={tw`mb-3 gap-2`}>
        {proposal.openSlots.map(slot => (
          <Touchable
            key={slot}
            role="radio"
            aria-checked={slot === selectedSlot}
            onPress={() => setPressedSlot(slot)}
            style={tw.style(
              'min-h-12 flex-row items-center gap-3 rounded-[14px] border px-3',
              slot === selectedSlot ? 'border-primary bg-primary-tint' : 'border-border',
            )}>
            {slot === selectedSlot ? (
              <Icon name="circle-check" color="primary" />
            ) : (
              <Icon name="circle" color="secondary" />
            )}
            <AppText weight="medium" style={tw`flex-1`}>
              {formatShortDay(slot)}
            </AppText>
            <AppText isTabular variant="caption" color="secondary">
              {formatTimeRange({startAt: slot, durationMin: proposal.durationMin})}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Button
        label={t('founder.book')}
        disabled={!selectedSlot}
        isLoading={isLoading}
        onPress={() => selectedSlot && bookSlot(selectedSlot)}
      />
    </Card>
  );
}
