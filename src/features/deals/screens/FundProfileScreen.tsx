import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useGetFundQuery, type FundProfile} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {
  AppText,
  FormTextField,
  Screen,
  ScrollContent,
  SectionHeader,
  SubmitBar,
} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {ChoicesNotice} from '../components/ChoicesNotice';
import {FormLoader} from '../components/FormLoader';
import {LogoField} from '../components/LogoField';
import {ThesisFields} from '../components/ThesisFields';
import {useFundProfileForm} from '../hooks/useFundProfileForm';

interface FundProfileFormProps {
  fund: FundProfile;
}

function FundProfileForm({fund}: FundProfileFormProps): ReactElement {
  const {t} = useTranslation(['deals', 'common']);
  const {tw} = useTheme();
  const {form, submitForm} = useFundProfileForm(fund);
  return (
    <FormProvider {...form}>
      <Screen
        title={t('profile.title')}
        footer={<SubmitBar label={t('common:actions.save')} onSubmit={submitForm} />}>
        <ScrollContent>
          <LogoField />
          <FormTextField
            control={form.control}
            name="name"
            label={t('profile.name')}
            autoCapitalize="words"
          />
          <Hint
            id="fundProfile"
            title={t('hints.fundProfile.title')}
            body={t('hints.fundProfile.body')}
            style={tw`gap-1`}>
            <SectionHeader title={t('profile.thesis')} />
            <AppText variant="caption" color="secondary" style={tw`px-1`}>
              {t('profile.thesisHelp')}
            </AppText>
          </Hint>
          <ChoicesNotice />
          <ThesisFields />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}

export function FundProfileScreen(): ReactElement {
  const {t} = useTranslation('deals');
  const fundQuery = useGetFundQuery();
  return (
    <FormLoader header="back" title={t('profile.title')} query={fundQuery}>
      {fund => <FundProfileForm fund={fund} />}
    </FormLoader>
  );
}
