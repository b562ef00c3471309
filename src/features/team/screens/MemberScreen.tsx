import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetFundQuery, type Member} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {AppText, Avatar, EmptyView, Screen, ScrollContent} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {MemberActions} from '../components/MemberActions';
import {MemberRights} from '../components/MemberRights';

interface MemberDetailsProps {
  member: Member | undefined;
}

function MemberDetails({member}: MemberDetailsProps): ReactElement {
  const {t} = useTranslation('team');
  const {tw} = useTheme();
  if (!member || member.status === 'removed') {
    return <EmptyView icon="user-x" title={t('member.gone')} message={t('member.goneMessage')} />;
  }
  return (
    <ScrollContent>
      <View style={tw`items-center gap-1`}>
        <Avatar person={member} size={72} />
        <AppText role="heading" variant="heading" style={tw`mt-2 text-center`}>
          {member.name}
        </AppText>
        <AppText color="secondary" style={tw`text-center`}>
          {member.email}
        </AppText>
      </View>
      <MemberRights member={member} />
      <MemberActions member={member} />
    </ScrollContent>
  );
}

export function MemberScreen({route}: ScreenProps<'Member'>): ReactElement {
  const query = useGetFundQuery();
  return (
    <Screen>
      <QueryView query={query}>
        {({members}) => (
          <MemberDetails member={members.find(({id}) => id === route.params.memberId)} />
        )}
      </QueryView>
    </Screen>
  );
}
