import {isSameDay} from 'date-fns/isSameDay';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import groupBy from 'lodash-es/groupBy';
import xor from 'lodash-es/xor';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSearchFreeTimesQuery} from '@core/api/generated';
import {SectionStatus} from '@core/api/SectionStatus';
import {Hint} from '@core/hints/Hint';
import {useToast} from '@core/toasts/useToast';
import {AppText, Card, Chip, Icon, Touchable} from '@shared/components';
import {DateTimeField} from '@shared/components/DateTimeField';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useTheme} from '@shared/hooks/useTheme';
import {formatDayKey} from '@shared/utils/days';

import {MAX_PROPOSED_SLOT_COUNT} from '../calendar.config';
import {formatDayHeading} from '../services/meetingText';
import {WeekStrip} from './WeekStrip';

interface SlotPickerProps {
  durationMin: number;
  attendeeIds: string[];
  slots: string[];
  onChange: (slots: string[]) => void;
}

/** Lists, day by day, the times when all attendees are free. It opens on the first such day. */
export function SlotPicker({slots, onChange, ...meetingQuery}: SlotPickerProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const {showToast} = useToast();
  const formatClock = useClockFormat();
  const [pressedDay, setPressedDay] = useState<Date>();
  const searchStart = pressedDay ? startOfDay(pressedDay) : startOfTomorrow();
  const freeTimes = useSearchFreeTimesQuery({
    ...meetingQuery,
    startAt: searchStart.toISOString(),
  });
  const day = startOfDay(pressedDay ?? freeTimes.currentData?.starts[0] ?? searchStart);
  const freeStarts = freeTimes.currentData?.starts.filter(start => isSameDay(start, day));

  function toggleSlot(slot: string): void {
    const nextSlots = xor(slots, [slot]).sort();
    if (nextSlots.length > MAX_PROPOSED_SLOT_COUNT) {
      showToast(t('propose.limitReached', {limit: MAX_PROPOSED_SLOT_COUNT}), 'info');
    } else {
      onChange(nextSlots);
    }
  }

  return (
    <>
      <Hint
        id="proposeTimes"
        title={t('hints.proposeTimes.title')}
        body={t('hints.proposeTimes.body')}>
        <WeekStrip
          selectedDay={day}
          itemsByDay={groupBy(slots, formatDayKey)}
          onSelectDay={setPressedDay}
        />
      </Hint>
      {!freeStarts && <SectionStatus query={freeTimes} />}
      {freeStarts && (
        <Card style={tw`pt-1`}>
          <DateTimeField mode="date" title={t('goToDate')} value={day} onConfirm={setPressedDay}>
            {openPicker => (
              <Touchable
                accessibilityHint={t('goToDate')}
                onPress={openPicker}
                style={tw`min-h-11 flex-row items-center gap-1`}>
                <AppText weight="semibold">{formatDayHeading(day)}</AppText>
                <Icon name="chevron-down" size={16} color="secondary" />
              </Touchable>
            )}
          </DateTimeField>
          <View style={tw`-m-1 flex-row flex-wrap`}>
            {freeStarts.map(start => (
              <View key={start} style={tw`min-w-[25%] p-1`}>
                <Chip
                  label={formatClock(start)}
                  isSelected={slots.includes(start)}
                  onPress={() => toggleSlot(start)}
                  style={tw`px-1`}
                />
              </View>
            ))}
          </View>
          {freeStarts.length === 0 && (
            <AppText color="secondary">{t('propose.noFreeTime')}</AppText>
          )}
        </Card>
      )}
    </>
  );
}
