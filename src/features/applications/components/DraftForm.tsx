import {useState, type ReactElement} from 'react';

import {getErrorMessage} from '@core/api/errors';
import {useDraft} from '@core/drafts/useDraft';
import {Button, TextField} from '@shared/components';

import {getLengthError} from '../services/textLength';

interface DraftFormProps {
  draftKey: string;
  initialText?: string;
  label: string;
  helpText?: string;
  submitLabel: string;
  onSubmit: (text: string) => unknown;
}

/** One text field for a sheet. Its text is kept as a draft, so dismissing the sheet loses nothing. */
export function DraftForm({
  draftKey,
  initialText = '',
  label,
  helpText,
  submitLabel,
  onSubmit,
}: DraftFormProps): ReactElement {
  const [draftText, setDraftText] = useDraft(draftKey);
  const [text, setText] = useState(draftText || initialText);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<string>();
  const lengthError = getLengthError(text);

  function changeText(nextText: string): void {
    setText(nextText);
    setDraftText(nextText);
  }

  async function submitText(): Promise<void> {
    setIsSubmitting(true);
    try {
      await onSubmit(text.trim());
      setDraftText('');
    } catch (error) {
      setSubmitError(getErrorMessage(error));
      setIsSubmitting(false);
    }
  }

  return (
    <>
      <TextField
        multiline
        label={label}
        helpText={helpText}
        value={text}
        error={lengthError ?? submitError}
        onChangeText={changeText}
      />
      <Button
        label={submitLabel}
        disabled={text.trim() === '' || lengthError !== undefined}
        isLoading={isSubmitting}
        onPress={submitText}
      />
    </>
  );
}
