import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard, Stage} from '@core/api/generated';
import {MoveSheet} from '@features/board';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {PickerButton} from './PickerButton';

const DOT_CLASSES: Record<Stage, string> = {
  new: 'bg-primary-fill',
  in_review: 'bg-warning-fill',
  pipeline: 'bg-accent',
  portfolio: 'bg-success-fill',
  passed: 'bg-secondary',
};

interface StagePickerProps {
  card: ApplicationCard;
}

export function StagePicker({card}: StagePickerProps): ReactElement {
  const {t} = useTranslation(['applications', 'common']);
  const {tw} = useTheme();
  const sheet = useDisclosure();
  return (
    <>
      <PickerButton
        label={t('stage')}
        value={t(`common:stages.${card.stage}`)}
        leading={<View style={tw.style('ml-1 size-2 rounded-full', DOT_CLASSES[card.stage])} />}
        onPress={sheet.onOpen}
      />
      {sheet.isOpen && <MoveSheet card={card} onClose={sheet.onClose} />}
    </>
  );
}
