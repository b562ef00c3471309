import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUpdateFundMutation, type FundProfile, type FundProfileUpdate} from '@core/api/generated';
import {useFormSubmission} from '@core/api/useFormSubmission';

import {addSector} from '../services/sectors';
import {useLogoUpload, type LogoValue} from './useLogoUpload';

export interface FundProfileValues extends Omit<FundProfileUpdate, 'logoUploadId'> {
  logo: LogoValue;
  /** Saved with `sectors`, because on a phone pressing Save does not blur its input. */
  typedSector: string;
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
    typedSector: '',
    minCheque: thesis.minCheque?.toLocaleString('en-US') ?? '',
    maxCheque: thesis.maxCheque?.toLocaleString('en-US') ?? '',
  };
}

export function useFundProfileForm(fund: FundProfile): FundProfileFormState {
  const {t} = useTranslation('deals');
  const uploadLogo = useLogoUpload();
  const [updateFund] = useUpdateFundMutation();
  const form = useForm({values: buildProfileValues(fund), resetOptions: {keepDirtyValues: true}});

  const submitForm = useFormSubmission(form, async ({logo, typedSector, ...values}) => {
    const sectors = addSector(values.sectors, typedSector);
    const logoUploadId = await uploadLogo(logo);
    await updateFund({fundProfileUpdate: {...values, sectors, logoUploadId}}).unwrap();
    return t('profile.saved');
  });

  return {form, submitForm};
}
