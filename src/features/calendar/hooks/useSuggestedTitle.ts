import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';

import {useApplicationMeetings} from './useApplicationMeetings';

export function useSuggestedTitle(card: ApplicationCard | undefined): string {
  const {t} = useTranslation('calendar');
  const {currentData: meetings = []} = useApplicationMeetings(card?.id);
  if (!card) {
    return '';
  }
  if (card.stage === 'portfolio') {
    return t('titles.checkIn', {name: card.name});
  }
  return t(meetings.length > 0 ? 'titles.followUp' : 'titles.intro', {name: card.name});
}
