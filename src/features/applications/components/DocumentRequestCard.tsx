import {endOfDay} from 'date-fns/endOfDay';
import {isPast} from 'date-fns/isPast';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useWithdrawDocumentRequestMutation, type DocumentRequestItem} from '@core/api/generated';
import {useMember} from '@core/session/useFund';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {AppText, Badge, Card, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatShortDate, formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {FileRow} from './FileRow';
import {ReviewButtons} from './ReviewButtons';

const STATUS_TONES = {
  requested: 'warning',
  reopened: 'warning',
  overdue: 'danger',
  uploaded: 'primary',
  accepted: 'success',
} as const;

function getDisplayStatus({
  status,
  dueDate,
  reviewNote,
}: DocumentRequestItem): keyof typeof STATUS_TONES {
  if (status === 'requested' && dueDate !== null && isPast(endOfDay(parseISO(dueDate)))) {
    return 'overdue';
  }
  return reviewNote === null ? status : 'reopened';
}

interface DocumentRequestCardProps {
  request: DocumentRequestItem;
}

function OpenRequestFooter({request: {id, name, dueDate}}: DocumentRequestCardProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const confirmRemoval = useConfirmedRemoval();
  const [withdrawRequest, {isLoading}] = useWithdrawDocumentRequestMutation();
  return (
    <View style={tw`-mb-3 mt-1 flex-row items-center gap-3 border-t border-border`}>
      <AppText variant="caption" color="secondary" style={tw`flex-1`}>
        {dueDate
          ? t('requests.due', {date: formatShortDate(parseISO(dueDate))})
          : t('requests.waiting')}
      </AppText>
      <Touchable
        disabled={isLoading}
        onPress={() =>
          confirmRemoval({
            title: t('requests.withdrawTitle'),
            message: t('requests.withdrawMessage', {name}),
            confirmLabel: t('requests.withdrawConfirm'),
            onConfirm: () => withdrawRequest({requestId: id}).unwrap(),
          })
        }
        style={tw`min-h-11 justify-center`}>
        <AppText variant="caption" weight="semibold" color="primary">
          {t('requests.withdraw')}
        </AppText>
      </Touchable>
    </View>
  );
}

export function DocumentRequestCard({request}: DocumentRequestCardProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const requester = useMember(request.requestedBy);
  const status = getDisplayStatus(request);
  const note = request.reviewNote ?? request.note;
  return (
    <Card style={tw`gap-2`}>
      <View>
        <View style={tw`flex-row items-start gap-3`}>
          <AppText weight="semibold" style={tw`flex-1`}>
            {request.name}
          </AppText>
          <Badge tone={STATUS_TONES[status]} label={t(`requests.statuses.${status}`)} />
        </View>
        <AppText variant="caption" color="secondary">
          {joinDetails(requester?.name, formatTimeAgo(request.createdAt))}
        </AppText>
      </View>
      {note !== null && <AppText>{note}</AppText>}
      {request.file && (
        <View style={tw`rounded-[14px] bg-background px-3`}>
          <FileRow file={request.file} kind={request.kind} />
        </View>
      )}
      {request.status === 'uploaded' ? (
        <ReviewButtons request={request} />
      ) : (
        <OpenRequestFooter request={request} />
      )}
    </Card>
  );
}
