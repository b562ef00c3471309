import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Sheet, TextField} from '@shared/components';

import {validateLocation, validateNotes} from '../services/meetingValidation';

export const TEXT_FIELDS = {
  location: {icon: 'video', validate: validateLocation, isMultiline: false},
  notes: {icon: 'lock', validate: validateNotes, isMultiline: true},
} as const;

export interface TextEntryProps {
  field: keyof typeof TEXT_FIELDS;
  text: string;
  onChange: (text: string) => void;
}

interface TextEntrySheetProps extends TextEntryProps {
  isOpen: boolean;
  onClose: () => void;
}

function TextEntry({field, text, onChange, onClose}: TextEntrySheetProps): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  // Props reach a sheet's portal one render late, which would move the cursor while typing.
  const [typedText, setTypedText] = useState(text);
  const {validate, isMultiline} = TEXT_FIELDS[field];
  const error = validate(typedText);

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(nextText);
  }

  return (
    <>
      <TextField
        autoFocus
        isLabelHidden
        label={t(`form.${field}`)}
        placeholder={t(`form.${field}Placeholder`)}
        helpText={t(`form.${field}Help`)}
        multiline={isMultiline}
        autoCorrect={isMultiline}
        autoCapitalize={isMultiline ? 'sentences' : 'none'}
        enterKeyHint={isMultiline ? 'enter' : 'done'}
        value={typedText}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={isMultiline || error ? undefined : onClose}
      />
      <Button label={t('common:actions.done')} disabled={error !== undefined} onPress={onClose} />
    </>
  );
}

export function TextEntrySheet(props: TextEntrySheetProps): ReactElement {
  const {t} = useTranslation('calendar');
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t(`form.${props.field}`)}>
      <TextEntry {...props} />
    </Sheet>
  );
}
