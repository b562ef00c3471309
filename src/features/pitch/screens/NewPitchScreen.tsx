import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetPitchOptionsQuery} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {ListSkeleton, Screen} from '@shared/components';
import {useOpenTab} from '@shared/hooks/useOpenTab';

import {PitchForm} from '../components/PitchForm';

export function NewPitchScreen(): ReactElement {
  const {t} = useTranslation('pitch');
  const openTab = useOpenTab();
  const optionsQuery = useGetPitchOptionsQuery();
  return (
    <Screen header="close" title={t('form.title')}>
      <QueryView query={optionsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {options => <PitchForm options={options} onQueued={() => openTab('Pitch')} />}
      </QueryView>
    </Screen>
  );
}
