import type {ReactElement} from 'react';

import {ListRow, OptionSheet, type IconName} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  value: Value;
  options: Value[];
  formatOption: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function ChoiceRow<Value>({
  icon,
  title,
  value,
  options,
  formatOption,
  onSelect,
}: ChoiceRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow icon={icon} title={title} value={formatOption(value)} onPress={sheet.onOpen} />
      <OptionSheet
        {...sheet}
        title={title}
        options={options.map(option => ({value: option, label: formatOption(option)}))}
        value={value}
        onSelect={onSelect}
      />
    </>
  );
}
