import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetPitchOptionsQuery, useListPitchesQuery} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Badge, Screen} from '@shared/components';

import {PitchContent} from '../components/PitchContent';
import {PitchSkeleton} from '../components/PitchSkeleton';

export function PitchScreen(): ReactElement {
  const {t} = useTranslation(['pitch', 'common']);
  const pitchesQuery = useListPitchesQuery({});
  const optionsQuery = useGetPitchOptionsQuery();
  const [selectedId, setSelectedId] = useState<string>();
  const pitches = pitchesQuery.data?.items;
  const latestPitch = pitches?.find(({state}) => state !== 'failed');
  const shownPitch = pitches?.find(({id}) => id === selectedId) ?? latestPitch;

  useEffect(() => setSelectedId(undefined), [latestPitch?.id]);

  const hasFreeAttempt = optionsQuery.data?.applications.some(
    ({nextAttempt}) => nextAttempt === 'free',
  );
  const badge = shownPitch ? (
    <Badge
      tone={shownPitch.playback ? 'success' : 'primary'}
      label={t(`states.${shownPitch.state}`)}
    />
  ) : (
    hasFreeAttempt && <Badge tone="success" label={t('attempts.free')} />
  );

  return (
    <Screen header="tab" title={t('common:tabs.Pitch')} actions={pitches && badge}>
      <QueryView query={optionsQuery} skeleton={<PitchSkeleton />}>
        {options => (
          <QueryView query={pitchesQuery} skeleton={<PitchSkeleton />}>
            {({items}) => (
              <PitchContent
                pitches={items}
                shownPitch={shownPitch}
                options={options}
                onSelect={setSelectedId}
                onRefresh={() => Promise.all([pitchesQuery.refetch(), optionsQuery.refetch()])}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
