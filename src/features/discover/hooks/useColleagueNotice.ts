import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useMember} from '@core/session/useFund';
import {useToast} from '@core/toasts/useToast';

import type {Decision} from '../services/deckState';

/** Says who decided the top card when it leaves without the user's doing. */
export function useColleagueNotice(latestDecision: Decision | undefined): void {
  const {t} = useTranslation(['discover', 'common']);
  const {showToast} = useToast();
  const navigation = useNavigation();
  const actor = useMember(latestDecision?.after.stageChangedById);
  // An undo makes an earlier decision the latest again.
  const [handledDecisions] = useState(() => new WeakSet<Decision>());

  const announceDecision = useEffectEvent(({after: {name, stage}, isOwn}: Decision) => {
    if (!isOwn && navigation.isFocused()) {
      const actorName = actor?.name ?? t('common:unknownColleague');
      const messageKey = stage === 'passed' ? 'colleaguePassed' : 'colleagueTook';
      showToast(t(messageKey, {actorName, name}), 'info');
    }
  });

  useEffect(() => {
    if (latestDecision && !handledDecisions.has(latestDecision)) {
      handledDecisions.add(latestDecision);
      announceDecision(latestDecision);
    }
  }, [handledDecisions, latestDecision]);
}
