import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Hint} from '@core/hints/Hint';
import {isInAudience, useCurrentUser} from '@core/session/useCurrentUser';
import {NotificationBell} from '@features/notifications';
import {ListRow, RowGroup, Screen, ScrollContent} from '@shared/components';

import {ProfileCard} from '../components/ProfileCard';

export function MoreScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {navigate} = useNavigation();
  const user = useCurrentUser();
  const isLeadership = isInAudience(user, 'leadership');

  return (
    <Screen header="tab" title={t('common:tabs.More')} actions={<NotificationBell />}>
      <ScrollContent>
        <ProfileCard />
        <RowGroup>
          <Hint id="more" title={t('hints.more.title')} body={t('hints.more.body')}>
            <ListRow
              icon="calendar"
              tone="primary"
              title={t('more.calendar')}
              onPress={() => navigate('Calendar')}
            />
          </Hint>
          <ListRow
            icon="mic"
            tone="danger"
            title={t('more.meetings')}
            onPress={() => navigate('Meetings')}
          />
          {isInAudience(user, 'director') && (
            <ListRow
              icon="chart-column"
              tone="success"
              title={t('more.analytics')}
              onPress={() => navigate('Analytics')}
            />
          )}
          {user.isAdmin && (
            <ListRow
              icon="users"
              tone="accent"
              title={t('more.team')}
              onPress={() => navigate('Team')}
            />
          )}
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="link"
            tone="primary"
            title={t('more.shareLink')}
            onPress={() => navigate('ShareFormLink')}
          />
          {isLeadership && (
            <ListRow
              icon="target"
              tone="success"
              title={t('more.fundProfile')}
              onPress={() => navigate('FundProfile')}
            />
          )}
          {isLeadership && (
            <ListRow
              icon="file-up"
              tone="warning"
              title={t('more.importExport')}
              onPress={() => navigate('ImportExport')}
            />
          )}
          {user.isAdmin && (
            <ListRow
              icon="key-round"
              tone="accent"
              title={t('more.apiKeys')}
              onPress={() => navigate('ApiKeys')}
            />
          )}
          <ListRow
            icon="settings"
            tone="primary"
            title={t('title')}
            onPress={() => navigate('Settings')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
