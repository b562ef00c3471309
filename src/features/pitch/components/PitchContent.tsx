import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {FounderPitch, PitchOptions} from '@core/api/generated';
import {Callout, Chip, ScrollContent} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {GenerationProgress} from './GenerationProgress';
import {PitchBanner} from './PitchBanner';
import {PitchForm} from './PitchForm';
import {PitchPreview} from './PitchPreview';

interface PitchContentProps {
  /** Newest first. */
  pitches: FounderPitch[];
  shownPitch: FounderPitch | undefined;
  options: PitchOptions;
  onSelect: (pitchId: string) => void;
  onRefresh: () => unknown;
}

/** The form until there is a pitch, then its progress, then its preview. */
export function PitchContent({
  pitches,
  shownPitch,
  options,
  onSelect,
  onRefresh,
}: PitchContentProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const failure = pitches[0]?.error;
  const versions = pitches.filter(({state}) => state !== 'failed');

  const header = (
    <>
      {failure && (
        <Callout
          tone="danger"
          title={t('failure.title')}
          message={t('failure.message', {reason: t(`failure.${failure}`)})}
        />
      )}
      {pitches.length === 0 && (
        <PitchBanner icon="play" title={t('intro.title')} body={t('intro.body')} />
      )}
      {versions.length > 1 && (
        <View style={tw`flex-row flex-wrap justify-center gap-2`}>
          {versions.map(({id, name, attemptNo}) => (
            <Chip
              key={id}
              label={t('preview.version', {name, attemptNo})}
              isSelected={id === shownPitch?.id}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
      )}
    </>
  );

  if (!shownPitch) {
    return <PitchForm options={options} header={header} onRefresh={onRefresh} />;
  }
  return (
    <ScrollContent onRefresh={onRefresh}>
      {header}
      {shownPitch.playback ? (
        <PitchPreview
          pitch={shownPitch}
          otherPitches={versions.filter(({id}) => id !== shownPitch.id)}
          options={options}
        />
      ) : (
        <GenerationProgress pitch={shownPitch} />
      )}
    </ScrollContent>
  );
}
