import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectRecorderSession} from '@core/audio/selectors';
import {useAppDispatch, useAppSelector} from '@core/store/hooks';
import {useToast} from '@core/toasts/useToast';
import {AppText, Button, ListRow, RowGroup, Sheet} from '@shared/components';
import {useClockFormat} from '@shared/hooks/useClockFormat';
import {formatShortDate} from '@shared/utils/dates';

import {useRecorderActions} from '../hooks/useRecorderActions';
import {monitorRecorder} from '../services/monitorRecorder';
import {discardRecording} from '../services/recorderThunks';

/** Runs the recorder behind every screen and offers a recording that a kill left behind. */
export function RecorderOverlay(): ReactElement | null {
  const {t} = useTranslation('meetings');
  const dispatch = useAppDispatch();
  const formatClock = useClockFormat();
  const {showToast} = useToast();
  const session = useAppSelector(selectRecorderSession);
  const {saveSession, confirmDiscard} = useRecorderActions();
  const [isOpen, setIsOpen] = useState(true);

  useEffect(() => dispatch(monitorRecorder()), [dispatch]);

  async function handleSave(): Promise<void> {
    if (await saveSession()) {
      showToast(t('recovery.saved'));
    }
  }

  async function handleDiscard(): Promise<void> {
    if (await confirmDiscard()) {
      await dispatch(discardRecording());
    }
  }

  if (session?.status !== 'recovered') {
    return null;
  }
  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('recovery.title')}>
      <AppText color="secondary">{t('recorder.guidance.recovered')}</AppText>
      <RowGroup>
        <ListRow
          icon="mic"
          tone="danger"
          title={session.title ?? t('untitled')}
          subtitle={`${formatShortDate(session.startedAt)}, ${formatClock(session.startedAt)}`}
        />
      </RowGroup>
      <Button label={t('recorder.save')} onPress={handleSave} />
      <Button variant="danger" label={t('recorder.discard')} onPress={handleDiscard} />
    </Sheet>
  );
}
