import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {signOut} from '@core/session/sessionThunks';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import {selectUnsentCount} from '@core/uploads/selectors';
import {ListRow, useConfirm} from '@shared/components';

export function SignOutRow(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const requestConfirmation = useConfirm();
  const unsentCount = useAppSelector(selectUnsentCount);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsent', {count: unsentCount}) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(signOut(user.id));
    }
  }

  return (
    <ListRow
      isDestructive
      icon="log-out"
      tone="danger"
      title={t('signOut.action')}
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
