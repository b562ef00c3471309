import {parseISO} from 'date-fns/parseISO';
import noop from 'lodash-es/noop';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AgendaList, CalendarProvider} from 'react-native-calendars';

import {SectionStatus} from '@core/api/SectionStatus';
import {AppText, Button, FLOATING_BUTTON_CLEARANCE, SectionHeader} from '@shared/components';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';
import {formatShortDate} from '@shared/utils/dates';
import {formatDayKey} from '@shared/utils/days';

import {useAgenda, type AgendaRow} from '../hooks/useAgenda';
import {formatDayHeading} from '../services/meetingText';
import type {CalendarViewProps} from './calendarView';
import {EmptyDayCard} from './EmptyDayCard';
import {MeetingRow} from './MeetingRow';

/** Keeps the visible rows in place when earlier days are inserted above them. */
const SCROLL_ANCHORING = {minIndexForVisible: 0};
const START_THRESHOLD_IN_VIEWPORTS = 0.5;

function AgendaItem({meeting, ...dayProps}: AgendaRow): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`px-4 pb-2.5`}>
      {meeting ? (
        <MeetingRow meeting={meeting} {...dayProps} />
      ) : (
        <EmptyDayCard day={dayProps.day} />
      )}
    </View>
  );
}

interface DayHeaderProps {
  dayKey: string;
}

function DayHeader({dayKey}: DayHeaderProps): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`bg-background px-4 pb-2.5`}>
      <SectionHeader title={formatDayHeading(parseISO(dayKey))} />
    </View>
  );
}

function renderItem({item}: {item: AgendaRow}): ReactElement {
  return <AgendaItem {...item} />;
}

/** `AgendaList` passes the section's title, although its type declares the whole section. */
function renderDayHeader(dayKey: unknown): ReactElement {
  return <DayHeader dayKey={String(dayKey)} />;
}

function AgendaPages({attendeeId, selectedDay, onSelectDay}: CalendarViewProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  // Scrolling moves `selectedDay`, which must not rebuild the list.
  const [anchorDay] = useState(selectedDay);
  const agenda = useAgenda(attendeeId, anchorDay);
  const refreshProps = usePullToRefresh(() => {
    agenda.showEarlier();
    return agenda.refetch();
  });

  function handleStartReached({distanceFromStart}: {distanceFromStart: number}): void {
    // The list also reports its start on opening, before the user has scrolled.
    if (distanceFromStart > 0) {
      agenda.showEarlier();
    }
  }

  const header = (
    <Button
      isCompact
      variant="plain"
      icon="chevron-up"
      label={t('agenda.showEarlier', {date: formatShortDate(agenda.firstDay)})}
      onPress={agenda.showEarlier}
      style={tw`-my-1`}
    />
  );
  const footer = agenda.unloadedMonth ? (
    <SectionStatus query={agenda.unloadedMonth} />
  ) : (
    <View style={tw`items-center gap-2 pt-3`}>
      <AppText variant="caption" color="secondary">
        {t('agenda.shownUntil', {date: formatShortDate(agenda.lastDay)})}
      </AppText>
      <Button isCompact variant="tinted" label={t('agenda.showLater')} onPress={agenda.showLater} />
    </View>
  );

  return (
    <CalendarProvider
      date={formatDayKey(anchorDay)}
      onDateChanged={dayKey => onSelectDay(parseISO(dayKey))}>
      <AgendaList
        sections={agenda.sections}
        keyExtractor={(row: AgendaRow) => row.meeting?.id ?? 'empty'}
        renderItem={renderItem}
        renderSectionHeader={renderDayHeader}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={[tw`px-4`, {paddingBottom: FLOATING_BUTTON_CLEARANCE}]}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={agenda.unloadedMonth ? undefined : handleStartReached}
        onStartReachedThreshold={START_THRESHOLD_IN_VIEWPORTS}
        onEndReached={agenda.unloadedMonth ? undefined : agenda.showLater}
        onScrollToIndexFailed={noop}
        {...refreshProps}
      />
    </CalendarProvider>
  );
}

export function AgendaView(props: CalendarViewProps): ReactElement {
  // Another attendee's list may lack the row that anchors the scroll position.
  return <AgendaPages key={props.attendeeId} {...props} />;
}
