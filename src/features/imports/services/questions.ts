import {format} from 'date-fns/format';
import isMatch from 'lodash-es/isMatch';

import type {ColumnOptions, ImportField, ImportMapping} from '@core/api/generated';
import {i18n} from '@shared/i18n';

const DECIMAL_FIELDS: ImportField[] = [
  'ask_amount',
  'round_size',
  'monthly_revenue',
  'monthly_growth_percent',
];

export interface Answer<Value> {
  title: string;
  subtitle: string;
  value: Value;
  isSelected: boolean;
}

type Reading = Omit<Answer<Partial<ColumnOptions>>, 'isSelected'>;

interface FormatQuestion {
  columnIndex: number;
  title: string;
  answers: Answer<Partial<ColumnOptions>>[];
}

function formatDay(day: number, month: number): string {
  return format(new Date(0, month - 1, day), 'd MMMM');
}

function listDateReadings(example: string): Reading[] {
  const [first = 1, second = 1] =
    /(\d+)[./ -] ?(\d+)[./ -]/.exec(example)?.slice(1).map(Number) ?? [];
  return [
    {
      title: formatDay(first, second),
      subtitle: i18n.t('imports:questions.day_first'),
      value: {dateOrder: 'day_first'},
    },
    {
      title: formatDay(second, first),
      subtitle: i18n.t('imports:questions.month_first'),
      value: {dateOrder: 'month_first'},
    },
  ];
}

function listNumberReadings(digits: string): Reading[] {
  const mark = digits.includes(',') ? ',' : '.';
  const integerPart = Number.parseInt(digits, 10);
  return [
    {
      title: digits.replace(mark, ''),
      subtitle: i18n.t('imports:questions.thousands'),
      value: {decimalMark: mark === ',' ? '.' : ','},
    },
    {
      title: i18n.t('imports:questions.between', {lower: integerPart, upper: integerPart + 1}),
      subtitle: i18n.t('imports:questions.decimal'),
      value: {decimalMark: mark},
    },
  ];
}

/** Returns a question for each mapped column whose values have two readings. */
export function listFormatQuestions({analysis, options}: ImportMapping): FormatQuestion[] {
  return analysis.columns.flatMap(({label, ambiguousDate, ambiguousNumber}, columnIndex) => {
    const column = options.columns[columnIndex];
    const isDate = column?.field === 'created_at';
    const example = isDate ? ambiguousDate : ambiguousNumber;
    if (!column || !example || !(isDate || DECIMAL_FIELDS.includes(column.field))) {
      return [];
    }
    const answers = (isDate ? listDateReadings(example) : listNumberReadings(example)).map(
      reading => ({...reading, isSelected: isMatch(column, reading.value)}),
    );
    return [{columnIndex, title: i18n.t('imports:questions.title', {label, example}), answers}];
  });
}

export function isAnswered(answers: Answer<unknown>[]): boolean {
  return answers.some(answer => answer.isSelected);
}
