import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ApplicationDetail} from '@core/api/generated';
import {AppText, Avatar} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {joinDetails} from '@shared/utils/text';

import {TitledCard} from './TitledCard';

/** A card has only the name. */
type Person = Partial<ApplicationDetail['facts']['team'][number]> & {name: string};

interface PersonRowProps {
  person: Person;
}

function PersonRow({person}: PersonRowProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const background = joinDetails(
    person.experienceYears ? t('team.experience', {count: person.experienceYears}) : null,
    person.isFullTime && t('team.fullTime'),
    person.isTechnical && t('team.technical'),
    person.hasFoundedBefore && t('team.foundedBefore'),
  );
  return (
    <View style={tw`flex-row items-center gap-3 py-0.5`}>
      <Avatar person={person} size={40} />
      <View style={tw`flex-1`}>
        <AppText weight="semibold">{joinDetails(person.name, person.role)}</AppText>
        {background ? (
          <AppText variant="caption" color="secondary">
            {background}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

interface TeamCardProps {
  team: Person[];
}

export function TeamCard({team}: TeamCardProps): ReactElement {
  const {t} = useTranslation('applications');
  return (
    <TitledCard title={t('team.title')}>
      {team.length === 0 && <AppText color="secondary">{t('notProvided')}</AppText>}
      {team.map((person, index) => (
        <PersonRow key={index} person={person} />
      ))}
    </TitledCard>
  );
}
