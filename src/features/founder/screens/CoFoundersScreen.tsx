import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useListFounderStartupsQuery, type StartupTeam} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {
  AppText,
  EmptyView,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {CoFounderRow} from '../components/CoFounderRow';

interface StartupSectionProps {
  startup: StartupTeam;
  hasHint: boolean;
}

function StartupSection({startup, hasHint}: StartupSectionProps): ReactElement {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {id: startupId, name: startupName, fundNames, founders} = startup;

  return (
    <>
      <SectionHeader title={startupName} />
      {fundNames.length > 0 && (
        <AppText variant="caption" color="secondary" style={tw`-mt-2.5 px-1`}>
          {t('coFounders.appliedTo', {funds: fundNames.join(', ')})}
        </AppText>
      )}
      <RowGroup>
        {founders.map(founder => (
          <CoFounderRow key={founder.email} startup={startup} founder={founder} />
        ))}
        <Hint
          isEnabled={hasHint}
          id="coFounders"
          title={t('hints.coFounders.title')}
          body={t('hints.coFounders.body')}>
          <ListRow
            title={t('coFounders.invite')}
            icon="user-plus"
            tone="primary"
            onPress={() => navigation.navigate('InviteCoFounder', {startupId, startupName})}
          />
        </Hint>
      </RowGroup>
    </>
  );
}

export function CoFoundersScreen(): ReactElement {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  const query = useListFounderStartupsQuery();
  return (
    <Screen title={t('coFounders.title')}>
      <QueryView query={query}>
        {({items: startups}) => (
          <ScrollContent onRefresh={query.refetch}>
            {startups.map((startup, index) => (
              <StartupSection key={startup.id} startup={startup} hasHint={index === 0} />
            ))}
            {startups.length === 0 ? (
              <EmptyView
                icon="users"
                title={t('coFounders.emptyTitle')}
                message={t('coFounders.emptyMessage')}
              />
            ) : (
              <AppText variant="caption" color="secondary" style={tw`px-1`}>
                {t('coFounders.intro')}
              </AppText>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
