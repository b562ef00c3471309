import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {normalizeSearchText} from '../utils/search';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';
import {SearchField} from './SearchField';
import {Sheet, type SheetProps} from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 13;
const MAX_SHOWN_OPTION_COUNT = 50;

interface Option<Value> extends Pick<ListRowProps, 'subtitle' | 'icon' | 'leading'> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
}

function OptionList<Value>({
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText.trim());
  const matches = options.filter(({label}) => normalizeSearchText(label).includes(query));

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('actions.search')} value={searchText} onChangeText={setSearchText} />
      )}
      <View>
        {matches
          .slice(0, MAX_SHOWN_OPTION_COUNT)
          .map(({value: optionValue, label, ...rowProps}) => (
            <ListRow
              key={String(optionValue)}
              {...rowProps}
              title={label}
              isSelected={optionValue === value}
              trailing={optionValue === value && <Icon name="check" color="primary" />}
              onPress={() => {
                onClose();
                onSelect(optionValue);
              }}
            />
          ))}
      </View>
      {matches.length === 0 && <AppText color="secondary">{t('noMatches')}</AppText>}
      {matches.length > MAX_SHOWN_OPTION_COUNT && (
        <AppText color="secondary">{t('searchForMore')}</AppText>
      )}
    </>
  );
}

/** A single choice; long lists get a search field. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <OptionList {...props} />
    </Sheet>
  );
}
