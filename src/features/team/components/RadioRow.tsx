import type {ReactElement} from 'react';

import {Icon} from '@shared/components';
import {ListRow, type ListRowProps} from '@shared/components/ListRow';

export function RadioRow(props: ListRowProps): ReactElement {
  const mark = props.isSelected ? (
    <Icon name="circle-check" size={22} color="primary" />
  ) : (
    <Icon name="circle" size={22} color="secondary" />
  );
  return <ListRow {...props} trailing={mark} />;
}
