import partition from 'lodash-es/partition';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useListDevicesQuery} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {RowGroup, Screen, ScrollContent} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';

import {DeviceRow} from '../components/DeviceRow';

export function DevicesScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const query = useListDevicesQuery({limit: LIMITS.pageSize});
  return (
    <Screen title={t('devices.title')}>
      <QueryView query={query}>
        {({items}) => {
          const [[currentDevice], otherDevices] = partition(items, device => device.isCurrent);
          return (
            <ScrollContent onRefresh={query.refetch}>
              <RowGroup>
                {currentDevice && (
                  <Hint
                    id="devices"
                    title={t('hints.devices.title')}
                    body={t('hints.devices.body')}>
                    <DeviceRow device={currentDevice} />
                  </Hint>
                )}
                {otherDevices.map(device => (
                  <DeviceRow key={device.id} device={device} />
                ))}
              </RowGroup>
            </ScrollContent>
          );
        }}
      </QueryView>
    </Screen>
  );
}
