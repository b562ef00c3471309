import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Hint} from '@core/hints/Hint';
import {Button, Screen, ScrollContent, SegmentedControl, SubmitBar} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useFactsEditor, type FactsEditorOptions} from '../hooks/useFactsEditor';
import {SECTIONS, type FactsFormValues} from '../services/factsForm';
import {ChoicesNotice} from './ChoicesNotice';
import {CompanyFields, type CompanyFieldsProps} from './CompanyFields';
import {FocusedFieldContext} from './FactField';
import {NumberFields} from './NumberFields';
import {StoryFields} from './StoryFields';
import {TeamFields} from './TeamFields';

interface FactsEditorProps<Values, Result>
  extends FactsEditorOptions<Values, Result>, CompanyFieldsProps {
  title: string;
  submitLabel: string;
}

/** The screen that edits an application's facts. The server validates the text as typed. */
export function FactsEditor<Values extends FactsFormValues, Result>({
  title,
  submitLabel,
  nameNotice,
  children,
  ...options
}: FactsEditorProps<Values, Result>): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const {form, section, focusedField, openSection, submitForm} = useFactsEditor(options);
  const nextSection = SECTIONS[SECTIONS.indexOf(section) + 1];

  return (
    <FormProvider {...form}>
      <Screen
        header="close"
        title={title}
        footer={<SubmitBar label={submitLabel} onSubmit={submitForm} />}>
        <Hint
          id="factsForm"
          title={t('hints.factsForm.title')}
          body={t('hints.factsForm.body')}
          style={tw`mx-4 mb-2 mt-1`}>
          <SegmentedControl
            options={SECTIONS.map(value => ({value, label: t(`sections.${value}`)}))}
            value={section}
            onChange={openSection}
          />
        </Hint>
        <FocusedFieldContext value={focusedField}>
          <ScrollContent key={section}>
            <ChoicesNotice />
            {section === 'company' && (
              <CompanyFields nameNotice={nameNotice}>{children}</CompanyFields>
            )}
            {section === 'story' && <StoryFields />}
            {section === 'numbers' && <NumberFields />}
            {section === 'team' && <TeamFields />}
            {nextSection && (
              <Button
                variant="plain"
                label={t('nextSection', {section: t(`sections.${nextSection}`)})}
                onPress={() => openSection(nextSection)}
              />
            )}
          </ScrollContent>
        </FocusedFieldContext>
      </Screen>
    </FormProvider>
  );
}
