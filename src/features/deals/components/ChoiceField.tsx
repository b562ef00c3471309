import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldFrame} from '@shared/components';

import {useFactChoices} from '../hooks/useFactChoices';
import {ChipGroup} from './ChipGroup';

type ChoiceName = 'round' | 'productStage';

interface ChoiceFieldProps {
  name: ChoiceName;
}

/** One of a few choices; pressing the selected chip clears it. */
export function ChoiceField({name}: ChoiceFieldProps): ReactElement {
  const {t} = useTranslation('deals');
  const {field} = useController<Record<ChoiceName, string>>({name});
  const choices = useFactChoices()[name];
  return (
    <FieldFrame label={t(`fields.${name}`)}>
      <ChipGroup
        choices={choices}
        selectedValues={[field.value]}
        onToggle={value => field.onChange(value === field.value ? '' : value)}
      />
    </FieldFrame>
  );
}
