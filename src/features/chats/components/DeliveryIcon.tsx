import type {ReactElement} from 'react';

import {Icon} from '@shared/components';

import type {DeliveryStatus} from '../services/threadMessages';

const ICON_BY_STATUS = {
  pending: {name: 'clock', color: 'secondary'},
  sent: {name: 'check', color: 'secondary'},
  read: {name: 'check-check', color: 'primary'},
  failed: {name: 'circle-alert', color: 'danger'},
} as const;

interface DeliveryIconProps {
  status: DeliveryStatus;
}

export function DeliveryIcon({status}: DeliveryIconProps): ReactElement {
  return <Icon {...ICON_BY_STATUS[status]} size={14} />;
}
