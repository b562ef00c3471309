import type {PitchApplication, PitchTopic} from '@core/api/generated';
import {i18n} from '@shared/i18n';

function formatTopics(topics: PitchTopic[]): string {
  return topics.map(topic => i18n.t(`pitch:omissions.topics.${topic}`)).join(', ');
}

export function describeMissingTopics({missingTopics}: PitchApplication): string | null {
  return missingTopics.length > 0
    ? i18n.t('pitch:omissions.missing', {topics: formatTopics(missingTopics)})
    : null;
}

export function describeUndrawableTopics({undrawableTopics}: PitchApplication): string | null {
  if (undrawableTopics.length === 0) {
    return null;
  }
  const message = i18n.t('pitch:omissions.undrawable', {topics: formatTopics(undrawableTopics)});
  return undrawableTopics.includes('name')
    ? `${message} ${i18n.t('pitch:omissions.undrawableName')}`
    : message;
}
