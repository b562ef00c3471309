import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {toApiError} from '@core/api/errors';
import {applyFormError} from '@core/api/formErrors';
import type {FactsEdit} from '@core/api/generated';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';

import {
  findSection,
  pickChangedFacts,
  type FactsFormValues,
  type Section,
} from '../services/factsForm';
import {useLogoUpload} from './useLogoUpload';

export interface FactsEditorOptions<Values, Result> {
  savedValues: Values;
  /** The field to open the form at. */
  initialField?: string;
  /** Resolves to false to keep the form open without saving. */
  confirmSave?: (values: Values) => Promise<boolean>;
  saveEdit: (edit: FactsEdit, values: Values) => Promise<Result>;
  onSaved: (result: Result) => void;
}

interface FormPosition {
  section: Section;
  focusedField?: string;
}

interface FactsEditorState<Values extends FactsFormValues> extends FormPosition {
  form: UseFormReturn<Values>;
  openSection: (section: Section) => void;
  submitForm: () => Promise<void>;
}

function locateField(fieldPath: string | undefined): FormPosition {
  return {section: findSection(fieldPath?.split('.')[0]), focusedField: fieldPath};
}

export function useFactsEditor<Values extends FactsFormValues, Result>({
  savedValues,
  initialField,
  confirmSave,
  saveEdit,
  onSaved,
}: FactsEditorOptions<Values, Result>): FactsEditorState<Values> {
  // Cached values show first; the refetched ones then replace those that the user has not changed.
  const form = useForm<Values>({values: savedValues, resetOptions: {keepDirtyValues: true}});
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const uploadLogo = useLogoUpload();
  const [position, setPosition] = useState(locateField(initialField));

  async function saveValues(values: Values): Promise<void> {
    if (confirmSave && !(await confirmSave(values))) {
      return;
    }
    try {
      const facts = pickChangedFacts(values, savedValues);
      const result = await saveEdit({facts, logoUploadId: await uploadLogo(values.logo)}, values);
      markSaved();
      onSaved(result);
    } catch (error) {
      applyFormError(form, error);
      const [invalidField] = Object.keys(toApiError(error).fields ?? {});
      if (invalidField) {
        setPosition(locateField(invalidField));
      }
    }
  }

  async function submitForm(): Promise<void> {
    // A server error in a section that is not mounted would otherwise block every later submit.
    form.clearErrors();
    await form.handleSubmit(saveValues)();
  }

  return {...position, form, openSection: section => setPosition({section}), submitForm};
}
