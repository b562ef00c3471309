import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useWithdrawProposalMutation, type ProposalItem} from '@core/api/generated';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {Badge, Button, Card, ListRow} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useMeetingTimeFormat} from '../hooks/useMeetingTimeFormat';

interface OpenProposalCardProps {
  applicationId: string;
  proposal: ProposalItem;
}

export function OpenProposalCard({applicationId, proposal}: OpenProposalCardProps): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const confirmRemoval = useConfirmedRemoval();
  const formatMeetingTime = useMeetingTimeFormat();
  const [withdrawProposal, {isLoading}] = useWithdrawProposalMutation();
  const hasOpenSlots = proposal.openSlots.length > 0;

  function confirmWithdrawal(): void {
    confirmRemoval({
      title: t('propose.withdrawTitle'),
      message: t('propose.withdrawMessage'),
      confirmLabel: t('propose.withdraw'),
      onConfirm: () => withdrawProposal({applicationId}).unwrap(),
    });
  }

  return (
    <Card style={tw`pt-1`}>
      <ListRow
        icon="hourglass"
        tone={hasOpenSlots ? 'primary' : 'warning'}
        title={t(hasOpenSlots ? 'propose.waiting' : 'propose.expired')}
        subtitle={proposal.title}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {proposal.openSlots.map(slot => (
          <Badge key={slot} label={formatMeetingTime(slot)} />
        ))}
      </View>
      <View style={tw`mt-3 flex-row gap-2`}>
        <Button
          isCompact
          variant="danger"
          label={t('propose.withdraw')}
          isLoading={isLoading}
          onPress={confirmWithdrawal}
          style={tw`grow`}
        />
        <Button
          isCompact
          variant="tinted"
          label={t('propose.change')}
          onPress={() => navigation.navigate('ProposeTimes', {applicationId})}
          style={tw`grow`}
        />
      </View>
    </Card>
  );
}
