import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {useMember} from '@core/session/useFund';
import {Avatar, Badge, Card, Icon} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatAmount} from '@shared/utils/amounts';
import {joinDetails} from '@shared/utils/text';

import {useCardStatus} from '../hooks/useCardStatus';
import {CompanyRow} from './CompanyRow';

export interface BoardCardProps {
  card: ApplicationCard;
  nextMeetingTime: string | undefined;
}

function BoardCardView({card, nextMeetingTime}: BoardCardProps): ReactElement {
  const {t} = useTranslation('board');
  const {tw} = useTheme();
  const lead = useMember(card.leadManagerId);
  const status = useCardStatus(card, nextMeetingTime);
  const ask = card.askAmount !== null && formatAmount(card.askAmount, card.currency);
  return (
    <Card style={tw`gap-2 p-3`}>
      <CompanyRow card={card} subtitle={joinDetails(card.sector, ask)} />
      {/* The gap leaves room for the Move button, which is drawn over the card. */}
      <View style={tw`flex-row items-end justify-between gap-11 pr-1.5`}>
        <View style={tw`min-h-7 shrink justify-center`}>
          <Badge {...status} />
        </View>
        {lead ? (
          <Avatar person={lead} />
        ) : (
          <View
            accessible
            aria-label={t('noLead')}
            style={tw`size-7 items-center justify-center rounded-full border border-dashed border-secondary/50`}>
            <Icon name="user" size={14} color="secondary" />
          </View>
        )}
      </View>
    </Card>
  );
}

export const BoardCard = memo(BoardCardView);
