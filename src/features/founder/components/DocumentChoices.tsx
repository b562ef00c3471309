import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FounderDocument} from '@core/api/generated';
import {RowGroup, SectionHeader, SwitchRow} from '@shared/components';
import {describeFile} from '@shared/utils/files';

interface DocumentChoicesProps {
  documents: FounderDocument[];
  chosenIds: string[];
  onToggle: (documentId: string) => void;
}

export function DocumentChoices({
  documents,
  chosenIds,
  onToggle,
}: DocumentChoicesProps): ReactElement | null {
  const {t} = useTranslation('founder');
  if (documents.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('apply.documents')} />
      <RowGroup>
        {documents.map(({id, file}) => (
          <SwitchRow
            key={id}
            title={file.name}
            subtitle={describeFile(file)}
            icon="file-text"
            tone="primary"
            isOn={chosenIds.includes(id)}
            onChange={() => onToggle(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
