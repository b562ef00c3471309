import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Member} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {Avatar, ListRow, RowGroup, SectionHeader} from '@shared/components';
import {joinDetails} from '@shared/utils/text';

interface MemberSectionProps {
  title: string;
  members: Member[];
}

export function MemberSection({title, members}: MemberSectionProps): ReactElement | null {
  const {t} = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (members.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {members.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar person={member} size={40} />}
            title={member.id === user.id ? t('you', {name: member.name}) : member.name}
            subtitle={joinDetails(
              t(`common:roles.${member.role}`),
              member.role === 'director' && member.isAdmin && t('administrator'),
              member.status === 'invited' && member.email,
            )}
            onPress={() => navigation.navigate('Member', {memberId: member.id})}
          />
        ))}
      </RowGroup>
    </>
  );
}
