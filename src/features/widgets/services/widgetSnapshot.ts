import type {ApplicationCard, MeetingItem, TodayCounts} from '@core/api/generated';
import {getEndTime} from '@core/meetings/meetingCache';
import {getShortTitle} from '@features/calendar';
import {MONOGRAM_COLORS} from '@shared/constants/theme.config';
import type {
  NewApplicationsSection,
  TodaySection,
  WidgetApplication,
  WidgetMeeting,
  WidgetSnapshot,
} from '@shared/types/platform/widgets';
import {getScoreTone} from '@shared/utils/scores';
import {getInitials, joinDetails, pickByName} from '@shared/utils/text';

const SNAPSHOT_VERSION = 1;
const TOP_APPLICATION_COUNT = 3;

export const FOUNDER_SNAPSHOT: WidgetSnapshot = {
  version: SNAPSHOT_VERSION,
  isFounder: true,
  newApplications: null,
  today: null,
};

/** A value is undefined until it has loaded. */
interface SnapshotSources {
  /** The applications in New, highest score first. */
  newCards: ApplicationCard[] | undefined;
  newCount: number | undefined;
  meetings: MeetingItem[] | undefined;
  meetingsFromMs: number;
  meetingsUntilMs: number;
  todayCounts: TodayCounts | undefined;
  unreadCount: number;
  userId: string;
}

function buildApplication({id, name, sector, scoreTotal}: ApplicationCard): WidgetApplication {
  return {
    id,
    name,
    sector: sector ?? '',
    score: scoreTotal,
    scoreTone: getScoreTone(scoreTotal),
    initials: getInitials(name),
    monogramColor: pickByName(name, MONOGRAM_COLORS),
  };
}

function buildMeeting(meeting: MeetingItem): WidgetMeeting {
  return {
    id: meeting.id,
    title: joinDetails(getShortTitle(meeting), meeting.application?.name),
    startMs: Date.parse(meeting.startAt),
    endMs: getEndTime(meeting).getTime(),
  };
}

function buildNewApplicationsSection({
  newCards,
  newCount,
}: SnapshotSources): NewApplicationsSection | null {
  if (newCards === undefined || newCount === undefined) {
    return null;
  }
  return {
    newCount,
    topApplications: newCards.slice(0, TOP_APPLICATION_COUNT).map(buildApplication),
  };
}

function buildTodaySection(sources: SnapshotSources): TodaySection | null {
  const {meetings, meetingsFromMs, meetingsUntilMs, todayCounts, unreadCount, userId} = sources;
  if (meetings === undefined || todayCounts === undefined) {
    return null;
  }
  return {
    meetings: meetings
      .filter(({attendeeIds}) => attendeeIds.includes(userId))
      .map(buildMeeting)
      .filter(({startMs, endMs}) => endMs > meetingsFromMs && startMs < meetingsUntilMs),
    meetingsUntilMs,
    arrivalCount: todayCounts.arrivalCount,
    arrivalDayEndMs: Date.parse(todayCounts.dayEndsAt),
    unreadCount,
    documentCount: todayCounts.documentCount,
  };
}

export function buildMemberSnapshot(sources: SnapshotSources): WidgetSnapshot {
  return {
    version: SNAPSHOT_VERSION,
    isFounder: false,
    newApplications: buildNewApplicationsSection(sources),
    today: buildTodaySection(sources),
  };
}
