import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow, RowGroup, Screen, ScrollContent} from '@shared/components';

import {ProfileCard} from '../components/ProfileCard';

export function MoreScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  return (
    <Screen header="tab" title={t('common:tabs.More')}>
      <ScrollContent>
        <ProfileCard onPress={() => navigation.navigate('Settings')} />
        <RowGroup>
          <ListRow
            icon="settings"
            tone="primary"
            title={t('title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
