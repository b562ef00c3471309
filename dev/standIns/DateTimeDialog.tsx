import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Sheet} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import type {DateTimeDialogProps} from '@shared/types/platform';

const INPUT_PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};
const INPUT_STYLE = {padding: 16, border: 0, borderRadius: 14, font: '20px Inter-Medium'};

export function DateTimeDialog({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactElement {
  const {t} = useTranslation();
  const {colors, scheme} = useTheme();
  const pattern = INPUT_PATTERNS[mode];
  const [text, setText] = useState(format(value, pattern));
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={`Pick a ${mode}`}
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={event => setText(event.target.value)}
        style={{...INPUT_STYLE, background: colors.muted, color: colors.text, colorScheme: scheme}}
      />
      <Button
        label={t('actions.done')}
        disabled={text === ''}
        onPress={() => onConfirm(parse(text, pattern, value))}
      />
    </Sheet>
  );
}
