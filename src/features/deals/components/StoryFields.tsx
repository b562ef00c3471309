import type {ReactElement} from 'react';

import {ChoiceField} from './ChoiceField';
import {FactField} from './FactField';

export function StoryFields(): ReactElement {
  return (
    <>
      <ChoiceField name="productStage" />
      <FactField name="demoUrl" kind="url" />
      <FactField name="problem" kind="answer" />
      <FactField name="market" kind="answer" />
      <FactField name="businessModel" kind="answer" />
      <FactField name="advantage" kind="answer" />
    </>
  );
}
