import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ColumnOptions} from '@core/api/generated';
import {AppText, Card, IconTile, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {isAnswered, type FormatQuestion} from '../services/questions';

interface QuestionCardProps {
  question: FormatQuestion;
  onAnswer: (changes: Partial<ColumnOptions>) => void;
}

export function QuestionCard({question, onAnswer}: QuestionCardProps): ReactElement {
  const {t} = useTranslation('imports');
  const {tw} = useTheme();
  const questionText = t('questions.title', {label: question.label, example: question.example});
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        {isAnswered(question) ? (
          <IconTile icon="check" tone="success" />
        ) : (
          <IconTile icon="circle-question-mark" tone="warning" />
        )}
        <AppText weight="semibold" style={tw`flex-1`}>
          {questionText}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={questionText} style={tw`flex-row gap-2`}>
        {question.readings.map(({title, subtitle, changes, isSelected}) => (
          <Touchable
            key={subtitle}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onAnswer(changes)}
            style={tw.style(
              'flex-1 rounded-[14px] border px-3 py-2.5',
              isSelected ? 'border-primary bg-primary-tint' : 'border-border',
            )}>
            <AppText weight="semibold" color={isSelected ? 'primary' : 'text'}>
              {title}
            </AppText>
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
