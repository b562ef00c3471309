import {addDays} from 'date-fns/addDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {isAfter} from 'date-fns/isAfter';
import clamp from 'lodash-es/clamp';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getEndTime} from '@core/meetings/meetingCache';
import {AppText, Button, Callout, Card, Chip, Icon, Touchable} from '@shared/components';
import {DateTimeField} from '@shared/components/DateTimeField';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useTheme} from '@shared/hooks/useTheme';
import {combineDayAndTime, MINUTES_PER_DAY} from '@shared/utils/days';

import {DURATION_OPTIONS_MIN} from '../calendar.config';
import {useAvailability} from '../hooks/useAvailability';
import type {MeetingFormState} from '../hooks/useMeetingForm';
import {formatLongDay, formatMinutes} from '../services/meetingText';
import {AvailabilityNotice} from './AvailabilityNotice';
import {DurationChips} from './DurationChips';
import {LaterConflictsNotice} from './LaterConflictsNotice';

interface TimingCardProps {
  form: MeetingFormState;
}

/** An end time at or before the start means that time on the next day. */
function computeDurationMin(startAt: string, endTime: Date): number {
  const sameDayEnd = combineDayAndTime(startAt, endTime);
  const end = isAfter(sameDayEnd, startAt) ? sameDayEnd : addDays(sameDayEnd, 1);
  return clamp(differenceInMinutes(end, startAt), 1, MINUTES_PER_DAY);
}

export function TimingCard({form}: TimingCardProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const formatClock = useClockFormat();
  const {availability, isPast, isError} = useAvailability(form);
  const {values, editFields} = form;
  const {startAt, durationMin} = values;
  const hasOtherDuration = !DURATION_OPTIONS_MIN.includes(durationMin);

  return (
    <Card style={tw`gap-2.5 pt-2.5`}>
      <View style={tw`flex-row items-center gap-2`}>
        <DateTimeField
          mode="date"
          title={t('form.date')}
          value={new Date(startAt)}
          onConfirm={day => editFields({startAt: combineDayAndTime(day, startAt).toISOString()})}>
          {openPicker => (
            <Touchable
              aria-label={`${t('form.date')}, ${formatLongDay(startAt)}`}
              onPress={openPicker}
              style={tw`min-h-11 flex-1 flex-row items-center gap-3`}>
              <Icon name="clock" color="secondary" />
              <AppText weight="semibold" style={tw`shrink`}>
                {formatLongDay(startAt)}
              </AppText>
            </Touchable>
          )}
        </DateTimeField>
        <DateTimeField
          mode="time"
          title={t('form.startTime')}
          value={new Date(startAt)}
          onConfirm={time => editFields({startAt: combineDayAndTime(startAt, time).toISOString()})}>
          {openPicker => (
            <Button
              isCompact
              variant="secondary"
              label={formatClock(startAt)}
              aria-label={`${t('form.startTime')}, ${formatClock(startAt)}`}
              onPress={openPicker}
            />
          )}
        </DateTimeField>
      </View>
      <DurationChips durationMin={durationMin} onChange={value => editFields({durationMin: value})}>
        <DateTimeField
          mode="time"
          title={t('form.endTime')}
          value={getEndTime(values)}
          onConfirm={time => editFields({durationMin: computeDurationMin(startAt, time)})}>
          {openPicker => (
            <Chip
              label={hasOtherDuration ? formatMinutes(durationMin) : t('form.otherDuration')}
              isSelected={hasOtherDuration}
              onPress={openPicker}
              style={tw`grow px-2`}
            />
          )}
        </DateTimeField>
      </DurationChips>
      {(isPast || isError) && (
        <Callout tone="neutral" message={t(`availability.${isPast ? 'past' : 'unknown'}`)} />
      )}
      {availability && (
        <>
          <AvailabilityNotice
            meeting={values}
            availability={availability}
            onSelectStart={value => editFields({startAt: value})}
          />
          <LaterConflictsNotice conflicts={availability.laterConflicts} />
        </>
      )}
    </Card>
  );
}
