import {format} from 'date-fns/format';
import {getISODay} from 'date-fns/getISODay';
import xor from 'lodash-es/xor';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSetWorkingHoursMutation, type WorkingHours} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {useToast} from '@core/toasts/useToast';
import {Chip, ListRow, RowGroup} from '@shared/components';
import {DateTimeField} from '@shared/components/DateTimeField';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {useTheme} from '@shared/hooks/useTheme';
import {buildTimeOfDay, getMinuteOfDay, MINUTES_PER_DAY} from '@shared/utils/days';

import {useWeekDays} from '../hooks/useWeekDays';
import {TimeZoneRow} from './TimeZoneRow';

const BOUNDARIES = [
  {field: 'startMinute', icon: 'sunrise', midnightMinute: 0},
  {field: 'endMinute', icon: 'sunset', midnightMinute: MINUTES_PER_DAY},
] as const;

interface WorkingHoursCardProps {
  savedHours: WorkingHours;
}

/** Each change is saved at once, and undone on screen if the save fails. */
export function WorkingHoursCard({savedHours}: WorkingHoursCardProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const {showError} = useToast();
  const formatClock = useClockFormat();
  const weekDays = useWeekDays();
  const [setWorkingHours] = useSetWorkingHoursMutation();
  const [editedHours, setEditedHours] = useState<WorkingHours>();
  const hours = editedHours ?? savedHours;

  async function saveHours(fields: Partial<WorkingHours>): Promise<void> {
    const workingHours = {...hours, ...fields};
    setEditedHours(workingHours);
    const {error} = await setWorkingHours({workingHours});
    if (error) {
      setEditedHours(undefined);
      showError(error);
    }
  }

  return (
    <RowGroup>
      <Hint
        id="calendarSettings"
        title={t('hints.calendarSettings.title')}
        body={t('hints.calendarSettings.body')}
        style={tw`flex-row justify-between py-3.5`}>
        {weekDays.map(day => (
          <Chip
            key={day.getDay()}
            label={format(day, 'EEEEE')}
            aria-label={format(day, 'EEEE')}
            isSelected={hours.weekdays.includes(getISODay(day))}
            onPress={() => saveHours({weekdays: xor(hours.weekdays, [getISODay(day)])})}
            style={tw`size-9.5 px-0`}
          />
        ))}
      </Hint>
      {BOUNDARIES.map(({field, icon, midnightMinute}) => (
        <DateTimeField
          key={field}
          mode="time"
          title={t(`settings.${field}`)}
          value={buildTimeOfDay(hours[field])}
          onConfirm={time => saveHours({[field]: getMinuteOfDay(time) || midnightMinute})}>
          {openPicker => (
            <ListRow
              icon={icon}
              title={t(`settings.${field}`)}
              value={formatClock(buildTimeOfDay(hours[field]))}
              onPress={openPicker}
            />
          )}
        </DateTimeField>
      ))}
      <TimeZoneRow />
    </RowGroup>
  );
}
