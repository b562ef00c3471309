import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard, RecordingDetail, RecordingNextStep} from '@core/api/generated';
import {ApplicationPickerSheet} from '@core/applications/ApplicationPickerSheet';
import {AppText, Button, Card} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useApplicationLink} from '../hooks/useApplicationLink';

interface NextStepsCardProps {
  recording: RecordingDetail;
  steps: RecordingNextStep[];
}

export function NextStepsCard({recording, steps}: NextStepsCardProps): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const linkApplication = useApplicationLink(recording.id);
  const [stepAwaitingLink, setStepAwaitingLink] = useState<RecordingNextStep | null>(null);

  function openRequestForm(card: ApplicationCard, step: RecordingNextStep): void {
    const applicationId = card.id;
    if (card.isPrivate) {
      navigation.navigate('InviteFounder', {applicationId, nextRoute: 'DocumentRequestForm'});
    } else {
      navigation.navigate('DocumentRequestForm', {applicationId, name: step.documentName ?? ''});
    }
  }

  function handleShortcut(step: RecordingNextStep): void {
    if (step.shortcut === 'schedule') {
      navigation.navigate('MeetingForm', {applicationId: recording.application?.id});
    } else if (recording.application) {
      openRequestForm(recording.application, step);
    } else {
      setStepAwaitingLink(step);
    }
  }

  function handleSelect(card: ApplicationCard | null): void {
    if (card && stepAwaitingLink) {
      linkApplication(card);
      openRequestForm(card, stepAwaitingLink);
    }
  }

  return (
    <Card style={tw`gap-2.5`}>
      <AppText role="heading" variant="subheading">
        {t('summary.nextSteps')}
      </AppText>
      {steps.length === 0 && <AppText color="secondary">{t('summary.noNextSteps')}</AppText>}
      {steps.map((step, index) => (
        <View key={index} style={tw`flex-row items-center gap-3`}>
          <AppText style={tw`flex-1`}>{step.text}</AppText>
          {step.shortcut && (
            <Button
              isCompact
              variant="secondary"
              label={t(step.shortcut === 'schedule' ? 'summary.schedule' : 'summary.request')}
              accessibilityHint={step.text}
              onPress={() => handleShortcut(step)}
            />
          )}
        </View>
      ))}
      <ApplicationPickerSheet
        isOpen={stepAwaitingLink !== null}
        onClose={() => setStepAwaitingLink(null)}
        onSelect={handleSelect}
      />
    </Card>
  );
}
