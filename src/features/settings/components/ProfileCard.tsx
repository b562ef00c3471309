import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentUser} from '@core/session/useCurrentUser';
import {Avatar, ListRow, RowGroup} from '@shared/components';
import {joinDetails} from '@shared/utils/text';

export function ProfileCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar person={user} size={52} />}
        title={user.name}
        subtitle={joinDetails(t(`roles.${user.role}`), user.tenantName)}
        onPress={() => navigation.navigate('Profile')}
      />
    </RowGroup>
  );
}
