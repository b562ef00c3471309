import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PitchApplication} from '@core/api/generated';
import {FieldFrame, ListRow, Logo, OptionSheet, RowGroup} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

import {describeApplication} from '../services/applicationText';
import {OmissionsNotice} from './OmissionsNotice';

interface ApplicationFieldProps {
  applications: PitchApplication[];
  selected: PitchApplication;
  onSelect: (applicationId: string) => void;
}

export function ApplicationField({
  applications,
  selected,
  onSelect,
}: ApplicationFieldProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {isOpen, onOpen, onClose} = useDisclosure();

  return (
    <FieldFrame label={t('form.application')}>
      <RowGroup>
        <ListRow
          title={selected.fundName}
          subtitle={describeApplication(selected)}
          leading={<Logo name={selected.fundName} url={selected.fundLogoUrl} />}
          onPress={applications.length > 1 ? onOpen : undefined}
        />
      </RowGroup>
      <OmissionsNotice application={selected} />
      <OptionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('form.chooseApplication')}
        value={selected.id}
        options={applications.map(application => ({
          value: application.id,
          label: application.fundName,
          subtitle: describeApplication(application),
          leading: <Logo name={application.fundName} url={application.fundLogoUrl} />,
        }))}
        onSelect={onSelect}
      />
    </FieldFrame>
  );
}
