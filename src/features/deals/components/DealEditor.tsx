import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard, DealUpdate, PrivateDeal} from '@core/api/generated';
import {SectionHeader} from '@shared/components';

import type {FactsEditorOptions} from '../hooks/useFactsEditor';
import {buildContactValues, parseContactValues} from '../services/contact';
import {buildFormValues, type FactsFormValues} from '../services/factsForm';
import {ContactFields} from './ContactFields';
import {DuplicateNotice} from './DuplicateNotice';
import {FactsEditor} from './FactsEditor';

interface DealEditorProps extends Omit<
  FactsEditorOptions<FactsFormValues, ApplicationCard>,
  'savedValues' | 'saveEdit'
> {
  applicationId: string;
  deal: Pick<PrivateDeal, 'facts' | 'logoUrl' | 'contactName' | 'contactEmail'>;
  title: string;
  submitLabel: string;
  saveDeal: (update: DealUpdate) => Promise<ApplicationCard>;
}

/** The facts form with the fund's additions: likely duplicates and the founder's contact. */
export function DealEditor({
  applicationId,
  deal,
  saveDeal,
  ...editorProps
}: DealEditorProps): ReactElement {
  const {t} = useTranslation('deals');
  return (
    <FactsEditor
      {...editorProps}
      savedValues={{...buildFormValues(deal), ...buildContactValues(deal)}}
      nameNotice={<DuplicateNotice excludedId={applicationId} />}
      saveEdit={(edit, values) => saveDeal({...edit, ...parseContactValues(values)})}>
      <SectionHeader title={t('contact.title')} />
      <ContactFields />
    </FactsEditor>
  );
}
