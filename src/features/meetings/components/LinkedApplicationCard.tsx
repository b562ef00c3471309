import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard} from '@core/api/generated';
import {useCurrentCard} from '@core/applications/useCurrentCard';
import {ListRow, Logo, RowGroup, ScoreRing} from '@shared/components';
import {formatAmount} from '@shared/utils/amounts';
import {joinDetails} from '@shared/utils/text';

export function LinkedApplicationCard({card}: {card: ApplicationCard}): ReactElement {
  const {t} = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const {id, name, logoUrl, stage, askAmount, currency, scoreTotal} = useCurrentCard(card);
  const ask = askAmount !== null && t('detail.asking', {amount: formatAmount(askAmount, currency)});
  return (
    <RowGroup>
      <ListRow
        leading={<Logo name={name} url={logoUrl} />}
        title={name}
        subtitle={joinDetails(t(`common:stages.${stage}`), ask)}
        trailing={<ScoreRing score={scoreTotal} />}
        onPress={() => navigation.navigate('Application', {applicationId: id})}
      />
    </RowGroup>
  );
}
