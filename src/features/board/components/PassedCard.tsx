import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {useOpenApplication} from '@core/applications/useOpenApplication';
import {Hint} from '@core/hints/Hint';
import {useMember} from '@core/session/useFund';
import {Badge, Card, Chip, IconButton, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import {useUnsentStatus} from '../hooks/useUnsentStatus';
import {CompanyRow} from './CompanyRow';

interface PassedCardProps {
  card: ApplicationCard;
  hasHint: boolean;
  onEditReason: () => void;
  onRestore: () => void;
}

export function PassedCard({
  card,
  hasHint,
  onEditReason,
  onRestore,
}: PassedCardProps): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const {tw} = useTheme();
  const navigation = useNavigation();
  const openApplication = useOpenApplication(card.id);
  const unsentStatus = useUnsentStatus(card.id);
  const actorName = useMember(card.stageChangedById)?.name ?? t('common:unknownColleague');
  // An application that was imported as passed has no stage change to hold a reason.
  const isImported = card.latestChangeId === null;
  const byline = isImported
    ? t('passed.imported')
    : joinDetails(actorName, formatTimeAgo(card.stageChangedAt));

  return (
    <Card style={tw`mb-2 gap-2.5 p-3`}>
      <Touchable hitSlop={4} onPress={openApplication}>
        <CompanyRow
          card={card}
          subtitle={byline}
          badge={unsentStatus && <Badge {...unsentStatus} />}
        />
      </Touchable>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1 flex-row flex-wrap gap-2`}>
          {!isImported && (
            <Chip
              icon={card.passReason ? undefined : 'plus'}
              label={
                card.passReason ? t(`common:passReasons.${card.passReason}`) : t('passed.addReason')
              }
              accessibilityHint={t('passed.reasonTitle')}
              onPress={onEditReason}
              style={tw`px-2.5`}
            />
          )}
          {!card.isPrivate && (
            <Chip
              icon={card.hasPassNote ? 'mail-check' : 'mail'}
              label={t(card.hasPassNote ? 'passed.noteSent' : 'passed.writeNote')}
              onPress={() => navigation.navigate('PassNote', {applicationId: card.id})}
              style={tw`px-2.5`}
            />
          )}
        </View>
        <Hint
          id="passed"
          isEnabled={hasHint}
          title={t('hints.passed.title')}
          body={t('hints.passed.body')}>
          <IconButton
            icon="archive-restore"
            label={t('passed.restore', {name: card.name})}
            variant="tinted"
            size={40}
            hitSlop={2}
            onPress={onRestore}
          />
        </Hint>
      </View>
    </Card>
  );
}
