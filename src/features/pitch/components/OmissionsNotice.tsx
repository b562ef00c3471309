import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PitchApplication, PitchTopic} from '@core/api/generated';
import {Button, Callout} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface OmissionsNoticeProps {
  application: PitchApplication;
}

/** Says what the video would leave out, before an attempt is spent on it. */
export function OmissionsNotice({application}: OmissionsNoticeProps): ReactElement | null {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {id: applicationId, missingTopics, undrawableTopics} = application;

  function formatTopics(topics: PitchTopic[]): string {
    return topics.map(topic => t(`omissions.topics.${topic}`)).join(', ');
  }

  const sentences = [
    undrawableTopics.length > 0 &&
      t('omissions.undrawable', {topics: formatTopics(undrawableTopics)}),
    undrawableTopics.includes('name') && t('omissions.undrawableName'),
    missingTopics.length > 0 && t('omissions.missing', {topics: formatTopics(missingTopics)}),
  ].filter(Boolean);

  if (sentences.length === 0) {
    return null;
  }
  return (
    <Callout tone="warning" title={t('omissions.title')} message={sentences.join(' ')}>
      <Button
        isCompact
        variant="secondary"
        label={t('omissions.openApplication')}
        onPress={() => navigation.navigate('FounderApplication', {applicationId})}
        style={tw`mt-1.5 self-start`}
      />
    </Callout>
  );
}
