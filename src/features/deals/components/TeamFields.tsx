import type {ReactElement} from 'react';
import {useFieldArray, useFormContext, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, Button, Card, FieldFrame, FormTextField, IconButton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {TEAM_TRAITS, type FactsFormValues} from '../services/factsForm';
import {ChipGroup} from './ChipGroup';
import {FieldPair} from './FieldPair';

const NEW_MEMBER = {
  name: '',
  role: '',
  experienceYears: '',
  isFullTime: true,
  isTechnical: false,
  hasFoundedBefore: false,
};

interface TeamMemberCardProps {
  index: number;
  onRemove: () => void;
}

function TeamMemberCard({index, onRemove}: TeamMemberCardProps): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const {control, setValue} = useFormContext<FactsFormValues>();
  const member = useWatch({control, name: 'team'})[index];
  const title = t('team.member', {number: index + 1});
  return (
    <Card style={tw`gap-3 pt-1`}>
      <View style={tw`-mb-2 flex-row items-center`}>
        <AppText role="heading" weight="semibold" style={tw`flex-1`}>
          {title}
        </AppText>
        <IconButton
          icon="trash-2"
          label={t('removeItem', {label: title})}
          variant="plain"
          color="secondary"
          onPress={onRemove}
          style={tw`-mr-3`}
        />
      </View>
      <FormTextField
        control={control}
        name={`team.${index}.name`}
        label={t('team.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldPair>
        <FormTextField control={control} name={`team.${index}.role`} label={t('team.role')} />
        <FormTextField
          control={control}
          name={`team.${index}.experienceYears`}
          label={t('team.experienceYears')}
          inputMode="numeric"
        />
      </FieldPair>
      <ChipGroup
        choices={TEAM_TRAITS.map(trait => ({value: trait, label: t(`team.${trait}`)}))}
        selectedValues={TEAM_TRAITS.filter(trait => member?.[trait])}
        onToggle={trait =>
          setValue(`team.${index}.${trait}`, !member?.[trait], {shouldDirty: true})
        }
      />
    </Card>
  );
}

export function TeamFields(): ReactElement {
  const {t} = useTranslation('deals');
  const {fields, append, remove} = useFieldArray<FactsFormValues, 'team'>({name: 'team'});
  const {errors} = useFormState<FactsFormValues>();
  return (
    <>
      <AppText variant="caption" color="secondary">
        {t('team.intro')}
      </AppText>
      {fields.map(({id}, index) => (
        <TeamMemberCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <FieldFrame error={errors.team?.message}>
        <Button
          isCompact
          variant="tinted"
          icon="user-plus"
          label={t('team.add')}
          onPress={() => append(NEW_MEMBER)}
        />
      </FieldFrame>
    </>
  );
}
