import {agent} from './agent';
import {analytics} from './analytics';
import {applications} from './applications';
import {auth} from './auth';
import {board} from './board';
import {calendar} from './calendar';
import {chats} from './chats';
import {common} from './common';
import {deals} from './deals';
import {discover} from './discover';
import {feed} from './feed';
import {founder} from './founder';
import {imports} from './imports';
import {meetings} from './meetings';
import {notifications} from './notifications';
import {pitch} from './pitch';
import {settings} from './settings';
import {team} from './team';

/** One namespace per feature. */
export const ENGLISH_STRINGS = {
  agent,
  analytics,
  applications,
  auth,
  board,
  calendar,
  chats,
  common,
  deals,
  discover,
  feed,
  founder,
  imports,
  meetings,
  notifications,
  pitch,
  settings,
  team,
};
