import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText, Card, IconTile, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {isAnswered, type Answer} from '../services/questions';

interface QuestionCardProps<Value> {
  title: string;
  answers: Answer<Value>[];
  onAnswer: (value: Value) => void;
}

export function QuestionCard<Value>({
  title,
  answers,
  onAnswer,
}: QuestionCardProps<Value>): ReactElement {
  const {tw} = useTheme();
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        {isAnswered(answers) ? (
          <IconTile icon="check" tone="success" />
        ) : (
          <IconTile icon="circle-question-mark" tone="warning" />
        )}
        <AppText weight="semibold" style={tw`flex-1`}>
          {title}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={title} style={tw`gap-2`}>
        {answers.map(answer => (
          <Touchable
            key={answer.subtitle}
            role="radio"
            aria-checked={answer.isSelected}
            onPress={() => onAnswer(answer.value)}
            style={tw.style(
              'rounded-[14px] border px-3 py-2.5',
              answer.isSelected ? 'border-primary bg-primary-tint' : 'border-border',
            )}>
            <AppText weight="semibold" color={answer.isSelected ? 'primary' : 'text'}>
              {answer.title}
            </AppText>
            <AppText variant="caption" color="secondary">
              {answer.subtitle}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
