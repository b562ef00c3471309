import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@core/api/errors';
import type {ProposedAction} from '@core/api/generated';
import {selectIsOffline} from '@core/connection/connectionSlice';
import {useAppSelector} from '@core/store/hooks';
import {AppText, Badge, Button, Callout, Card} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useActionDecision} from '../hooks/useActionDecision';
import {ActionSubject} from './ActionSubject';

const BADGE_STYLES = {
  pending: {tone: 'primary'},
  stale: {tone: 'warning', icon: 'triangle-alert'},
  confirmed: {tone: 'success', icon: 'check'},
  rejected: {tone: 'neutral', icon: 'x'},
  expired: {tone: 'neutral', icon: 'clock'},
} as const;

interface ActionCardProps {
  action: ProposedAction;
}

export function ActionCard({action}: ActionCardProps): ReactElement {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const {status, remainingMin, error, isConfirming, isRejecting, confirmAction, rejectAction} =
    useActionDecision(action);
  const isPending = status === 'pending';
  const isOpen = isPending || status === 'stale';

  return (
    <Card style={tw.style('gap-2.5', isPending && 'border-[1.5px] border-primary-fill')}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <Badge label={t(`action.statuses.${status}`)} {...BADGE_STYLES[status]} />
        {isPending && (
          <AppText variant="label" color="secondary">
            {remainingMin >= 60
              ? t('action.expiresInHours', {hours: Math.round(remainingMin / 60)})
              : t('action.expiresInMinutes', {minutes: Math.ceil(remainingMin)})}
          </AppText>
        )}
      </View>
      <ActionSubject action={action} />
      {isOpen && error ? (
        <Callout tone={isPending ? 'danger' : 'warning'} message={getErrorMessage(error)} />
      ) : null}
      {isOpen && (
        <View style={tw`flex-row gap-2.5`}>
          <Button
            variant="secondary"
            label={t(isPending ? 'action.reject' : 'action.dismiss')}
            isLoading={isRejecting}
            disabled={isOffline || isConfirming}
            onPress={rejectAction}
            style={tw`min-h-11 flex-1`}
          />
          {isPending && (
            <Button
              label={t('action.confirm')}
              isLoading={isConfirming}
              disabled={isOffline || isRejecting}
              onPress={confirmAction}
              style={tw`min-h-11 flex-1`}
            />
          )}
        </View>
      )}
    </Card>
  );
}
