import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {BriefComment, MeetingApplication, MeetingBrief} from '@core/api/generated';
import {useMember} from '@core/session/useFund';
import {AppText, Avatar, Badge, ListRow, Logo, RowGroup, ScoreRing} from '@shared/components';
import {FindingList} from '@shared/components/FindingList';
import {useTheme} from '@shared/hooks/useTheme';
import {formatShortDate, formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {BriefHistory} from './BriefHistory';
import {BriefSection} from './BriefSection';

interface CommentExcerptProps {
  comment: BriefComment;
}

function CommentExcerpt({comment}: CommentExcerptProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const author = useMember(comment.authorId) ?? {name: t('unknownColleague')};
  return (
    <View style={tw`flex-row gap-2.5 py-0.5`}>
      <Avatar person={author} />
      <View style={tw`flex-1`}>
        <AppText variant="label" color="secondary">
          {joinDetails(author.name, formatTimeAgo(comment.createdAt))}
        </AppText>
        <AppText variant="caption" numberOfLines={4}>
          {comment.text}
        </AppText>
      </View>
    </View>
  );
}

interface BriefCardProps {
  application: MeetingApplication;
  brief: MeetingBrief;
}

export function BriefCard({application, brief}: BriefCardProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const scoreChange = brief.scoreTotal - (brief.previousScoreTotal ?? brief.scoreTotal);
  const scoreText =
    scoreChange !== 0 && brief.scoreChangedAt
      ? t(scoreChange > 0 ? 'brief.scoreRose' : 'brief.scoreFell', {
          points: Math.abs(scoreChange),
          date: formatShortDate(brief.scoreChangedAt),
        })
      : t('brief.scoreUnchanged');

  return (
    <RowGroup>
      <View style={tw`pb-3.5`}>
        <ListRow
          leading={<Logo name={application.name} url={application.logoUrl} />}
          title={application.name}
          subtitle={scoreText}
          trailing={<ScoreRing isAnimated score={brief.scoreTotal} />}
          onPress={() => navigation.navigate('Application', {applicationId: application.id})}
        />
        <AppText variant="caption" numberOfLines={5}>
          {brief.summary}
        </AppText>
      </View>
      {brief.risks.length > 0 && (
        <BriefSection title={t('brief.risks')}>
          <FindingList strengths={[]} risks={brief.risks} />
        </BriefSection>
      )}
      {brief.openRequests.length > 0 && (
        <BriefSection title={t('brief.requests')}>
          {brief.openRequests.map(({id, name, status}) => (
            <View key={id} style={tw`flex-row items-center gap-3`}>
              <AppText variant="caption" style={tw`flex-1`}>
                {name}
              </AppText>
              {status === 'uploaded' ? (
                <Badge tone="primary" label={t('brief.uploaded')} />
              ) : (
                <Badge tone="warning" label={t('brief.requested')} />
              )}
            </View>
          ))}
        </BriefSection>
      )}
      {brief.comments.length > 0 && (
        <BriefSection title={t('brief.comments')}>
          {brief.comments.map(comment => (
            <CommentExcerpt key={comment.id} comment={comment} />
          ))}
        </BriefSection>
      )}
      <BriefHistory brief={brief} />
    </RowGroup>
  );
}
