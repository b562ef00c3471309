import type {FounderPitch, PitchApplication} from '@core/api/generated';
import {i18n} from '@shared/i18n';
import {formatAmount} from '@shared/utils/amounts';
import {joinDetails} from '@shared/utils/text';

function formatAsk({askAmount, currency}: FounderPitch | PitchApplication): string | null {
  return askAmount ? formatAmount(askAmount, currency) : null;
}

export function describeApplication(application: PitchApplication): string {
  const amount = formatAsk(application);
  return joinDetails(application.name, amount && i18n.t('pitch:asking', {amount}));
}

/** Returns a warning when `application` asks for another amount than the video does. */
export function describeAskMismatch(
  pitch: FounderPitch,
  application: PitchApplication,
): string | null {
  const videoAsk = formatAsk(pitch);
  const applicationAsk = formatAsk(application);
  if (videoAsk === null) {
    return applicationAsk && i18n.t('pitch:publish.askOnlyInApplication', {applicationAsk});
  }
  if (applicationAsk === null) {
    return i18n.t('pitch:publish.askOnlyInVideo', {videoAsk});
  }
  return videoAsk === applicationAsk
    ? null
    : i18n.t('pitch:publish.askDiffers', {videoAsk, applicationAsk});
}
