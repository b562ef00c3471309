import sortBy from 'lodash-es/sortBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetFactOptionsQuery} from '@core/api/generated';
import {useCurrentMembers} from '@core/session/useCurrentMembers';
import {Avatar, Button, RowGroup, SectionHeader} from '@shared/components';
import {joinDetails} from '@shared/utils/text';

import {listFieldValues, updateColumn, type MappingProps} from '../services/mapping';
import {isAnswered, listFormatQuestions} from '../services/questions';
import {ChoiceRow} from './ChoiceRow';
import {QuestionCard} from './QuestionCard';
import {StepFrame, type StepProps} from './StepFrame';
import {ValueMatches} from './ValueMatches';

const STAGES = ['new', 'in_review', 'pipeline', 'portfolio', 'passed'] as const;

function DefaultCurrencyRow({mapping: {options}, onChange}: MappingProps): ReactElement {
  const {t} = useTranslation('imports');
  const currencies = sortBy(
    useGetFactOptionsQuery().data?.currencies,
    ({code}) => code !== options.defaultCurrency,
  );
  return (
    <ChoiceRow
      icon="coins"
      tone="success"
      title={t('values.currency')}
      options={currencies.map(({code, name}) => ({value: code, label: joinDetails(code, name)}))}
      value={options.defaultCurrency}
      onSelect={defaultCurrency => onChange({...options, defaultCurrency})}
    />
  );
}

function LeadMatches({mapping, onChange}: MappingProps): ReactElement {
  const {t} = useTranslation('imports');
  const {options} = mapping;
  const members = useCurrentMembers();
  const memberTargets = members.map(member => ({
    value: member.id,
    label: member.name,
    leading: <Avatar person={member} />,
  }));
  return (
    <ValueMatches<string | null>
      title={t('values.leads')}
      values={listFieldValues(mapping, 'lead_manager_id')}
      targets={[...memberTargets, {value: null, label: t('values.noLead')}]}
      getTarget={({text, leadManagerId}) =>
        text in options.leadByValue ? options.leadByValue[text] : (leadManagerId ?? undefined)
      }
      onSelect={(text, memberId) =>
        onChange({...options, leadByValue: {...options.leadByValue, [text]: memberId}})
      }
    />
  );
}

export function ValuesStep(props: StepProps): ReactElement {
  const {t} = useTranslation(['imports', 'common']);
  const {mapping, onChange, isSubmitting, requestPreview} = props.draft;
  const {options} = mapping;
  const questions = listFormatQuestions(mapping);
  const isComplete = questions.every(question => isAnswered(question.answers));
  const stageOptions = STAGES.map(stage => ({value: stage, label: t(`common:stages.${stage}`)}));

  return (
    <StepFrame
      {...props}
      step="values"
      blockingMessage={isComplete ? undefined : t('questions.open')}
      mainButton={
        <Button
          label={t('values.action')}
          disabled={!isComplete}
          isLoading={isSubmitting}
          onPress={requestPreview}
        />
      }>
      {questions.map(question => (
        <QuestionCard
          key={question.columnIndex}
          title={question.title}
          answers={question.answers}
          onAnswer={changes => onChange(updateColumn(options, question.columnIndex, changes))}
        />
      ))}
      <SectionHeader title={t('values.defaults')} />
      <RowGroup>
        <DefaultCurrencyRow mapping={mapping} onChange={onChange} />
        <ChoiceRow
          icon="square-kanban"
          tone="primary"
          title={t('values.stage')}
          options={stageOptions}
          value={options.defaultStage}
          valueLabel={t(`common:stages.${options.defaultStage}`)}
          onSelect={defaultStage => onChange({...options, defaultStage})}
        />
      </RowGroup>
      <ValueMatches
        title={t('values.stages')}
        values={listFieldValues(mapping, 'stage')}
        targets={stageOptions}
        getTarget={({text, stage}) => options.stageByValue[text] ?? stage ?? undefined}
        onSelect={(text, stage) =>
          onChange({...options, stageByValue: {...options.stageByValue, [text]: stage}})
        }
      />
      <LeadMatches mapping={mapping} onChange={onChange} />
    </StepFrame>
  );
}
