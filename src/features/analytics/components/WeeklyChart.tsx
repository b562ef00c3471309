import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type TextStyle} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';

import type {WeekCount} from '@core/api/generated';
import {AppText, Touchable} from '@shared/components';
import {useFontScale} from '@shared/hooks/useFontScale';
import {useTheme} from '@shared/hooks/useTheme';
import {formatCompactNumber} from '@shared/utils/amounts';

import {ChartCard} from './ChartCard';

const PLOT_HEIGHT = 104;
const LABEL_HEIGHT = 16;
const BAR_WIDTH_FRACTION = 0.7;
const TICK_FRACTIONS = [1, 0.5, 0];

/** The smallest round axis maximum whose half is a whole number. */
function getAxisMaximum(maxCount: number): number {
  const halfCount = Math.max(maxCount / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(halfCount));
  return 2 * Math.ceil(halfCount / magnitude) * magnitude;
}

function formatWeek({weekStart}: WeekCount): string {
  return format(parseISO(weekStart), 'd MMM');
}

interface WeeklyChartProps {
  weeks: WeekCount[];
}

export function WeeklyChart({weeks}: WeeklyChartProps): ReactElement {
  const {t} = useTranslation('analytics');
  const {colors, tw} = useTheme();
  const labelHeight = LABEL_HEIGHT * useFontScale();
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);
  const axisMaximum = getAxisMaximum(Math.max(...weeks.map(week => week.count)));
  const descriptions = weeks.map(week => t('week', {date: formatWeek(week), count: week.count}));
  const middleIndex = Math.floor(weeks.length / 2);
  const labelledIndexes = [0, middleIndex, weeks.length - 1];
  const slotPercent = 100 / weeks.length;
  const selectedCount = weeks[selectedIndex]?.count ?? 0;

  function centerOnBar(index: number): StyleProp<TextStyle> {
    return [tw`absolute -ml-10 w-20 text-center`, {left: `${(index + 0.5) * slotPercent}%`}];
  }

  return (
    <ChartCard title={t('byWeek')} caption={descriptions[selectedIndex]}>
      <View style={tw`mt-3 flex-row gap-2`}>
        <View aria-hidden style={[tw`justify-between`, {height: PLOT_HEIGHT + labelHeight}]}>
          {TICK_FRACTIONS.map(fraction => (
            <AppText key={fraction} isTabular variant="label" color="secondary">
              {formatCompactNumber(axisMaximum * fraction)}
            </AppText>
          ))}
        </View>
        <View style={[tw`flex-1`, {paddingTop: labelHeight / 2}]}>
          <View>
            <Svg width="100%" height={PLOT_HEIGHT + 1}>
              {TICK_FRACTIONS.map(fraction => fraction * PLOT_HEIGHT + 0.5).map(y => (
                <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} />
              ))}
              {weeks.map(({weekStart, count}, index) => (
                <Rect
                  key={weekStart}
                  x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * slotPercent}%`}
                  y={PLOT_HEIGHT * (1 - count / axisMaximum)}
                  width={`${BAR_WIDTH_FRACTION * slotPercent}%`}
                  height={(PLOT_HEIGHT * count) / axisMaximum}
                  rx={5}
                  fill={index === selectedIndex ? colors.primaryFill : colors.primarySoft}
                />
              ))}
            </Svg>
            <AppText
              aria-hidden
              isTabular
              variant="label"
              weight="bold"
              style={[
                centerOnBar(selectedIndex),
                {bottom: (PLOT_HEIGHT * selectedCount) / axisMaximum + 2},
              ]}>
              {formatCompactNumber(selectedCount)}
            </AppText>
          </View>
          <View aria-hidden style={tw`mt-1.5 flex-row justify-between`}>
            {weeks.map(
              (week, index) =>
                labelledIndexes.includes(index) && (
                  <AppText
                    key={week.weekStart}
                    variant="label"
                    color="secondary"
                    style={index === middleIndex && centerOnBar(index)}>
                    {formatWeek(week)}
                  </AppText>
                ),
            )}
          </View>
          <View style={tw`absolute inset-0 flex-row`}>
            {descriptions.map((description, index) => (
              <Touchable
                key={description}
                aria-label={description}
                onPress={() => setSelectedIndex(index)}
                style={tw`flex-1`}
              />
            ))}
          </View>
        </View>
      </View>
    </ChartCard>
  );
}
