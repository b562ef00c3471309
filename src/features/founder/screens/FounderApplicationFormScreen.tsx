import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useGetFounderApplicationQuery,
  useUpdateFounderApplicationMutation,
} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {buildFormValues, FactsEditor, FormLoader} from '@features/deals';
import type {ScreenProps} from '@shared/types/routes';

export function FounderApplicationFormScreen({
  navigation,
  route,
}: ScreenProps<'FounderApplicationForm'>): ReactElement {
  const {t} = useTranslation(['founder', 'common']);
  const {showToast} = useToast();
  const {applicationId, field} = route.params;
  const query = useGetFounderApplicationQuery({applicationId});
  const [updateApplication] = useUpdateFounderApplicationMutation();
  return (
    <FormLoader title={t('detail.edit')} query={query}>
      {application => (
        <FactsEditor
          title={t('detail.editFor', {fund: application.fund.name})}
          submitLabel={t('common:actions.save')}
          savedValues={buildFormValues(application)}
          initialField={field}
          saveEdit={factsEdit => updateApplication({applicationId, factsEdit}).unwrap()}
          onSaved={() => {
            showToast(t('detail.saved'));
            navigation.goBack();
          }}
        />
      )}
    </FormLoader>
  );
}
