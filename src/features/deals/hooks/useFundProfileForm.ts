import {useNavigation} from '@react-navigation/native';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {applyFormError} from '@core/api/formErrors';
import {useUpdateFundMutation, type FundProfile, type FundProfileUpdate} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';

import {useLogoUpload, type LogoValue} from './useLogoUpload';

export interface FundProfileValues extends Omit<FundProfileUpdate, 'logoUploadId'> {
  logo: LogoValue;
}

interface FundProfileFormState {
  form: UseFormReturn<FundProfileValues>;
  submitForm: () => void;
}

function buildProfileValues({name, logoUrl, currency, thesis}: FundProfile): FundProfileValues {
  return {
    ...thesis,
    name,
    currency,
    logo: {url: logoUrl},
    minCheque: thesis.minCheque?.toLocaleString('en-US') ?? '',
    maxCheque: thesis.maxCheque?.toLocaleString('en-US') ?? '',
  };
}

export function useFundProfileForm(fund: FundProfile): FundProfileFormState {
  const {t} = useTranslation('deals');
  const navigation = useNavigation();
  const {showToast} = useToast();
  const uploadLogo = useLogoUpload();
  const [updateFund] = useUpdateFundMutation();
  const form = useForm({values: buildProfileValues(fund), resetOptions: {keepDirtyValues: true}});
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async ({logo, ...values}) => {
    try {
      const logoUploadId = await uploadLogo(logo);
      await updateFund({fundProfileUpdate: {...values, logoUploadId}}).unwrap();
      markSaved();
      showToast(t('profile.saved'));
      navigation.goBack();
    } catch (error) {
      applyFormError(form, error);
    }
  });

  return {form, submitForm};
}
