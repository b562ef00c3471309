import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {PitchApplication, PitchOptions} from '@core/api/generated';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {useAiConsent} from '@core/consent/useAiConsent';
import {Hint} from '@core/hints/Hint';
import {useAppSelector} from '@core/store/hooks';
import {
  Button,
  Callout,
  EmptyView,
  FormError,
  FormTextField,
  ProgressBar,
  ScreenFooter,
  ScrollContent,
  useConfirm,
} from '@shared/components';
import {useDiscardGuard} from '@shared/hooks/useDiscardGuard';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useOpenTab} from '@shared/hooks/useOpenTab';
import {useTheme} from '@shared/hooks/useTheme';
import {FORM_RULES} from '@shared/utils/formRules';

import {usePitchForm, type PitchFormValues} from '../hooks/usePitchForm';
import {findApplicationWithAttempt} from '../services/attempts';
import {describeUndrawableTopics} from '../services/omissionText';
import {ApplicationField} from './ApplicationField';
import {LogoField} from './LogoField';
import {PaidAttemptSheet} from './PaidAttemptSheet';

// As on the server, an address without a scheme means https.
const HTTPS_URL_PATTERN = /^\s*(https:\/\/)?[^\s/:@]+\.[^\s/:@]+(:\d+)?([/?#]\S*)?\s*$/i;

interface PitchFormProps {
  options: PitchOptions;
  /** Scrolls with the fields, above them. */
  header?: ReactNode;
  onRefresh?: () => unknown;
  onQueued?: () => void;
}

interface PitchFieldsProps extends PitchFormProps {
  defaultApplication: PitchApplication;
}

function PitchFields({
  options,
  defaultApplication,
  header,
  onRefresh,
  onQueued,
}: PitchFieldsProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const {hasConsent, requestConsent} = useAiConsent();
  const isOffline = useAppSelector(selectIsOffline);
  const requestConfirmation = useConfirm();
  const paidNotice = useDisclosure();
  const {form, application, uploadProgress, requestPitch} = usePitchForm(
    options.applications,
    defaultApplication,
  );
  const {errors, isDirty, isSubmitting} = form.formState;
  const markSaved = useDiscardGuard(isDirty);
  const needsPayment = application.nextAttempt === 'payment_required';

  // The notice with the same text can be scrolled out of view while Generate is not.
  async function confirmUndrawableText(): Promise<boolean> {
    const message = describeUndrawableTopics(application);
    if (message === null) {
      return true;
    }
    return requestConfirmation({
      title: t('omissions.confirmTitle'),
      message,
      confirmLabel: t('omissions.confirm'),
    });
  }

  async function submitValues(values: PitchFormValues): Promise<void> {
    if ((await confirmUndrawableText()) && (await requestPitch(values))) {
      markSaved();
      onQueued?.();
    }
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {header}
        {!hasConsent && (
          <Callout icon="sparkles" title={t('form.consentTitle')} message={t('form.consent')}>
            <Button
              isCompact
              label={t('form.reviewConsent')}
              disabled={isOffline}
              onPress={() => requestConsent()}
              style={tw`mt-1.5 self-start`}
            />
          </Callout>
        )}
        <ApplicationField
          applications={options.applications}
          selected={application}
          onSelect={applicationId => form.setValue('applicationId', applicationId)}
        />
        <LogoField form={form} application={application} />
        <FormTextField
          control={form.control}
          name="website"
          rules={{
            ...FORM_RULES.required,
            pattern: {value: HTTPS_URL_PATTERN, message: t('form.websiteInvalid')},
          }}
          label={t('form.website')}
          placeholder={t('form.websitePlaceholder')}
          icon="globe"
          inputMode="url"
          autoComplete="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScrollContent>
      <ScreenFooter>
        <FormError message={errors.logo ? t('form.logoInvalid') : errors.root?.message} />
        {isOffline && <Callout tone="neutral" icon="wifi-off" message={t('form.offline')} />}
        {uploadProgress !== null && (
          <ProgressBar progress={uploadProgress} label={t('form.uploading')} />
        )}
        <Hint id="pitch" title={t('hints.pitch.title')} body={t('hints.pitch.body')}>
          <Button
            icon="sparkles"
            label={t('form.generate')}
            disabled={isOffline || !hasConsent}
            isLoading={isSubmitting}
            onPress={needsPayment ? paidNotice.onOpen : form.handleSubmit(submitValues)}
          />
        </Hint>
      </ScreenFooter>
      <PaidAttemptSheet options={options} isOpen={paidNotice.isOpen} onClose={paidNotice.onClose} />
    </>
  );
}

export function PitchForm(props: PitchFormProps): ReactElement {
  const {t} = useTranslation('pitch');
  const openTab = useOpenTab();
  const defaultApplication =
    findApplicationWithAttempt(props.options) ?? props.options.applications[0];

  if (!defaultApplication) {
    return (
      <EmptyView icon="clapperboard" title={t('empty.title')} message={t('empty.message')}>
        <Button label={t('empty.action')} onPress={() => openTab('Applications')} />
      </EmptyView>
    );
  }
  return <PitchFields {...props} defaultApplication={defaultApplication} />;
}
