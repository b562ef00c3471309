import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import {useMember} from '@core/session/useFund';
import {Callout} from '@shared/components';
import {formatTimeAgo} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

interface ApplicationNoticesProps {
  card: ApplicationCard;
}

export function ApplicationNotices({card}: ApplicationNoticesProps): ReactElement {
  const {t} = useTranslation(['applications', 'common']);
  const actor = useMember(card.stageChangedById);
  return (
    <>
      {card.stage === 'passed' && (
        <Callout
          tone="neutral"
          icon="circle-x"
          message={joinDetails(
            actor ? t('notices.passedBy', {name: actor.name}) : t('common:stages.passed'),
            formatTimeAgo(card.stageChangedAt),
            card.passReason && t(`common:passReasons.${card.passReason}`),
            card.hasPassNote && t('notices.noteSent'),
          )}
        />
      )}
      {card.isPrivate && <Callout tone="neutral" icon="lock" message={t('notices.private')} />}
    </>
  );
}
