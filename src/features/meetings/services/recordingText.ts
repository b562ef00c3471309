import {format} from 'date-fns/format';

import type {RecordingDetail, RecordingSummary, TimedText} from '@core/api/generated';
import {i18n} from '@shared/i18n';
import {formatDuration} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

/** Formats as "04:12" or "1:04:12". */
export function formatTimestamp(positionSec: number): string {
  return formatDuration(positionSec).padStart('00:00'.length, '0');
}

export function describeSummarySource({summary, isDraft}: RecordingDetail): string {
  const transcriptSource = isDraft ? 'draft' : 'transcript';
  return i18n.t(`meetings:summary.sources.${summary?.isModelWritten ? 'model' : transcriptSource}`);
}

function formatHeading({title, applicationName, startedAt}: RecordingDetail): string {
  return `${title}\n${joinDetails(applicationName, format(startedAt, 'd MMMM yyyy'))}`;
}

function formatLine({startSec, text}: TimedText): string {
  return `[${formatTimestamp(startSec)}] ${text}`;
}

function formatSection(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [[title, ...lines].join('\n')] : [];
}

export function formatSummaryText(recording: RecordingDetail, summary: RecordingSummary): string {
  const nextSteps = summary.nextSteps.map(({text}) => `• ${text}`);
  return [
    formatHeading(recording),
    ...formatSection(i18n.t('meetings:summary.keyPoints'), summary.keyPoints.map(formatLine)),
    ...formatSection(i18n.t('meetings:summary.nextSteps'), nextSteps),
    describeSummarySource(recording),
  ].join('\n\n');
}

export function formatTranscriptText(recording: RecordingDetail, lines: TimedText[]): string {
  const title = i18n.t(
    recording.isDraft ? 'meetings:transcript.draftTitle' : 'meetings:tabs.transcript',
  );
  return [formatHeading(recording), ...formatSection(title, lines.map(formatLine))].join('\n\n');
}
