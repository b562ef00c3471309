import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FounderApplicationSummary} from '@core/api/generated';
import {ListRow, OptionSheet, RowGroup, ScoreRing, SectionHeader} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

interface SourcePickerProps {
  applications: FounderApplicationSummary[];
  sourceId: string;
  onSelect: (applicationId: string) => void;
}

/** The earlier application whose answers fill the new one. */
export function SourcePicker({applications, sourceId, onSelect}: SourcePickerProps): ReactElement {
  const {t} = useTranslation('founder');
  const {isOpen, onOpen, onClose} = useDisclosure();
  const options = applications.map(({id, name, fund, scoreTotal}) => ({
    value: id,
    label: name,
    subtitle: t('apply.sentTo', {fund: fund.name}),
    leading: <ScoreRing score={scoreTotal} size={36} />,
  }));
  const source = options.find(({value}) => value === sourceId);
  return (
    <>
      <SectionHeader title={t('apply.source')} />
      <RowGroup>
        <ListRow
          title={source?.label ?? t('apply.chooseSource')}
          subtitle={source?.subtitle}
          leading={source?.leading}
          onPress={onOpen}
        />
      </RowGroup>
      <OptionSheet
        title={t('apply.source')}
        options={options}
        value={sourceId}
        isOpen={isOpen}
        onClose={onClose}
        onSelect={onSelect}
      />
    </>
  );
}
