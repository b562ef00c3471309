import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import {PASS_REASONS} from '@core/applications/PassReasonPicker';
import {setPassReason} from '@core/applications/stageThunks';
import {useAppDispatch} from '@core/store/hooks';
import {OptionSheet} from '@shared/components';

interface PassReasonSheetProps {
  card: ApplicationCard;
  changeId: string;
  onClose: () => void;
}

export function PassReasonSheet({card, changeId, onClose}: PassReasonSheetProps): ReactElement {
  const {t} = useTranslation(['board', 'common']);
  const dispatch = useAppDispatch();
  return (
    <OptionSheet
      isOpen
      onClose={onClose}
      title={t('passed.reasonTitle')}
      options={[...PASS_REASONS, null].map(reason => ({
        value: reason,
        label: reason ? t(`common:passReasons.${reason}`) : t('passed.noReason'),
      }))}
      value={card.passReason}
      onSelect={reason => dispatch(setPassReason(card, changeId, reason))}
    />
  );
}
