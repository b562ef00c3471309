import {useLinkTo} from '@react-navigation/native';
import sumBy from 'lodash-es/sumBy';
import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {AppText, Touchable} from '@shared/components';
import {MAX_FONT_SCALE} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';

import type {TextRun} from '../services/markdownTree';
import {CELL_GAP, computeColumnLayouts, type ColumnLayout} from '../services/tableLayout';

interface TableCellProps {
  cell?: TextRun;
  layout: ColumnLayout;
  isHeader: boolean;
}

function TableCell({cell, layout, isHeader}: TableCellProps): ReactElement {
  const {tw} = useTheme();
  const openLink = useLinkTo();
  const linkPath = cell?.linkPath;
  const cellStyle = tw.style('justify-center py-1.5', (linkPath || !isHeader) && 'min-h-11');
  const textStyle = tw.style(layout.isRightAligned && 'text-right', !isHeader && 'text-[14px]');
  return (
    <View
      role={isHeader ? 'columnheader' : 'cell'}
      style={{width: layout.minWidth, flexGrow: layout.flexGrow, paddingLeft: layout.paddingLeft}}>
      {linkPath ? (
        <Touchable role="link" onPress={() => openLink(linkPath)} style={cellStyle}>
          <AppText variant="caption" weight="semibold" color="primary" style={textStyle}>
            {cell.text}
          </AppText>
        </Touchable>
      ) : (
        <View style={cellStyle}>
          <AppText
            variant={isHeader ? 'label' : 'caption'}
            color={isHeader ? 'secondary' : 'text'}
            weight={layout.isNumeric && !isHeader ? 'medium' : 'regular'}
            isTabular={layout.isNumeric}
            style={textStyle}>
            {cell?.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

interface AnswerTableProps {
  /** The header comes first. */
  rows: TextRun[][];
}

export function AnswerTable({rows}: AnswerTableProps): ReactElement {
  const {tw} = useTheme();
  const {fontScale} = useWindowDimensions();
  const layouts = computeColumnLayouts(rows, Math.min(fontScale, MAX_FONT_SCALE));
  const width = sumBy(layouts, layout => layout.minWidth + CELL_GAP) - CELL_GAP;
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={tw`-mx-4`}
      contentContainerStyle={tw`grow px-4`}>
      <View role="table" style={[tw`grow`, {width}]}>
        {rows.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[
              tw.style('flex-row items-center', rowIndex > 0 && 'border-t border-border'),
              {gap: CELL_GAP},
            ]}>
            {layouts.map((layout, index) => (
              <TableCell
                key={index}
                cell={cells[index]}
                layout={layout}
                isHeader={rowIndex === 0}
              />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
