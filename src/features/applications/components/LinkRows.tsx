import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationDetail} from '@core/api/generated';
import {useOpenUrl} from '@core/toasts/useOpenUrl';
import {ListRow, RowGroup} from '@shared/components';
import {formatDuration} from '@shared/utils/dates';

import {formatWebAddress} from '../services/webAddress';

interface LinkRowsProps {
  detail: ApplicationDetail;
}

export function LinkRows({detail}: LinkRowsProps): ReactElement | null {
  const {t} = useTranslation('applications');
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const {id: applicationId, pitchDurationSec, contactEmail, contactName} = detail;
  const {demoUrl} = detail.facts;
  if (pitchDurationSec === null && demoUrl === null && contactEmail === null) {
    return null;
  }
  return (
    <RowGroup>
      {pitchDurationSec !== null && (
        <ListRow
          icon="play"
          tone="primary"
          title={t('links.pitch')}
          value={formatDuration(Math.round(pitchDurationSec))}
          onPress={() => navigation.navigate('PitchPlayer', {applicationId})}
        />
      )}
      {demoUrl !== null && (
        <ListRow
          icon="app-window"
          tone="accent"
          title={t('links.demo')}
          subtitle={formatWebAddress(demoUrl)}
          onPress={() => openUrl(demoUrl)}
        />
      )}
      {contactEmail !== null && (
        <ListRow
          icon="mail"
          tone="success"
          title={contactName ?? t('links.contact')}
          subtitle={contactEmail}
          onPress={() =>
            openUrl(`mailto:${contactEmail.split('@').map(encodeURIComponent).join('@')}`)
          }
        />
      )}
    </RowGroup>
  );
}
