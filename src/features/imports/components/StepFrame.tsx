import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ImportDetail} from '@core/api/generated';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {AppText, Button, IconButton, Screen, ScrollContent} from '@shared/components';
import {useHardwareBack} from '@shared/hooks/useHardwareBack';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {useDiscardImport} from '../hooks/useDiscardImport';
import type {MappingDraft} from '../hooks/useMappingDraft';

const STEPS = ['columns', 'values', 'preview'] as const;

export type Step = (typeof STEPS)[number];

export interface StepProps {
  detail: ImportDetail;
  draft: MappingDraft;
  onStepChange: (step: Step) => void;
}

interface StepFrameProps extends StepProps {
  step: Step;
  heading?: Step | 'encoding';
  mainButton?: ReactNode;
  /** Why `mainButton` is disabled. */
  blockingMessage?: string;
  children: ReactNode;
}

function PreviousButton({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation('imports');
  useHardwareBack(onPress);
  return <Button variant="secondary" label={t('steps.previous')} onPress={onPress} />;
}

export function StepFrame({
  detail,
  draft,
  step,
  heading = step,
  onStepChange,
  mainButton,
  blockingMessage,
  children,
}: StepFrameProps): ReactElement {
  const {t} = useTranslation(['imports', 'common']);
  const {tw} = useTheme();
  const confirmRemoval = useConfirmedRemoval();
  const discardImport = useDiscardImport(detail.id, draft.allowLeaving);
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];

  function confirmDiscard(): void {
    confirmRemoval({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      onConfirm: discardImport,
    });
  }

  const footer = (
    <>
      {blockingMessage ? (
        <AppText variant="caption" color="warning" style={tw`text-center`}>
          {blockingMessage}
        </AppText>
      ) : null}
      <View style={tw`flex-row gap-2`}>
        {previousStep && <PreviousButton onPress={() => onStepChange(previousStep)} />}
        <View style={tw`flex-1`}>{mainButton}</View>
      </View>
    </>
  );

  return (
    <Screen
      title={detail.fileName}
      actions={<IconButton icon="trash-2" label={t('discard.action')} onPress={confirmDiscard} />}
      footer={mainButton && footer}>
      <View style={tw`flex-row gap-1.5 px-4 pb-2`}>
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={tw.style(
              'h-1 flex-1 rounded-full',
              index <= stepIndex ? 'bg-primary-fill' : 'bg-border',
            )}
          />
        ))}
      </View>
      <ScrollContent>
        <View style={tw`gap-0.5 px-1`}>
          <AppText variant="caption" weight="semibold" color="primary">
            {joinDetails(
              t('steps.position', {number: stepIndex + 1, total: STEPS.length}),
              t('rowCount', {count: detail.rowCount}),
            )}
          </AppText>
          <AppText role="heading" variant="heading">
            {t(`steps.${heading}.title`)}
          </AppText>
          <AppText color="secondary">{t(`steps.${heading}.message`)}</AppText>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}
