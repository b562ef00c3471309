import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentMembers} from '@core/session/useCurrentMembers';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {Avatar, Chip, IconTile, OptionSheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {getFirstName} from '../services/meetingText';

interface AttendeeFilterProps {
  /** Null selects the whole fund. */
  attendeeId: string | null;
  onChange: (attendeeId: string | null) => void;
}

export function AttendeeFilter({attendeeId, onChange}: AttendeeFilterProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const user = useCurrentUser();
  const sheet = useDisclosure();
  const colleagues = useCurrentMembers().filter(({id}) => id !== user.id);
  const colleague = colleagues.find(({id}) => id === attendeeId);
  const groupLabel = t(attendeeId === null ? 'filter.fund' : 'filter.mine');
  const options = [
    {value: user.id, label: t('filter.mineOption'), leading: <Avatar person={user} size={36} />},
    {value: null, label: t('filter.fundOption'), leading: <IconTile icon="users" />},
    ...colleagues.map(member => ({
      value: member.id,
      label: member.name,
      leading: <Avatar person={member} size={36} />,
    })),
  ];

  return (
    <>
      <Chip
        label={colleague ? getFirstName(colleague.name) : groupLabel}
        accessibilityHint={t('filter.title')}
        trailingIcon="chevron-down"
        onPress={sheet.onOpen}
        style={tw`max-w-24 gap-1 pr-2.5`}
      />
      <OptionSheet
        {...sheet}
        title={t('filter.title')}
        options={options}
        value={attendeeId}
        onSelect={onChange}
      />
    </>
  );
}
