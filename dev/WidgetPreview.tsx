import {endOfDay} from 'date-fns/endOfDay';
import {format} from 'date-fns/format';
import {useSyncExternalStore, type PropsWithChildren, type ReactElement} from 'react';

import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import type {
  NewApplicationsSection,
  TodaySection,
  WidgetSnapshot,
} from '@shared/types/platform/widgets';

import {SNAPSHOT_STORAGE_KEY} from './standIns/widgetServices';
import './widgets.css';

const CLOCK_INTERVAL_MS = 60_000;
const MAX_ROW_COUNT = 3;

function subscribeToStorage(onChange: () => void): () => void {
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}

function findAccessMessage(snapshot: WidgetSnapshot | null): string | undefined {
  if (snapshot === null) {
    return 'Sign in to Dealwave';
  }
  return snapshot.isFounder ? 'For fund members only' : undefined;
}

type AppLinkProps = PropsWithChildren<{path: string; className?: string}>;

function AppLink({path, className, children}: AppLinkProps): ReactElement {
  return (
    <a href={`/${path}`} target="phone" className={className}>
      {children}
    </a>
  );
}

function NewApplicationsContent({newCount, topApplications}: NewApplicationsSection): ReactElement {
  if (newCount === 0) {
    return <p>No new applications</p>;
  }
  return (
    <>
      <mark className="accessory">{newCount} new</mark>
      {topApplications.map(({id, name, sector, score, scoreTone, initials, monogramColor}) => (
        <AppLink key={id} path={`applications/${id}`}>
          <i style={{background: monogramColor}}>{initials}</i>
          <b>{name}</b>
          <small>{sector}</small>
          <mark className={scoreTone}>{score}</mark>
        </AppLink>
      ))}
    </>
  );
}

function TodayContent(today: TodaySection): ReactElement {
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const meetings = today.meetings.filter(
    ({startMs, endMs}) => endMs > currentTime && startMs <= endOfDay(currentTime).getTime(),
  );
  const counts = {
    New: currentTime < today.arrivalDayEndMs ? today.arrivalCount : 0,
    Unread: today.unreadCount,
    Documents: today.documentCount,
  };
  return (
    <>
      <small className="accessory">{format(currentTime, 'EEE d')}</small>
      {meetings.length === 0 && <p>No meetings left today</p>}
      {meetings.slice(0, MAX_ROW_COUNT).map(({id, title, startMs}) => (
        <AppLink key={id} path={`meetings/${id}`}>
          <time>{format(startMs, 'HH:mm')}</time>
          <span>{title}</span>
        </AppLink>
      ))}
      <footer>
        {Object.entries(counts).map(([label, count]) => (
          <div key={label}>
            <small>{label}</small>
            <b>{count}</b>
          </div>
        ))}
      </footer>
    </>
  );
}

/** Draws the app's current widget snapshot in the manner of the native widgets. */
export function WidgetPreview(): ReactElement {
  const json = useSyncExternalStore(subscribeToStorage, () =>
    localStorage.getItem(SNAPSHOT_STORAGE_KEY),
  );
  const snapshot: WidgetSnapshot | null = json === null ? null : JSON.parse(json);
  const accessMessage = findAccessMessage(snapshot);
  const unavailableContent = <p>{accessMessage ?? 'Open Dealwave to update'}</p>;

  return (
    <div className="widgets">
      <h2>Home-screen widgets</h2>
      <section>
        <h3>Fresh applications</h3>
        {snapshot?.newApplications ? (
          <NewApplicationsContent {...snapshot.newApplications} />
        ) : (
          unavailableContent
        )}
      </section>
      <AppLink path="record" className="shortcut record">
        <i />
        <b>Record meeting</b>
        {accessMessage}
      </AppLink>
      <AppLink path="assistant" className="shortcut assistant">
        <i />
        <b>Ask the assistant</b>
        {accessMessage}
      </AppLink>
      <section>
        <h3>Fund today</h3>
        {snapshot?.today ? <TodayContent {...snapshot.today} /> : unavailableContent}
      </section>
    </div>
  );
}
