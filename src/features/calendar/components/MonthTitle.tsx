import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {AppText, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {DateTimeField} from './DateTimeField';

/** "September 2027" fits beside the header's chips from this width, at the default text size. */
const FULL_NAME_MIN_WIDTH = 385;

interface MonthTitleProps {
  day: Date;
  onSelectDay: (day: Date) => void;
}

export function MonthTitle({day, onSelectDay}: MonthTitleProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const month = format(day, width / fontScale >= FULL_NAME_MIN_WIDTH ? 'MMMM yyyy' : 'MMM yyyy');
  return (
    <DateTimeField mode="date" title={t('goToDate')} value={day} onConfirm={onSelectDay}>
      {openPicker => (
        <Touchable
          aria-label={t('goToDateLabel', {month})}
          onPress={openPicker}
          style={tw`min-h-11 justify-center`}>
          <AppText variant="subheading" numberOfLines={1}>
            {month}
          </AppText>
        </Touchable>
      )}
    </DateTimeField>
  );
}
