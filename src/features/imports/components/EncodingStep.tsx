import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Callout} from '@shared/components';

import {useEncodingAnswers} from '../hooks/useEncodingAnswers';
import {QuestionCard} from './QuestionCard';
import {StepFrame, type StepProps} from './StepFrame';

/** Replaces the columns step until an ambiguous encoding is chosen. */
export function EncodingStep(props: StepProps): ReactElement {
  const {t} = useTranslation('imports');
  const encodingAnswers = useEncodingAnswers(props.detail, props.draft.mapping);
  return (
    <StepFrame {...props} step="columns" heading="encoding">
      <QuestionCard title={t('questions.encoding')} {...encodingAnswers} />
      <Callout tone="neutral" message={t('questions.encodingNote')} />
    </StepFrame>
  );
}
