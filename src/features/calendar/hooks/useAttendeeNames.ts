import {useTranslation} from 'react-i18next';

import {useCurrentMembers} from '@core/session/useCurrentMembers';
import {useCurrentUser} from '@core/session/useCurrentUser';

import {getFirstName} from '../services/meetingText';

/** Returns a formatter for "you, Jonas". */
export function useAttendeeNames(): (userIds: string[]) => string {
  const {t} = useTranslation('calendar');
  const user = useCurrentUser();
  const members = useCurrentMembers();

  function getName(userId: string): string {
    const name = members.find(({id}) => id === userId)?.name ?? '';
    return userId === user.id ? t('availability.you') : getFirstName(name);
  }

  return userIds => userIds.map(getName).join(', ');
}
