import {useState, type ReactElement} from 'react';

import {useGetImportMappingQuery, type ImportDetail, type ImportMapping} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Screen} from '@shared/components';

import {useMappingDraft} from '../hooks/useMappingDraft';
import {ColumnsStep} from './ColumnsStep';
import {EncodingStep} from './EncodingStep';
import {PreviewStep} from './PreviewStep';
import type {Step} from './StepFrame';
import {ValuesStep} from './ValuesStep';

interface ReviewStepsProps {
  detail: ImportDetail;
}

function CurrentStep({detail, mapping}: ReviewStepsProps & {mapping: ImportMapping}): ReactElement {
  const draft = useMappingDraft(detail.id, mapping);
  const [step, setStep] = useState<Step>(detail.preview ? 'preview' : 'columns');
  const stepProps = {detail, draft, onStepChange: setStep};

  if (mapping.analysis.encodingChoices.length > 0 && !detail.encoding) {
    return <EncodingStep {...stepProps} />;
  }
  if (step === 'preview' && detail.preview) {
    return <PreviewStep {...stepProps} preview={detail.preview} />;
  }
  return step === 'columns' ? <ColumnsStep {...stepProps} /> : <ValuesStep {...stepProps} />;
}

export function ReviewSteps({detail}: ReviewStepsProps): ReactElement {
  const query = useGetImportMappingQuery({importId: detail.id});
  if (query.currentData) {
    return <CurrentStep detail={detail} mapping={query.currentData} />;
  }
  return (
    <Screen title={detail.fileName}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
