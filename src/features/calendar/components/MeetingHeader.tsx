import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MeetingItem} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {AppText, Callout, Icon, type IconName} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {useIsNarrow} from '../hooks/useIsNarrow';
import {useTimeRangeFormat} from '../hooks/useMeetingTimeFormat';
import {useSyncState} from '../hooks/useSyncState';
import {findCallUrl, formatLongDay} from '../services/meetingText';
import {JoinButton} from './JoinButton';
import {RecordButton} from './RecordButton';
import {SyncBadge} from './SyncBadge';

interface DetailLineProps {
  icon: IconName;
  text: string;
}

function DetailLine({icon, text}: DetailLineProps): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row gap-2`}>
      <View style={tw`pt-0.5`}>
        <Icon name={icon} size={16} color="secondary" />
      </View>
      <AppText selectable color="secondary" style={tw`min-w-0 flex-1`}>
        {text}
      </AppText>
    </View>
  );
}

interface MeetingHeaderProps {
  meeting: MeetingItem;
}

/** The title, time and location, with Join and Record. */
export function MeetingHeader({meeting}: MeetingHeaderProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const formatTimeRange = useTimeRangeFormat();
  const syncState = useSyncState(meeting);
  const isNarrow = useIsNarrow();
  const {location} = meeting;
  const timing = [formatLongDay(meeting.startAt), formatTimeRange(meeting)];
  const isCall = findCallUrl(location) !== undefined;

  return (
    <>
      <View style={tw`items-start gap-1`}>
        {syncState && <SyncBadge state={syncState} />}
        <AppText role="heading" variant="title" style={meeting.isCancelled && tw`line-through`}>
          {meeting.title}
        </AppText>
      </View>
      <View style={tw`-mt-1.5 gap-1`}>
        <DetailLine icon="clock" text={isNarrow ? timing.join('\n') : joinDetails(...timing)} />
        {location ? <DetailLine icon={isCall ? 'video' : 'map-pin'} text={location} /> : null}
      </View>
      {meeting.isCancelled ? (
        <Callout tone="warning" icon="calendar-x" message={t('detail.cancelledMessage')} />
      ) : (
        <View style={tw`flex-row gap-2.5`}>
          <JoinButton location={location} style={tw`grow`} />
          <Hint
            id="meeting"
            title={t('hints.meeting.title')}
            body={t('hints.meeting.body')}
            style={tw`grow`}>
            <RecordButton meeting={meeting} variant={isCall ? 'secondary' : 'primary'} />
          </Hint>
        </View>
      )}
    </>
  );
}
