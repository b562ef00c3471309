import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ApplicationPickerSheet} from '@core/applications/ApplicationPickerSheet';
import {Hint} from '@core/hints/Hint';
import {ListRow, RowGroup} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import type {MeetingFormState} from '../hooks/useMeetingForm';
import {ApplicationRow} from './ApplicationRow';

interface ApplicationFieldProps {
  form: MeetingFormState;
}

export function ApplicationField({form}: ApplicationFieldProps): ReactElement {
  const {t} = useTranslation('calendar');
  const picker = useDisclosure();
  const {application} = form.values;
  return (
    <Hint id="meetingForm" title={t('hints.meetingForm.title')} body={t('hints.meetingForm.body')}>
      <RowGroup>
        {application ? (
          <ApplicationRow application={application} card={form.card} onPress={picker.onOpen} />
        ) : (
          <ListRow
            icon="link"
            tone="primary"
            title={t('picker.title')}
            subtitle={t('form.linkHelp')}
            onPress={picker.onOpen}
          />
        )}
      </RowGroup>
      <ApplicationPickerSheet
        {...picker}
        selectedId={application?.id}
        onSelect={form.linkApplication}
      />
    </Hint>
  );
}
