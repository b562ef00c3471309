import sumBy from 'lodash-es/sumBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFund} from '@core/session/useFund';
import {Avatar} from '@shared/components';
import type {ColorName} from '@shared/constants/theme.config';
import {joinDetails} from '@shared/utils/text';

import {BarRow} from './BarRow';
import {ChartCard} from './ChartCard';

interface ShareChartProps {
  title: string;
  emptyMessage: string;
  color: ColorName;
  rows: {label: string; count: number; previousCount: number; memberId?: string}[];
}

export function ShareChart({title, emptyMessage, color, rows}: ShareChartProps): ReactElement {
  const {t} = useTranslation('analytics');
  const members = useFund()?.members;
  const [caption, setCaption] = useState<string>();
  const total = sumBy(rows, row => row.count);
  const maxCount = Math.max(...rows.map(row => row.count));
  return (
    <ChartCard title={title} caption={rows.length === 0 ? emptyMessage : caption}>
      {rows.map(({label, count, previousCount, memberId}) => {
        const member = members?.find(({id}) => id === memberId);
        return (
          <BarRow
            key={memberId ?? label}
            label={label}
            description={joinDetails(
              t('share', {label, count, total, percent: Math.round((100 * count) / total)}),
              t('previousCount', {previousCount}),
            )}
            count={count}
            maxCount={maxCount}
            color={color}
            barHeight={6}
            leading={member && <Avatar person={member} />}
            onSelect={setCaption}
          />
        );
      })}
    </ChartCard>
  );
}
