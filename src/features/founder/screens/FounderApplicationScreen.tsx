import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetFounderApplicationQuery, type Stage} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {AppText, Badge, IconButton, Screen, ScrollContent} from '@shared/components';
import type {Tone} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {DecidedSections, OpenSections} from '../components/ApplicationSections';
import {CardsSkeleton} from '../components/CardsSkeleton';

const SKELETON_HEIGHTS = [172, 132, 132];
const STATUS_TONES: Record<Stage, Tone> = {
  new: 'primary',
  in_review: 'warning',
  pipeline: 'accent',
  portfolio: 'success',
  passed: 'neutral',
};

export function FounderApplicationScreen({
  navigation,
  route,
}: ScreenProps<'FounderApplication'>): ReactElement {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  const {applicationId} = route.params;
  const query = useGetFounderApplicationQuery({applicationId});
  const {fund, stage} = query.currentData ?? {};
  const title = fund && stage && (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
      <AppText role="heading" variant="subheading" numberOfLines={1} style={tw`shrink`}>
        {fund.name}
      </AppText>
      <Badge label={t(`statuses.${stage}`)} tone={STATUS_TONES[stage]} />
    </View>
  );
  const actions = fund && (
    <IconButton
      icon="message-circle"
      label={t('detail.openChat')}
      onPress={() => navigation.navigate('Chat', {applicationId})}
    />
  );

  return (
    <Screen titleContent={title} actions={actions}>
      <QueryView query={query} skeleton={<CardsSkeleton cardHeights={SKELETON_HEIGHTS} />}>
        {application => (
          <ScrollContent key={application.id} onRefresh={query.refetch}>
            {application.isDecided ? (
              <DecidedSections application={application} />
            ) : (
              <OpenSections application={application} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
