import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRevokeDeviceMutation, type SignedInDevice} from '@core/api/generated';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {Badge, Button, ListRow} from '@shared/components';
import {formatShortDate, formatTimeAgo} from '@shared/utils/dates';

interface DeviceRowProps {
  device: SignedInDevice;
}

export function DeviceRow({device}: DeviceRowProps): ReactElement {
  const {t} = useTranslation('settings');
  const confirmRemoval = useConfirmedRemoval();
  const [revokeDevice, {isLoading}] = useRevokeDeviceMutation();
  const rowProps = {icon: 'smartphone', title: device.deviceName} as const;

  function confirmSignOut(): Promise<void> {
    return confirmRemoval({
      title: t('devices.signOutTitle', {name: device.deviceName}),
      message: t('devices.signOutMessage'),
      confirmLabel: t('signOut.action'),
      onConfirm: () => revokeDevice({deviceId: device.id}).unwrap(),
    });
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
