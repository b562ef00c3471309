import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Callout, TextField} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';

import type {RecordingNotes} from '../hooks/useRecordingNotes';

export function NotesSection({notes}: {notes: RecordingNotes}): ReactElement {
  const {t} = useTranslation(['meetings', 'common']);
  const isTooLong = notes.text.length > LIMITS.textLength;
  return (
    <>
      {notes.colleagueText ? (
        <Callout tone="warning" title={t('notes.changedTitle')} message={notes.colleagueText} />
      ) : null}
      <TextField
        multiline
        isLabelHidden
        label={t('tabs.notes')}
        placeholder={t('notes.placeholder')}
        helpText={t('notes.help')}
        error={isTooLong ? t('common:validation.maxLength', {limit: LIMITS.textLength}) : undefined}
        value={notes.text}
        readOnly={notes.isSaving}
        onChangeText={notes.changeText}
      />
    </>
  );
}
