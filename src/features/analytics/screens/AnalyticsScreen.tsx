import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetAnalyticsQuery, type PeriodDays} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {
  AppText,
  Button,
  EmptyView,
  Screen,
  ScrollContent,
  SegmentedControl,
} from '@shared/components';
import {useFontScale} from '@shared/hooks/useFontScale';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {AnalyticsSkeleton} from '../components/AnalyticsSkeleton';
import {DecisionTimeTile, HeadlineTiles} from '../components/FigureTiles';
import {FunnelChart} from '../components/FunnelChart';
import {ShareChart} from '../components/ShareChart';
import {WeeklyChart} from '../components/WeeklyChart';

const PERIODS: PeriodDays[] = [30, 90];

export function AnalyticsScreen({navigation}: ScreenProps<'Analytics'>): ReactElement {
  const {t} = useTranslation(['analytics', 'common']);
  const {tw} = useTheme();
  const [days, setDays] = useState<PeriodDays>(30);
  const query = useGetAnalyticsQuery({days});
  // With larger text, the header has no room for both the title and the control.
  const isControlInHeader = useFontScale() === 1;
  const periodControl = (
    <Hint id="analytics" title={t('hints.analytics.title')} body={t('hints.analytics.body')}>
      <SegmentedControl
        isCompact={isControlInHeader}
        options={PERIODS.map(value => ({value, label: t('period', {days: value})}))}
        value={days}
        onChange={setDays}
      />
    </Hint>
  );

  return (
    <Screen title={t('title')} actions={isControlInHeader ? periodControl : undefined}>
      {!isControlInHeader && <View style={tw`px-4 pb-2`}>{periodControl}</View>}
      <QueryView query={query} skeleton={<AnalyticsSkeleton />}>
        {({current, previous, weeks, managers, passReasons}) =>
          current.applicationCount === 0 && managers.length === 0 ? (
            <EmptyView
              icon="chart-column"
              title={t('empty.title', {days})}
              message={t('empty.message')}>
              <Button
                label={t('empty.action')}
                onPress={() => navigation.navigate('ShareFormLink')}
              />
            </EmptyView>
          ) : (
            <ScrollContent key={days} onRefresh={query.refetch}>
              <HeadlineTiles current={current} previous={previous} />
              <WeeklyChart weeks={weeks} />
              <FunnelChart
                steps={current.funnel}
                previousSteps={previous.funnel}
                total={current.applicationCount}
              />
              <ShareChart
                title={t('perManager')}
                emptyMessage={t('noManagers')}
                color="primaryFill"
                rows={managers.map(({managerId, name, count, previousCount}) => ({
                  memberId: managerId,
                  label: name,
                  previousCount,
                  count,
                }))}
              />
              <DecisionTimeTile current={current} previous={previous} />
              <ShareChart
                title={t('passReasons')}
                emptyMessage={t('noPasses')}
                color="warningFill"
                rows={passReasons.map(({reason, count, previousCount}) => ({
                  label: reason ? t(`common:passReasons.${reason}`) : t('noReason'),
                  previousCount,
                  count,
                }))}
              />
              <AppText variant="caption" color="secondary" style={tw`text-center`}>
                {t('comparison', {days})}
              </AppText>
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
