import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteAccountMutation} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {clearDevice} from '@core/session/sessionThunks';
import {isInAudience, useCurrentUser} from '@core/session/useCurrentUser';
import {useAppDispatch} from '@core/store/hooks';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {SuccessorPicker} from '@features/team';
import {Button, Callout, Screen, ScrollContent} from '@shared/components';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const confirmRemoval = useConfirmedRemoval();
  const [deleteAccount, {isLoading}] = useDeleteAccountMutation();
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const isMember = isInAudience(user, 'member');

  function confirmDeletion(): Promise<void> {
    return confirmRemoval({
      title: t('deletion.confirmTitle'),
      message: t('deletion.warning'),
      confirmLabel: t('common:actions.delete'),
      async onConfirm() {
        await deleteAccount({successorId}).unwrap();
        await dispatch(clearDevice(user.id));
      },
    });
  }

  const footer = (
    <Hint
      id="deleteAccount"
      title={t('hints.deleteAccount.title')}
      body={t('hints.deleteAccount.body')}>
      <Button
        variant="destructive"
        label={t('deletion.action')}
        isLoading={isLoading}
        onPress={confirmDeletion}
      />
    </Hint>
  );
  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <ScrollContent>
        <Callout
          tone="warning"
          icon="triangle-alert"
          title={t('deletion.warning')}
          message={t(isMember ? 'deletion.member' : 'deletion.founder')}
        />
        {isMember && (
          <SuccessorPicker
            leavingMemberId={user.id}
            successorId={successorId}
            onChange={setSuccessorId}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
