import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '@shared/components';

export const SECTIONS = ['overview', 'documents', 'activity'] as const;

export type Section = (typeof SECTIONS)[number];

interface SectionTabsProps {
  section: Section;
  counts: Partial<Record<Section, number>>;
  onChange: (section: Section) => void;
}

export function SectionTabs({section, counts, onChange}: SectionTabsProps): ReactElement {
  const {t} = useTranslation('applications');
  const options = SECTIONS.map(value => {
    const title = t(`sections.${value}`);
    return {value, label: counts[value] ? `${title} ${counts[value]}` : title};
  });
  return <SegmentedControl options={options} value={section} onChange={onChange} />;
}
