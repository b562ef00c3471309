import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ColumnAnalysis} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {Button, RowGroup} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {joinDetails} from '@shared/utils/text';

import {isRepeatableField} from '../services/mapping';
import {FieldSheet} from './FieldSheet';
import {EncodingChoice, SheetChoice} from './FileChoices';
import {MatchRow} from './MatchRow';
import {StepFrame, type StepProps} from './StepFrame';

export function ColumnsStep(props: StepProps): ReactElement {
  const {t} = useTranslation('imports');
  const {mapping, onChange} = props.draft;
  const fieldSheet = useDisclosure();
  const [editedIndex, setEditedIndex] = useState(0);
  const hasName = mapping.options.columns.some(column => column.field === 'name');

  function renderColumn({label, examples}: ColumnAnalysis, index: number): ReactElement {
    const field = mapping.options.columns[index]?.field ?? 'extra';
    const row = (
      <MatchRow
        key={index}
        source={label}
        caption={joinDetails(...examples) || t('columns.empty')}
        target={t(`fields.${field}`)}
        tone={isRepeatableField(field) ? 'neutral' : 'primary'}
        onPress={() => {
          setEditedIndex(index);
          fieldSheet.onOpen();
        }}
      />
    );
    if (index > 0) {
      return row;
    }
    return (
      <Hint
        key={index}
        id="importColumns"
        title={t('hints.importColumns.title')}
        body={t('hints.importColumns.body')}>
        {row}
      </Hint>
    );
  }

  return (
    <StepFrame
      {...props}
      step="columns"
      blockingMessage={hasName ? undefined : t('errors.import_name_missing')}
      mainButton={
        <Button
          label={t('steps.next')}
          disabled={!hasName}
          onPress={() => props.onStepChange('values')}
        />
      }>
      <EncodingChoice {...props} />
      {mapping.analysis.sheetNames.length > 1 && <SheetChoice {...props} />}
      <RowGroup>{mapping.analysis.columns.map(renderColumn)}</RowGroup>
      <FieldSheet {...fieldSheet} mapping={mapping} onChange={onChange} columnIndex={editedIndex} />
    </StepFrame>
  );
}
