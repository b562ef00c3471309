import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AgentRun, AgentThread} from '@core/api/generated';
import {AppText, Card, Icon, ProgressBar, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {AnswerMarkdown} from './AnswerMarkdown';
import {ThreadProgress} from './ThreadProgress';

function FinishedThreads({threads}: {threads: AgentThread[]}): ReactElement {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const titles = threads.map(({title}) => title).join(' · ');
  return (
    <View style={tw`-mt-3`}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={tw`min-h-11 flex-row items-center gap-1.5`}>
        <Icon name="circle-check" size={15} color="successFill" />
        <AppText variant="caption" color="secondary" numberOfLines={1} style={tw`flex-1`}>
          {t('run.finished', {count: threads.length, titles})}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="secondary" />
      </Touchable>
      {isExpanded ? (
        <View style={tw`border-b border-t border-border`}>
          {threads.map(thread => (
            <ThreadProgress key={thread.id} thread={thread} />
          ))}
        </View>
      ) : (
        <View style={tw`flex-row gap-1`}>
          {threads.map(({id, title, progress}) => (
            <ProgressBar
              key={id}
              label={title}
              progress={progress}
              color="successFill"
              style={tw`h-[3px] flex-1`}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface AnswerCardProps {
  run: AgentRun;
}

export function AnswerCard({run}: AnswerCardProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Card style={tw`gap-3`}>
      {run.threads.length > 0 && <FinishedThreads threads={run.threads} />}
      <AnswerMarkdown markdown={run.answerMarkdown ?? ''} />
    </Card>
  );
}
