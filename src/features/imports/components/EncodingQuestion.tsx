import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSelectImportEncodingMutation} from '@core/api/generated';

import {useImportRequest} from '../hooks/useImportRequest';
import {QuestionCard} from './QuestionCard';
import type {StepProps} from './StepFrame';

/** An answer makes the server read the file again, because it can change the column names too. */
export function EncodingQuestion({detail, draft}: StepProps): ReactElement {
  const {t} = useTranslation('imports');
  const applyRequest = useImportRequest();
  const [selectEncoding] = useSelectImportEncodingMutation();
  const answers = draft.mapping.analysis.encodingChoices.map(({encoding, examples}) => ({
    title: examples.join(', '),
    subtitle: t(`encodings.${encoding}`),
    value: encoding,
    isSelected: encoding === detail.encoding,
  }));
  return (
    <QuestionCard
      title={t('questions.encoding')}
      note={t('questions.encodingNote')}
      answers={answers}
      onAnswer={encoding =>
        applyRequest(selectEncoding({importId: detail.id, importEncodingUpdate: {encoding}}))
      }
    />
  );
}
