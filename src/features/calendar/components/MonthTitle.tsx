import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText, Touchable} from '@shared/components';
import {DateTimeField} from '@shared/components/DateTimeField';
import {useTheme} from '@shared/hooks/useTheme';

import {useIsNarrow} from '../hooks/useIsNarrow';

interface MonthTitleProps {
  day: Date;
  onSelectDay: (day: Date) => void;
}

export function MonthTitle({day, onSelectDay}: MonthTitleProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const isNarrow = useIsNarrow();
  const month = format(day, 'MMMM yyyy');
  return (
    <DateTimeField mode="date" title={t('goToDate')} value={day} onConfirm={onSelectDay}>
      {openPicker => (
        <Touchable
          aria-label={t('goToDateLabel', {month})}
          onPress={openPicker}
          style={tw`min-h-11 justify-center`}>
          {/* Larger text would wrap beside the header's chips. */}
          <AppText variant="subheading" maxFontSizeMultiplier={1}>
            {isNarrow ? format(day, 'MMM yyyy') : month}
          </AppText>
        </Touchable>
      )}
    </DateTimeField>
  );
}
