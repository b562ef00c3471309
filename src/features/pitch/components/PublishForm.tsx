import xor from 'lodash-es/xor';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@core/api/errors';
import {
  usePublishPitchMutation,
  type FounderPitch,
  type PitchApplication,
} from '@core/api/generated';
import {useToast} from '@core/toasts/useToast';
import {AppText, Button, Callout} from '@shared/components';

import {describeApplication, describeAskMismatch} from '../services/applicationText';
import {FundCheckbox} from './FundCheckbox';

interface PublishFormProps {
  pitch: FounderPitch;
  otherPitches: FounderPitch[];
  /** The applications of the pitch's startup. */
  applications: PitchApplication[];
  onPublished: () => void;
}

export function PublishForm({
  pitch,
  otherPitches,
  applications,
  onPublished,
}: PublishFormProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {showToast} = useToast();
  const [publishPitch, {error, isLoading}] = usePublishPitchMutation();
  const [checkedIds, setCheckedIds] = useState(
    pitch.state === 'published' ? pitch.publishedApplicationIds : [pitch.applicationId],
  );
  const applicationIds = applications.map(({id}) => id).filter(id => checkedIds.includes(id));

  function getSubtitle(application: PitchApplication): string {
    if (application.isPassed) {
      return t('publish.passed');
    }
    const hasOtherPitch = otherPitches.some(({publishedApplicationIds}) =>
      publishedApplicationIds.includes(application.id),
    );
    return hasOtherPitch ? t('publish.replaces') : describeApplication(application);
  }

  async function submitSelection(): Promise<void> {
    const result = await publishPitch({
      pitchId: pitch.id,
      pitchPublicationUpdate: {applicationIds},
    });
    if (!result.error) {
      showToast(t('publish.done'));
      onPublished();
    }
  }

  return (
    <>
      <AppText color="secondary">{t('publish.body')}</AppText>
      <View>
        {applications.map(application => {
          const warning = describeAskMismatch(pitch, application);
          return (
            <View key={application.id}>
              <FundCheckbox
                application={application}
                subtitle={getSubtitle(application)}
                isChecked={checkedIds.includes(application.id)}
                onToggle={() => setCheckedIds(xor(checkedIds, [application.id]))}
              />
              {warning ? <Callout tone="warning" icon="triangle-alert" message={warning} /> : null}
            </View>
          );
        })}
      </View>
      {error && <Callout tone="danger" message={getErrorMessage(error)} />}
      <Button
        icon="send"
        label={t('publish.confirm', {count: applicationIds.length})}
        disabled={applicationIds.length === 0}
        isLoading={isLoading}
        onPress={submitSelection}
      />
    </>
  );
}
