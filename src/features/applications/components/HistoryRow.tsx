import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {CreationActivity, DocumentActivity, StageActivity} from '@core/api/generated';
import {useMember} from '@core/session/useFund';
import {AppText, IconTile, type IconName} from '@shared/components';
import type {Tone} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';
import {i18n} from '@shared/i18n';
import {formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

type HistoryItem = CreationActivity | DocumentActivity | StageActivity;

interface HistoryDescription {
  icon: IconName;
  tone: Tone;
  title: string;
}

const DOCUMENT_STYLES = {
  document_added: {icon: 'paperclip', tone: 'neutral'},
  document_requested: {icon: 'file-plus', tone: 'warning'},
  document_accepted: {icon: 'file-check', tone: 'success'},
} as const;

function describeStageChange({fromStage, toStage, passReason}: StageActivity): HistoryDescription {
  const stage = i18n.t(`stages.${toStage}`);
  if (toStage === 'passed') {
    const title = joinDetails(stage, passReason && i18n.t(`passReasons.${passReason}`));
    return {icon: 'x', tone: 'danger', title};
  }
  if (fromStage === 'passed') {
    return {
      icon: 'undo-2',
      tone: 'primary',
      title: i18n.t('applications:activity.restored', {stage}),
    };
  }
  return {
    icon: 'arrow-right',
    tone: 'primary',
    title: i18n.t('applications:activity.moved', {stage}),
  };
}

function describeItem(item: HistoryItem): HistoryDescription {
  switch (item.kind) {
    case 'creation':
      return {
        icon: 'inbox',
        tone: 'accent',
        title: i18n.t(`applications:activity.sources.${item.source}`),
      };
    case 'stage_change':
      return describeStageChange(item);
    default:
      return {
        ...DOCUMENT_STYLES[item.kind],
        title: i18n.t(`applications:activity.${item.kind}`, {name: item.name}),
      };
  }
}

interface HistoryRowProps {
  item: HistoryItem;
}

export function HistoryRow({item}: HistoryRowProps): ReactElement {
  const {tw} = useTheme();
  const actor = useMember(item.kind === 'creation' ? null : item.actorId);
  const {icon, tone, title} = describeItem(item);
  return (
    <View accessible style={tw`flex-row items-center gap-3 px-4.25 py-0.5`}>
      <IconTile icon={icon} tone={tone} size={32} />
      <View style={tw`flex-1`}>
        <AppText variant="caption" weight="medium">
          {title}
        </AppText>
        <AppText variant="label" color="secondary">
          {joinDetails(actor?.name, formatTimeAgo(item.createdAt))}
        </AppText>
      </View>
    </View>
  );
}
