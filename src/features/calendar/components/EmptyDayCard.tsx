import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow, RowGroup} from '@shared/components';
import {formatDayKey} from '@shared/utils/days';

interface EmptyDayCardProps {
  day: Date;
}

export function EmptyDayCard({day}: EmptyDayCardProps): ReactElement {
  const {t} = useTranslation('calendar');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="calendar-plus"
        tone="primary"
        title={t('emptyDay.title')}
        subtitle={t('emptyDay.action')}
        onPress={() => navigation.navigate('MeetingForm', {day: formatDayKey(day)})}
      />
    </RowGroup>
  );
}
