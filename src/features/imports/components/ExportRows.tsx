import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Icon, ListRow, RowGroup} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useExport} from '../hooks/useExport';

const FORMATS = [
  {format: 'xlsx', icon: 'file-spreadsheet', tone: 'success'},
  {format: 'csv', icon: 'file-text', tone: 'primary'},
] as const;

export function ExportRows(): ReactElement {
  const {t} = useTranslation('imports');
  const {colors} = useTheme();
  const {pendingFormat, startExport} = useExport();
  return (
    <RowGroup>
      {FORMATS.map(({format, icon, tone}) => (
        <ListRow
          key={format}
          icon={icon}
          tone={tone}
          title={t(`export.${format}.title`)}
          subtitle={t(format === pendingFormat ? 'export.preparing' : `export.${format}.subtitle`)}
          trailing={
            format === pendingFormat ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon name="share" size={18} color="secondary" />
            )
          }
          disabled={pendingFormat !== undefined}
          onPress={() => startExport(format)}
        />
      ))}
    </RowGroup>
  );
}
