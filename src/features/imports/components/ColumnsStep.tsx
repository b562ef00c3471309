import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSelectImportSheetMutation, type ColumnAnalysis} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {Button, RowGroup} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {joinDetails} from '@shared/utils/text';

import {useImportRequest} from '../hooks/useImportRequest';
import {isRepeatableField} from '../services/mapping';
import {ChoiceRow} from './ChoiceRow';
import {EncodingQuestion} from './EncodingQuestion';
import {FieldSheet} from './FieldSheet';
import {MatchRow} from './MatchRow';
import {StepFrame, type StepProps} from './StepFrame';

function SheetChoice({detail, draft}: StepProps): ReactElement {
  const {t} = useTranslation('imports');
  const applyRequest = useImportRequest();
  const [selectSheet] = useSelectImportSheetMutation();
  return (
    <RowGroup>
      <ChoiceRow
        icon="sheet"
        tone="success"
        title={t('columns.sheet')}
        subtitle={t('columns.sheetNote')}
        options={draft.mapping.analysis.sheetNames.map(name => ({value: name, label: name}))}
        value={detail.sheetName ?? ''}
        onSelect={sheetName =>
          applyRequest(selectSheet({importId: detail.id, importSheetUpdate: {sheetName}}))
        }
      />
    </RowGroup>
  );
}

export function ColumnsStep(props: StepProps): ReactElement {
  const {t} = useTranslation('imports');
  const {mapping, onChange} = props.draft;
  const fieldSheet = useDisclosure();
  const [editedIndex, setEditedIndex] = useState(0);
  const hasEncodingQuestion = mapping.analysis.encodingChoices.length > 0;
  const isEncodingOpen = hasEncodingQuestion && !props.detail.encoding;
  const blockingMessage = getBlockingMessage();

  function getBlockingMessage(): string | undefined {
    if (isEncodingOpen) {
      return t('questions.open');
    }
    const hasName = mapping.options.columns.some(column => column.field === 'name');
    return hasName ? undefined : t('errors.import_name_missing');
  }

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
      blockingMessage={blockingMessage}
      mainButton={
        <Button
          label={t('steps.next')}
          disabled={blockingMessage !== undefined}
          onPress={() => props.onStepChange('values')}
        />
      }>
      {hasEncodingQuestion && <EncodingQuestion {...props} />}
      {mapping.analysis.sheetNames.length > 1 && <SheetChoice {...props} />}
      {!isEncodingOpen && <RowGroup>{mapping.analysis.columns.map(renderColumn)}</RowGroup>}
      <FieldSheet {...fieldSheet} mapping={mapping} onChange={onChange} columnIndex={editedIndex} />
    </StepFrame>
  );
}
