import compact from 'lodash-es/compact';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ListRow, type ListRowProps} from './ListRow';
import {Sheet, type SheetProps} from './Sheet';

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** A `false` entry is skipped, so that an action can be conditional. */
  actions: (ListRowProps | false)[];
}

export function ActionSheet({actions, ...sheetProps}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {compact(actions).map(action => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress?.();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
