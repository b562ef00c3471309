import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetFundQuery} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {useCurrentMembers} from '@core/session/useCurrentMembers';
import {Button, EmptyView, IconButton, Screen, ScrollContent} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

import {MemberSection} from '../components/MemberSection';

export function TeamScreen({navigation}: ScreenProps<'Team'>): ReactElement {
  const {t} = useTranslation('team');
  const query = useGetFundQuery();
  const isAlone = useCurrentMembers().length === 1;
  const openInvitation = (): void => navigation.navigate('InviteMember');
  const inviteButton = (
    <Hint id="team" title={t('hints.team.title')} body={t('hints.team.body')}>
      <IconButton
        icon="user-plus"
        variant="primary"
        label={t('invite.title')}
        onPress={openInvitation}
      />
    </Hint>
  );
  return (
    <Screen title={t('title')} actions={inviteButton}>
      <QueryView query={query}>
        {({members}) => (
          <ScrollContent onRefresh={query.refetch}>
            <MemberSection
              title={t('members')}
              members={members.filter(({status}) => status === 'active')}
            />
            <MemberSection
              title={t('pending')}
              members={members.filter(({status}) => status === 'invited')}
            />
            {isAlone && (
              <EmptyView icon="users" title={t('alone.title')} message={t('alone.message')}>
                <Button label={t('invite.title')} onPress={openInvitation} />
              </EmptyView>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
