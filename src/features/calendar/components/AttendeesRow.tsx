import xor from 'lodash-es/xor';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCurrentMembers} from '@core/session/useCurrentMembers';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {Avatar, AvatarStack, Button, Icon, ListRow, Sheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import {useAttendees} from '../hooks/useAttendees';

interface AttendeesRowProps {
  attendeeIds: string[];
  onChange: (attendeeIds: string[]) => void;
}

export function AttendeesRow({attendeeIds, onChange}: AttendeesRowProps): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const user = useCurrentUser();
  const sheet = useDisclosure();
  const members = useCurrentMembers();
  const attendees = useAttendees(attendeeIds);
  const currentIds = attendees.map(({id}) => id);

  function toggleAttendee(memberId: string): void {
    const nextIds = xor(currentIds, [memberId]);
    if (nextIds.length > 0) {
      onChange(nextIds);
    }
  }

  return (
    <>
      <ListRow
        icon="users"
        title={t('form.team')}
        trailing={<AvatarStack people={attendees} />}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title={t('form.team')}>
        <View>
          {members.map(member => {
            const isSelected = currentIds.includes(member.id);
            return (
              <ListRow
                key={member.id}
                leading={<Avatar person={member} size={36} />}
                title={member.id === user.id ? t('form.you', {name: member.name}) : member.name}
                subtitle={t(`common:roles.${member.role}`)}
                isSelected={isSelected}
                trailing={
                  <Icon
                    name={isSelected ? 'circle-check' : 'circle'}
                    color={isSelected ? 'primary' : 'secondary'}
                    size={22}
                  />
                }
                onPress={() => toggleAttendee(member.id)}
              />
            );
          })}
        </View>
        <Button label={t('common:actions.done')} onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}
