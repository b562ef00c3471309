import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '@core/api/errors';
import {
  useRemoveMemberMutation,
  useResendInvitationMutation,
  type Member,
} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {AppText, Button, Callout, ListRow, RowGroup, Sheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import {SuccessorPicker} from './SuccessorPicker';

interface MemberActionsProps {
  member: Member;
}

export function MemberActions({member}: MemberActionsProps): ReactElement {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const {showToast, showError} = useToast();
  const removalSheet = useDisclosure();
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const [resendInvitation, resending] = useResendInvitationMutation();
  const [removeMember, removal] = useRemoveMemberMutation();
  const isInvited = member.status === 'invited';
  const removalKind = isInvited ? 'revocation' : 'removal';

  function sendAgain(): void {
    resendInvitation({memberId: member.id})
      .unwrap()
      .then(() => showToast(t('invite.sent', {name: member.name})), showError);
  }

  async function confirmRemoval(): Promise<void> {
    const {error} = await removeMember({memberId: member.id, successorId});
    if (!error) {
      showToast(t(`${removalKind}.done`, {name: member.name}));
      navigation.goBack();
    }
  }

  return (
    <>
      <RowGroup>
        {isInvited && (
          <ListRow
            icon="send"
            tone="primary"
            title={t('member.resend')}
            trailing={null}
            disabled={resending.isLoading}
            onPress={sendAgain}
          />
        )}
        <ListRow
          isDestructive
          icon="user-minus"
          tone="danger"
          title={t(`${removalKind}.action`)}
          trailing={null}
          onPress={removalSheet.onOpen}
        />
      </RowGroup>
      <Sheet {...removalSheet} title={t(`${removalKind}.title`, {name: member.name})}>
        <AppText color="secondary">
          {t(`${removalKind}.message`, {email: member.email ?? member.name})}
        </AppText>
        {!isInvited && (
          <SuccessorPicker
            leavingMemberId={member.id}
            successorId={successorId}
            onChange={setSuccessorId}
          />
        )}
        {removal.isError && <Callout tone="danger" message={getErrorMessage(removal.error)} />}
        <Button
          variant="destructive"
          label={t(`${removalKind}.confirm`)}
          isLoading={removal.isLoading}
          onPress={confirmRemoval}
        />
      </Sheet>
    </>
  );
}
