import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useCreateDealMutation,
  useGetFundQuery,
  useGetPrivateDealQuery,
  useUpdateDealMutation,
} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import type {ScreenProps} from '@shared/types/routes';
import {createId} from '@shared/utils/ids';

import {DealEditor} from '../components/DealEditor';
import {FormLoader} from '../components/FormLoader';
import {useDuplicateConfirmation} from '../hooks/useDuplicateConfirmation';
import {EMPTY_FACTS} from '../services/factsForm';

type NewDealProps = ScreenProps<'DealForm'>;

function NewDeal({navigation, route}: NewDealProps): ReactElement {
  const {t} = useTranslation('deals');
  const {showToast} = useToast();
  const [id] = useState(createId);
  const initialName = route.params?.name ?? '';
  const fundQuery = useGetFundQuery();
  const confirmDuplicate = useDuplicateConfirmation(id);
  const [createDeal] = useCreateDealMutation();
  return (
    <FormLoader title={t('form.addTitle')} query={fundQuery}>
      {({currency}) => (
        <DealEditor
          applicationId={id}
          deal={{
            facts: {...EMPTY_FACTS, name: initialName, currency},
            logoUrl: null,
            contactName: null,
            contactEmail: null,
          }}
          title={t('form.addTitle')}
          submitLabel={t('form.add')}
          initialField="name"
          confirmSave={confirmDuplicate}
          saveDeal={update =>
            createDeal({
              dealCreate: {...update, id, facts: {name: initialName, currency, ...update.facts}},
            }).unwrap()
          }
          onSaved={({name}) => {
            showToast(t('form.added', {name}));
            navigation.replace('Application', {applicationId: id});
          }}
        />
      )}
    </FormLoader>
  );
}

interface StoredDealProps extends Pick<NewDealProps, 'navigation'> {
  applicationId: string;
}

function StoredDeal({applicationId, navigation}: StoredDealProps): ReactElement {
  const {t} = useTranslation(['deals', 'common']);
  const {showToast} = useToast();
  const dealQuery = useGetPrivateDealQuery({applicationId});
  const [updateDeal] = useUpdateDealMutation();
  return (
    <FormLoader title={t('form.editTitle')} query={dealQuery}>
      {deal => (
        <DealEditor
          applicationId={applicationId}
          deal={deal}
          title={t('form.editTitle')}
          submitLabel={t('common:actions.save')}
          saveDeal={dealUpdate => updateDeal({applicationId, dealUpdate}).unwrap()}
          onSaved={() => {
            showToast(t('form.saved'));
            navigation.goBack();
          }}
        />
      )}
    </FormLoader>
  );
}

export function DealFormScreen({navigation, route}: ScreenProps<'DealForm'>): ReactElement {
  const applicationId = route.params?.applicationId;
  if (applicationId) {
    return <StoredDeal applicationId={applicationId} navigation={navigation} />;
  }
  return <NewDeal navigation={navigation} route={route} />;
}
