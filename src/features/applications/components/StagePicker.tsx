import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import {StageDot} from '@core/applications/StageDot';
import {StageSheet} from '@core/applications/StageSheet';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import {PickerButton} from './PickerButton';

interface StagePickerProps {
  card: ApplicationCard;
}

export function StagePicker({card}: StagePickerProps): ReactElement {
  const {t} = useTranslation(['applications', 'common']);
  const sheet = useDisclosure();
  return (
    <>
      <PickerButton
        label={t('stage')}
        value={t(`common:stages.${card.stage}`)}
        leading={<StageDot stage={card.stage} />}
        onPress={sheet.onOpen}
      />
      <StageSheet {...sheet} card={card} />
    </>
  );
}
