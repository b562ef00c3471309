import {useNavigation} from '@react-navigation/native';
import compact from 'lodash-es/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PitchApplication} from '@core/api/generated';
import {Button, Callout} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {describeMissingTopics, describeUndrawableTopics} from '../services/omissionText';

interface OmissionsNoticeProps {
  application: PitchApplication;
}

/** Says what the video would leave out, before an attempt is spent on it. */
export function OmissionsNotice({application}: OmissionsNoticeProps): ReactElement | null {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const paragraphs = compact([
    describeUndrawableTopics(application),
    describeMissingTopics(application),
  ]);

  if (paragraphs.length === 0) {
    return null;
  }
  return (
    <Callout tone="warning" title={t('omissions.title')} message={paragraphs.join('\n\n')}>
      <Button
        isCompact
        variant="secondary"
        label={t('omissions.openApplication')}
        onPress={() => navigation.navigate('FounderApplication', {applicationId: application.id})}
        style={tw`mt-1.5 self-start`}
      />
    </Callout>
  );
}
