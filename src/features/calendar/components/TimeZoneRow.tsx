import union from 'lodash-es/union';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useListTimeZonesQuery, useUpdateProfileMutation} from '@core/api/generated';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {Callout, Chip} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

import {formatZoneName} from '../services/meetingText';
import {ChoiceRow} from './ChoiceRow';

export function TimeZoneRow(): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const {showError} = useToast();
  const user = useCurrentUser();
  const deviceZone = usePlatform().device.getTimeZone();
  const {data: timeZones} = useListTimeZonesQuery();
  const [updateProfile] = useUpdateProfileMutation();

  function saveTimeZone(timeZone: string): void {
    updateProfile({profileUpdate: {timeZone}}).unwrap().catch(showError);
  }

  return (
    <>
      <ChoiceRow
        icon="globe"
        title={t('settings.timeZone')}
        value={user.timeZone}
        options={union([user.timeZone, deviceZone], timeZones)}
        formatOption={formatZoneName}
        onSelect={saveTimeZone}
      />
      {deviceZone !== user.timeZone && (
        <View style={tw`pb-4`}>
          <Callout message={t('settings.deviceZone', {zone: formatZoneName(deviceZone)})}>
            <Chip
              label={t('settings.useDeviceZone')}
              onPress={() => saveTimeZone(deviceZone)}
              style={tw`mt-1.5 self-start`}
            />
          </Callout>
        </View>
      )}
    </>
  );
}
