import truncate from 'lodash-es/truncate';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RowReport} from '@core/api/generated';
import {AppText, Callout, Card} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

const MAX_QUOTED_LENGTH = 80;

interface RowReportCardProps {
  row: RowReport;
  badge?: ReactNode;
  onPress?: () => void;
}

export function RowReportCard({row, badge, onPress}: RowReportCardProps): ReactElement {
  const {t} = useTranslation('imports');
  const {tw} = useTheme();
  return (
    <Card onPress={onPress} style={tw`gap-2 py-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <AppText weight="medium" color={row.name ? 'text' : 'secondary'} numberOfLines={1}>
            {row.name || t('report.noName')}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('rowNumber', {rowNumber: row.rowNumber})}
          </AppText>
        </View>
        {badge}
      </View>
      {row.problems.map(({column, value, message}, index) => (
        <Callout
          key={index}
          tone="warning"
          icon="triangle-alert"
          title={
            value && t('report.cell', {column, value: truncate(value, {length: MAX_QUOTED_LENGTH})})
          }
          message={message}
        />
      ))}
    </Card>
  );
}
