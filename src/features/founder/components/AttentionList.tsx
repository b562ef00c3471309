import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetFounderScheduleQuery, type FounderApplicationSummary} from '@core/api/generated';
import {AppText, Icon, Touchable, type IconName} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

interface AttentionRowProps {
  applicationId: string;
  icon: IconName;
  title: string;
  subtitle: string;
}

function AttentionRow({applicationId, icon, title, subtitle}: AttentionRowProps): ReactElement {
  const {tw} = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('FounderApplication', {applicationId})}
      style={tw`mb-3 flex-row items-center gap-3 rounded-[18px] bg-warning-tint px-4 py-3`}>
      <Icon name={icon} color="warning" />
      <View style={tw`flex-1`}>
        <AppText weight="semibold" color="warning" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="warning" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-right" size={18} color="warning" />
    </Touchable>
  );
}

interface AttentionListProps {
  applications: FounderApplicationSummary[];
}

/** What funds are waiting for: requested documents and a choice of meeting time. */
export function AttentionList({applications}: AttentionListProps): ReactElement {
  const {t} = useTranslation('founder');
  const proposals = useGetFounderScheduleQuery().data?.proposals ?? [];
  return (
    <>
      {applications.map(({id, fund, documentRequests}) => (
        <View key={id}>
          {documentRequests
            .filter(({status}) => status === 'requested')
            .map(request => (
              <AttentionRow
                key={request.id}
                applicationId={id}
                icon="file-up"
                title={t('list.documentRequested', {name: request.name})}
                subtitle={joinDetails(fund.name, formatTimeAgo(request.createdAt))}
              />
            ))}
          {proposals
            .filter(({applicationId}) => applicationId === id)
            .map(proposal => (
              <AttentionRow
                key={proposal.id}
                applicationId={id}
                icon="calendar-clock"
                title={t('list.pickTime', {title: proposal.title})}
                subtitle={fund.name}
              />
            ))}
        </View>
      ))}
    </>
  );
}
