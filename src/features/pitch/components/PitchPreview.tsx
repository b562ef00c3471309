import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {FounderPitch, PitchOptions} from '@core/api/generated';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {Hint} from '@core/hints/Hint';
import {useAppSelector} from '@core/store/hooks';
import {Button, ListRow, Logo, RowGroup, Sheet} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {GenerateAgainButton} from './GenerateAgainButton';
import {PreviewPlayer} from './PreviewPlayer';
import {PublishForm} from './PublishForm';
import {UnpublishButton} from './UnpublishButton';

interface PitchPreviewProps {
  pitch: FounderPitch;
  otherPitches: FounderPitch[];
  options: PitchOptions;
}

export function PitchPreview({pitch, otherPitches, options}: PitchPreviewProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const {isOpen, onOpen, onClose} = useDisclosure();
  const applications = options.applications.filter(({startupId}) => startupId === pitch.startupId);
  const source = applications.find(({id}) => id === pitch.applicationId);
  const sourceName = source?.fundName ?? pitch.name;
  const sourceText = t(pitch.isWebsiteUsed ? 'preview.fromWebsite' : 'preview.fromApplication');
  const fundNames = applications
    .filter(({id}) => pitch.publishedApplicationIds.includes(id))
    .map(({fundName}) => fundName);
  const isPublished = fundNames.length > 0;

  return (
    <>
      {pitch.playback && (
        <PreviewPlayer key={pitch.playback.playlistUrl} playback={pitch.playback} />
      )}
      <RowGroup>
        {isPublished ? (
          <ListRow
            title={t('preview.publishedTo', {funds: fundNames.join(', ')})}
            subtitle={sourceText}
            icon="circle-check"
            tone="success"
          />
        ) : (
          <ListRow
            title={sourceName}
            subtitle={sourceText}
            leading={<Logo name={sourceName} url={source?.fundLogoUrl} size={36} />}
          />
        )}
      </RowGroup>
      <View style={tw`flex-row flex-wrap-reverse gap-2.5`}>
        {isPublished && <UnpublishButton pitchId={pitch.id} disabled={isOffline} />}
        <Hint
          id="pitchPublish"
          title={t('hints.pitchPublish.title')}
          body={t('hints.pitchPublish.body')}
          style={tw`grow-2`}>
          <Button
            icon="send"
            label={t(isPublished ? 'preview.changeFunds' : 'publish.action')}
            disabled={isOffline}
            onPress={onOpen}
          />
        </Hint>
      </View>
      <GenerateAgainButton options={options} disabled={isOffline} />
      <Sheet isOpen={isOpen} onClose={onClose} title={t('publish.action')}>
        <PublishForm
          pitch={pitch}
          otherPitches={otherPitches}
          applications={applications}
          onPublished={onClose}
        />
      </Sheet>
    </>
  );
}
