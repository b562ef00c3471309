import {handleActivityEvent} from './activityEvents';
import {handleAgentEvent} from './agentEvents';
import {handleApplicationEvent} from './applicationEvents';
import {handleChatEvent} from './chatEvents';
import {handleFounderEvent} from './founderEvents';
import {handleImportEvent} from './importEvents';
import {handleMeetingEvent} from './meetingEvents';
import {handleNotificationEvent} from './notificationEvents';
import {handlePitchEvent} from './pitchEvents';
import {handleRecordingEvent} from './recordingEvents';
import {handleSessionEvent} from './sessionEvents';

/** Each handler receives every event and applies those of its feature to the cache. */
export const EVENT_HANDLERS = [
  handleActivityEvent,
  handleAgentEvent,
  handleApplicationEvent,
  handleChatEvent,
  handleFounderEvent,
  handleImportEvent,
  handleMeetingEvent,
  handleNotificationEvent,
  handlePitchEvent,
  handleRecordingEvent,
  handleSessionEvent,
];
