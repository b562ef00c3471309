import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApplyToFundMutation, useGetFounderApplicationQuery} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {buildFormValues, FactsEditor, FormLoader} from '@features/deals';
import {useOpenTab} from '@shared/hooks/useOpenTab';
import type {ScreenProps} from '@shared/types/routes';
import {createId} from '@shared/utils/ids';

export function NewApplicationFormScreen({route}: ScreenProps<'NewApplicationForm'>): ReactElement {
  const {t} = useTranslation('founder');
  const {showToast} = useToast();
  const openTab = useOpenTab();
  const [id] = useState(createId);
  const {fundName, ...choices} = route.params;
  const sourceQuery = useGetFounderApplicationQuery({applicationId: choices.sourceApplicationId});
  const [applyToFund] = useApplyToFundMutation();
  const title = t('apply.formTitle', {fund: fundName});
  return (
    <FormLoader title={title} query={sourceQuery}>
      {source => (
        <FactsEditor
          title={title}
          submitLabel={t('apply.send')}
          savedValues={buildFormValues(source)}
          saveEdit={edit =>
            applyToFund({founderApplicationCreate: {...edit, ...choices, id}}).unwrap()
          }
          onSaved={() => {
            showToast(t('apply.sent', {fund: fundName}));
            openTab('Applications');
          }}
        />
      )}
    </FormLoader>
  );
}
