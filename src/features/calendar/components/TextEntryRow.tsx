import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import {TEXT_FIELDS, TextEntrySheet, type TextEntryProps} from './TextEntrySheet';

export function TextEntryRow(props: TextEntryProps): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  const sheet = useDisclosure();
  const {icon, validate} = TEXT_FIELDS[props.field];
  const error = validate(props.text);
  return (
    <>
      <ListRow
        icon={icon}
        title={t(`form.${props.field}`)}
        subtitle={error ?? props.text.trim()}
        value={props.text.trim() ? undefined : t('common:actions.add')}
        isDestructive={error !== undefined}
        onPress={sheet.onOpen}
      />
      <TextEntrySheet {...sheet} {...props} />
    </>
  );
}
