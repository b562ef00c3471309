import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSearchDuplicateDealsQuery} from '@core/api/generated';
import {AppText, ListRow, Logo} from '@shared/components';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';
import {useTheme} from '@shared/hooks/useTheme';
import {formatShortDate} from '@shared/utils/dates';
import {joinDetails} from '@shared/utils/text';

import type {FactsFormValues} from '../services/factsForm';

interface DuplicateNoticeProps {
  /** The deal in the form, which is not a duplicate of itself. */
  excludedId: string;
}

export function DuplicateNotice({excludedId}: DuplicateNoticeProps): ReactElement | null {
  const {t} = useTranslation(['deals', 'common']);
  const {tw} = useTheme();
  const navigation = useNavigation();
  const name = useDebouncedValue(useWatch<FactsFormValues, 'name'>({name: 'name'}).trim());
  const website = useDebouncedValue(useWatch<FactsFormValues, 'website'>({name: 'website'}));
  const {data} = useSearchDuplicateDealsQuery({name, website, excludedId}, {skip: name === ''});

  if (name === '' || !data?.items.length) {
    return null;
  }
  return (
    <View aria-live="polite" style={tw`rounded-[14px] bg-warning-tint px-3 pt-3`}>
      <AppText variant="caption" weight="semibold" color="warning">
        {t('duplicates.title')}
      </AppText>
      {data.items.map(card => (
        <ListRow
          key={card.id}
          title={card.name}
          subtitle={joinDetails(
            t(`common:stages.${card.stage}`),
            t('duplicates.added', {date: formatShortDate(card.createdAt)}),
          )}
          leading={<Logo name={card.name} url={card.logoUrl} size={36} />}
          onPress={() => navigation.navigate('Application', {applicationId: card.id})}
        />
      ))}
    </View>
  );
}
