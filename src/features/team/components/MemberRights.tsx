import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateMemberMutation, type Member, type MemberUpdate} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {RowGroup, SectionHeader, SwitchRow, useConfirm} from '@shared/components';

import {RolePicker} from './RolePicker';

interface MemberRightsProps {
  member: Member;
}

export function MemberRights({member}: MemberRightsProps): ReactElement {
  const {t} = useTranslation('team');
  const user = useCurrentUser();
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  const [updateMember, {isLoading}] = useUpdateMemberMutation();

  async function changeRights(role: MemberUpdate['role'], isAdmin: boolean): Promise<void> {
    const losesOwnRights = member.id === user.id && (role === 'manager' || !isAdmin);
    const confirmation = {
      title: t('member.giveUpTitle'),
      message: t('member.giveUpMessage'),
      confirmLabel: t('member.giveUpAction'),
      isDestructive: true,
    };
    if (!losesOwnRights || (await requestConfirmation(confirmation))) {
      await updateMember({memberId: member.id, memberUpdate: {role, isAdmin}})
        .unwrap()
        .catch(showError);
    }
  }

  return (
    <>
      <SectionHeader title={t('role')} />
      <Hint id="member" title={t('hints.member.title')} body={t('hints.member.body')}>
        <RolePicker
          value={member.role}
          disabled={isLoading}
          onChange={role => changeRights(role, member.isAdmin)}
        />
      </Hint>
      {member.role === 'director' && (
        <RowGroup>
          <SwitchRow
            title={t('member.adminRights')}
            subtitle={t('member.adminRightsDescription')}
            isOn={member.isAdmin}
            disabled={isLoading}
            onChange={isAdmin => changeRights('director', isAdmin)}
          />
        </RowGroup>
      )}
    </>
  );
}
