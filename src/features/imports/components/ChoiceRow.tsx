import type {ReactElement} from 'react';

import {ListRow, OptionSheet} from '@shared/components';
import type {ListRowProps} from '@shared/components/ListRow';
import {useDisclosure} from '@shared/hooks/useDisclosure';

interface ChoiceRowProps<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  options: {value: Value; label: string; subtitle?: string}[];
  value: Value;
  valueLabel?: string;
  onSelect: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  options,
  value,
  valueLabel = value,
  onSelect,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow {...rowProps} value={valueLabel} onPress={sheet.onOpen} />
      <OptionSheet
        {...sheet}
        title={rowProps.title}
        options={options}
        value={value}
        onSelect={onSelect}
      />
    </>
  );
}
