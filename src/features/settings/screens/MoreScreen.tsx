import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Hint} from '@core/hints/Hint';
import {isInAudience, useCurrentUser} from '@core/session/useCurrentUser';
import {NextMeetingCard, useTodayMeetings} from '@features/calendar';
import {useProcessingCount} from '@features/meetings';
import {NotificationBell} from '@features/notifications';
import {ListRow, RowGroup, Screen, ScrollContent} from '@shared/components';

import {ProfileCard} from '../components/ProfileCard';

export function MoreScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {navigate} = useNavigation();
  const user = useCurrentUser();
  const isLeadership = isInAudience(user, 'leadership');
  const todayCount = useTodayMeetings().length;
  const processingCount = useProcessingCount();

  return (
    <Screen header="tab" title={t('common:tabs.More')} actions={<NotificationBell />}>
      <ScrollContent>
        <ProfileCard />
        <NextMeetingCard />
        <RowGroup>
          <Hint id="more" title={t('hints.more.title')} body={t('hints.more.body')}>
            <ListRow
              icon="calendar"
              tone="primary"
              title={t('more.calendar')}
              value={todayCount > 0 ? t('more.meetingsToday', {count: todayCount}) : undefined}
              onPress={() => navigate('Calendar')}
            />
          </Hint>
          <ListRow
            icon="mic"
            tone="danger"
            title={t('more.meetings')}
            value={processingCount > 0 ? t('more.processing', {count: processingCount}) : undefined}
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
