import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSelectImportSheetMutation} from '@core/api/generated';
import {RowGroup} from '@shared/components';

import {useEncodingAnswers} from '../hooks/useEncodingAnswers';
import {useImportRequest} from '../hooks/useImportRequest';
import {ChoiceRow} from './ChoiceRow';
import type {StepProps} from './StepFrame';

export function SheetChoice({detail, draft}: StepProps): ReactElement {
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

export function EncodingChoice({detail, draft}: StepProps): ReactElement | null {
  const {t} = useTranslation('imports');
  const {answers, onAnswer} = useEncodingAnswers(detail, draft.mapping);
  const selectedAnswer = answers.find(answer => answer.isSelected);
  if (!selectedAnswer) {
    return null;
  }
  return (
    <RowGroup>
      <ChoiceRow
        icon="languages"
        tone="success"
        title={t('columns.encoding')}
        subtitle={selectedAnswer.subtitle}
        options={answers.map(({value, title, subtitle}) => ({value, label: title, subtitle}))}
        value={selectedAnswer.value}
        valueLabel=""
        onSelect={onAnswer}
      />
    </RowGroup>
  );
}
