import {useTranslation} from 'react-i18next';

import {
  useSelectImportEncodingMutation,
  type CodePage,
  type ImportDetail,
  type ImportMapping,
} from '@core/api/generated';

import type {Answer} from '../services/questions';
import {useImportRequest} from './useImportRequest';

interface EncodingAnswers {
  answers: Answer<CodePage>[];
  onAnswer: (encoding: CodePage) => void;
}

/** An answer makes the server read the file again, because it can change the column names too. */
export function useEncodingAnswers(detail: ImportDetail, mapping: ImportMapping): EncodingAnswers {
  const {t} = useTranslation('imports');
  const applyRequest = useImportRequest();
  const [selectEncoding] = useSelectImportEncodingMutation();
  return {
    answers: mapping.analysis.encodingChoices.map(({encoding, examples}) => ({
      title: examples.join(', '),
      subtitle: t(`encodings.${encoding}`),
      value: encoding,
      isSelected: encoding === detail.encoding,
    })),
    onAnswer: encoding =>
      applyRequest(selectEncoding({importId: detail.id, importEncodingUpdate: {encoding}})),
  };
}
