import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetPublishedPitchQuery} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {ScreenHeader} from '@shared/components/ScreenHeader';
import type {ScreenProps} from '@shared/types/routes';

import {PitchSlide} from '../components/PitchSlide';
import {SlideSkeleton} from '../components/SlideSkeleton';
import {VideoFrame} from '../components/VideoFrame';

export function PitchPlayerScreen({route}: ScreenProps<'PitchPlayer'>): ReactElement {
  const {t} = useTranslation('feed');
  const pitchQuery = useGetPublishedPitchQuery({applicationId: route.params.applicationId});
  const [isMuted, setIsMuted] = useState(true);
  return (
    <VideoFrame header={<ScreenHeader header="close" title={t('pitchTitle')} />}>
      {layout => (
        <QueryView query={pitchQuery} skeleton={<SlideSkeleton />}>
          {pitch => (
            <PitchSlide
              key={pitch.playback.playlistUrl}
              pitch={pitch}
              layout={layout}
              isActive
              hasPlayer
              hasSoundHint
              isMuted={isMuted}
              onMutedChange={setIsMuted}
            />
          )}
        </QueryView>
      )}
    </VideoFrame>
  );
}
