import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@core/toasts/useToast';
import {usePlatform} from '@shared/hooks/usePlatform';

/** Announces a higher score, because the ring can be scrolled out of view when it changes. */
export function useScoreRiseToast(score: number): void {
  const {t} = useTranslation('founder');
  const {haptics} = usePlatform();
  const {showToast} = useToast();
  const previousScore = useRef(score);

  useEffect(() => {
    if (score > previousScore.current) {
      haptics.playFeedback('success');
      showToast(t('detail.scoreRose', {score}));
    }
    previousScore.current = score;
  }, [haptics, score, showToast, t]);
}
