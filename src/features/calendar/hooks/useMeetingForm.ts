import {skipToken} from '@reduxjs/toolkit/query';
import isEqual from 'lodash-es/isEqual';
import omitBy from 'lodash-es/omitBy';
import {useState} from 'react';

import {useGetApplicationQuery, type ApplicationCard, type MeetingItem} from '@core/api/generated';
import type {MeetingEdits} from '@core/meetings/meetingChanges';

import {buildApplicationEdits} from '../services/meetingDefaults';
import {useSuggestedTitle} from './useSuggestedTitle';

export interface MeetingFormState {
  isNew: boolean;
  /** The meeting when the form opened, whose version a save is checked against. */
  initialMeeting: MeetingItem;
  /** Only the fields that the user has changed. */
  edits: MeetingEdits;
  values: MeetingItem;
  card: ApplicationCard | undefined;
  editFields: (edits: MeetingEdits) => void;
  linkApplication: (card: ApplicationCard | null) => void;
}

export function useMeetingForm(meeting: MeetingItem, isNew: boolean): MeetingFormState {
  const [initialMeeting] = useState(meeting);
  const [touchedFields, setTouchedFields] = useState<MeetingEdits>({});
  const [pickedCard, setPickedCard] = useState<ApplicationCard | null>(null);
  const {applicationId} = {...initialMeeting, ...touchedFields};
  const application = useGetApplicationQuery(applicationId ? {applicationId} : skipToken);
  const card = application.currentData ?? pickedCard ?? undefined;
  const suggestedTitle = useSuggestedTitle(isNew ? card : undefined);
  const initialValues: Record<string, unknown> = initialMeeting;

  function editFields(edits: MeetingEdits): void {
    setTouchedFields(fields => ({...fields, ...edits}));
  }

  function linkApplication(nextCard: ApplicationCard | null): void {
    setPickedCard(nextCard);
    editFields(buildApplicationEdits(nextCard, isNew || initialMeeting.invitesFounders));
  }

  return {
    isNew,
    initialMeeting,
    edits: omitBy(touchedFields, (value, field) => isEqual(value, initialValues[field])),
    values: {...initialMeeting, title: initialMeeting.title || suggestedTitle, ...touchedFields},
    card,
    editFields,
    linkApplication,
  };
}
