import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {
  useCreateProposalMutation,
  type ApplicationCard,
  type ProposalCreate,
} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {Button, Chip, RowGroup, Screen, ScrollContent, TextField} from '@shared/components';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';
import {useTheme} from '@shared/hooks/useTheme';
import {createId} from '@shared/utils/ids';

import {DEFAULT_DURATION_MIN} from '../calendar.config';
import {useDefaultAttendeeIds} from '../hooks/useDefaultAttendeeIds';
import {useMeetingTimeFormat} from '../hooks/useMeetingTimeFormat';
import {useSuggestedTitle} from '../hooks/useSuggestedTitle';
import {useTitleField} from '../hooks/useTitleField';
import {AttendeesRow} from './AttendeesRow';
import {DurationChips} from './DurationChips';
import {SlotPicker} from './SlotPicker';
import {TextEntryRow} from './TextEntryRow';

interface ProposalFormProps {
  card: ApplicationCard;
}

export function ProposalForm({card}: ProposalFormProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {showError, showToast} = useToast();
  const formatMeetingTime = useMeetingTimeFormat();
  const [createProposal, {isLoading}] = useCreateProposalMutation();
  const [initialId] = useState(createId);
  const [edits, setEdits] = useState<Partial<ProposalCreate>>();
  const proposal = {
    id: initialId,
    title: useSuggestedTitle(card),
    attendeeIds: useDefaultAttendeeIds(card),
    durationMin: DEFAULT_DURATION_MIN,
    location: '',
    slots: [],
    ...edits,
  };
  const {attendeeIds, durationMin, slots} = proposal;
  const {titleFieldProps, checkTitle} = useTitleField(proposal.title);
  const markSaved = useDiscardGuard(edits !== undefined);

  /** Each edit takes a new id, so that only an unchanged retry counts as a repeated request. */
  function editFields(fields: Partial<ProposalCreate>): void {
    setEdits(previousEdits => ({...previousEdits, ...fields, id: createId()}));
  }

  async function sendProposal(): Promise<void> {
    const {error} = await createProposal({applicationId: card.id, proposalCreate: proposal});
    if (error) {
      showError(error);
      return;
    }
    showToast(t('propose.sent', {name: card.name}));
    markSaved();
    navigation.goBack();
  }

  const footer = (
    <>
      {slots.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={tw`-mx-4`}
          contentContainerStyle={tw`gap-1.5 px-4`}>
          {slots.map(slot => (
            <Chip
              key={slot}
              label={formatMeetingTime(slot)}
              aria-label={t('propose.removeSlot', {time: formatMeetingTime(slot)})}
              trailingIcon="x"
              onPress={() => editFields({slots: slots.filter(other => other !== slot)})}
            />
          ))}
        </ScrollView>
      )}
      <Button
        label={t('propose.send', {count: slots.length})}
        disabled={slots.length === 0}
        isLoading={isLoading}
        onPress={() => checkTitle() && sendProposal()}
      />
    </>
  );

  return (
    <Screen header="close" title={t('propose.title')} footer={footer}>
      <ScrollContent>
        <TextField {...titleFieldProps} onChangeText={title => editFields({title})} />
        <RowGroup>
          <View style={tw`py-3`}>
            <DurationChips
              durationMin={durationMin}
              onChange={value => editFields({durationMin: value})}
            />
          </View>
          <AttendeesRow
            attendeeIds={attendeeIds}
            onChange={value => editFields({attendeeIds: value})}
          />
          <TextEntryRow
            field="location"
            text={proposal.location}
            onChange={location => editFields({location})}
          />
        </RowGroup>
        <SlotPicker
          durationMin={durationMin}
          attendeeIds={attendeeIds}
          slots={slots}
          onChange={value => editFields({slots: value})}
        />
      </ScrollContent>
    </Screen>
  );
}
