import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetWorkingHoursQuery} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {AppText, Screen, ScrollContent, SectionHeader} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {CardsSkeleton} from '../components/CardsSkeleton';
import {FeedLinkCard} from '../components/FeedLinkCard';
import {WorkingHoursCard} from '../components/WorkingHoursCard';

export function CalendarSettingsScreen(): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const query = useGetWorkingHoursQuery();
  return (
    <Screen title={t('settings.title')}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {hours => (
          <ScrollContent onRefresh={query.refetch}>
            <SectionHeader title={t('settings.workingHours')} />
            <WorkingHoursCard savedHours={hours} />
            <AppText variant="caption" color="secondary" style={tw`-mt-1 px-1`}>
              {t('settings.workingHoursHelp')}
            </AppText>
            <SectionHeader title={t('settings.feed')} />
            <FeedLinkCard />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
