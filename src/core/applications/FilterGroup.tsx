import xor from 'lodash-es/xor';
import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, Chip} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

const COLLAPSED_OPTION_COUNT = 6;

export function FilterGroup({title, children}: PropsWithChildren<{title: string}>): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`mb-1 gap-2`}>
      <AppText role="heading" variant="caption" weight="semibold" color="secondary">
        {title}
      </AppText>
      <View style={tw`flex-row flex-wrap gap-2`}>{children}</View>
    </View>
  );
}

interface MultiChoiceFilterProps<Value> {
  title: string;
  options: readonly Value[];
  selectedValues?: Value[];
  getLabel?: (value: Value) => string;
  /** Receives undefined when nothing is selected. */
  onChange: (selectedValues: Value[] | undefined) => void;
}

export function MultiChoiceFilter<Value extends string>({
  title,
  options,
  selectedValues = [],
  getLabel = String,
  onChange,
}: MultiChoiceFilterProps<Value>): ReactElement | null {
  const {t} = useTranslation('board');
  const [isExpanded, setIsExpanded] = useState(false);
  const allValues = [...new Set([...options, ...selectedValues])];
  const shownValues = allValues.filter(
    (value, index) =>
      isExpanded || index < COLLAPSED_OPTION_COUNT || selectedValues.includes(value),
  );
  const hiddenCount = allValues.length - shownValues.length;

  function toggleValue(value: Value): void {
    const nextValues = xor(selectedValues, [value]).sort();
    onChange(nextValues.length > 0 ? nextValues : undefined);
  }

  if (allValues.length === 0) {
    return null;
  }
  return (
    <FilterGroup title={title}>
      {shownValues.map(value => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={t('filters.showMore', {count: hiddenCount})}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </FilterGroup>
  );
}
