import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSetLeadMutation, type ApplicationCard} from '@core/api/generated';
import {cardReceived} from '@core/applications/receivedCardsSlice';
import {useCurrentMembers} from '@core/session/useCurrentMembers';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useMember} from '@core/session/useFund';
import {useAppDispatch} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {Avatar, Icon, IconTile, OptionSheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {PickerButton} from './PickerButton';

interface LeadPickerProps {
  card: ApplicationCard;
}

export function LeadPicker({card}: LeadPickerProps): ReactElement {
  const {t} = useTranslation(['applications', 'common']);
  const {tw} = useTheme();
  const dispatch = useAppDispatch();
  const {showError} = useToast();
  const sheet = useDisclosure();
  const user = useCurrentUser();
  const members = useCurrentMembers();
  const lead = useMember(card.leadManagerId);
  const [setLead, {isLoading}] = useSetLeadMutation();

  async function assignLead(leadManagerId: string | null): Promise<void> {
    const {data, error} = await setLead({applicationId: card.id, leadUpdate: {leadManagerId}});
    if (data) {
      dispatch(cardReceived({card: data, receivedAt: Date.now()}));
    } else {
      showError(error);
    }
  }

  const memberOptions = members.map(member => ({
    value: member.id,
    label: member.name,
    subtitle: joinDetails(
      t(`common:roles.${member.role}`),
      member.id === user.id && t('you'),
      member.status === 'invited' && t('lead.invited'),
    ),
    leading: <Avatar person={member} size={36} />,
  }));
  const noLeadOption = {
    value: null,
    label: t('lead.none'),
    leading: <IconTile icon="user-round-x" tone="neutral" />,
  };

  return (
    <>
      <PickerButton
        label={t('lead.title')}
        value={lead?.name ?? t('lead.none')}
        leading={
          lead ? (
            <Avatar person={lead} size={26} />
          ) : (
            <Icon name="user-round-plus" size={18} color="secondary" />
          )
        }
        isLoading={isLoading}
        style={tw`shrink`}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title={t('lead.title')}
        options={[...memberOptions, noLeadOption]}
        value={card.leadManagerId}
        onSelect={assignLead}
      />
    </>
  );
}
