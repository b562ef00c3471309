import type {ReactElement, ReactNode} from 'react';

import {FactField} from './FactField';
import {LogoField} from './LogoField';
import {SelectField} from './SelectField';

export interface CompanyFieldsProps {
  /** Shown under the company's name. */
  nameNotice?: ReactNode;
  /** Fields that are not facts, shown after the company's. */
  children?: ReactNode;
}

export function CompanyFields({nameNotice, children}: CompanyFieldsProps): ReactElement {
  return (
    <>
      <LogoField />
      <FactField name="name" kind="name" />
      {nameNotice}
      <FactField name="website" kind="url" />
      <FactField name="description" kind="answer" />
      <SelectField name="sector" />
      <SelectField name="country" />
      <FactField name="city" kind="name" />
      {children}
    </>
  );
}
