import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard, MeetingApplication} from '@core/api/generated';
import {ListRow, Logo} from '@shared/components';

interface ApplicationRowProps {
  application: MeetingApplication;
  /** Undefined until the application has loaded. */
  card: ApplicationCard | undefined;
  onPress?: () => void;
}

export function ApplicationRow({application, card, onPress}: ApplicationRowProps): ReactElement {
  const {t} = useTranslation(['calendar', 'common']);
  return (
    <ListRow
      leading={<Logo name={application.name} url={application.logoUrl} size={36} />}
      title={application.name}
      subtitle={
        card &&
        t('picker.status', {stage: t(`common:stages.${card.stage}`), score: card.scoreTotal})
      }
      onPress={onPress}
    />
  );
}
