import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRevokeDeviceMutation, type SignedInDevice} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {Badge, Button, ListRow, useConfirm} from '@shared/components';
import {formatShortDate, formatTimeAgo} from '@shared/utils/dates';

interface DeviceRowProps {
  device: SignedInDevice;
}

export function DeviceRow({device}: DeviceRowProps): ReactElement {
  const {t} = useTranslation('settings');
  const requestConfirmation = useConfirm();
  const {showError} = useToast();
  const [revokeDevice, {isLoading}] = useRevokeDeviceMutation();
  const rowProps = {icon: 'smartphone', title: device.deviceName} as const;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.signOutTitle', {name: device.deviceName}),
      message: t('devices.signOutMessage'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await revokeDevice({deviceId: device.id}).unwrap().catch(showError);
    }
  }

  if (device.isCurrent) {
    return (
      <ListRow
        {...rowProps}
        tone="success"
        subtitle={t('devices.signedIn', {date: formatShortDate(device.createdAt)})}
        trailing={<Badge tone="success" label={t('devices.current')} />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      tone="primary"
      subtitle={t('devices.active', {time: formatTimeAgo(device.lastActiveAt)})}
      trailing={
        <Button
          isCompact
          variant="danger"
          label={t('signOut.action')}
          isLoading={isLoading}
          onPress={confirmSignOut}
        />
      }
    />
  );
}
