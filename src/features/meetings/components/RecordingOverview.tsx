import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RecordingDetail} from '@core/api/generated';
import {ApplicationPickerSheet} from '@core/applications/ApplicationPickerSheet';
import {Callout, Card, ListRow, RowGroup} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {useApplicationLink} from '../hooks/useApplicationLink';
import type {RecordingPlayer} from '../hooks/useRecordingPlayer';
import {LinkedApplicationCard} from './LinkedApplicationCard';
import {PlayerControls} from './PlayerControls';
import {RecordingHeading} from './RecordingHeading';

interface RecordingOverviewProps {
  recording: RecordingDetail;
  player: RecordingPlayer;
}

export function RecordingOverview({recording, player}: RecordingOverviewProps): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  const picker = useDisclosure();
  const linkApplication = useApplicationLink(recording.id);
  const {application, playbackUrl, unreadableSegmentCount} = recording;
  return (
    <>
      <RecordingHeading recording={recording} />
      {application ? (
        <LinkedApplicationCard card={application} />
      ) : (
        <RowGroup>
          <ListRow
            icon="link"
            tone="primary"
            title={t('recorder.linkApplication')}
            onPress={picker.onOpen}
          />
        </RowGroup>
      )}
      {playbackUrl !== null && (
        <Card style={tw`py-2.5`}>
          <PlayerControls recording={recording} player={player} />
        </Card>
      )}
      {unreadableSegmentCount > 0 && (
        <Callout
          tone="warning"
          message={t('status.damagedParts', {count: unreadableSegmentCount})}
        />
      )}
      <ApplicationPickerSheet {...picker} onSelect={linkApplication} />
    </>
  );
}
