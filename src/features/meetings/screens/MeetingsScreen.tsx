import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {Button, EmptyView, FLOATING_BUTTON_CLEARANCE, Screen} from '@shared/components';
import {ELEVATIONS} from '@shared/constants/theme.config';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {RecordingRow} from '../components/RecordingRow';
import {useRecordingList} from '../hooks/useRecordingList';

export function MeetingsScreen({navigation}: ScreenProps<'Meetings'>): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  const list = useRecordingList();
  const refreshProps = usePullToRefresh(list.refetch);
  const bottom = useBottomInset() + 16;

  return (
    <Screen title={t('title')}>
      <QueryView query={list}>
        {recordings => (
          <FlashList
            {...refreshProps}
            data={recordings}
            keyExtractor={({id}) => id}
            renderItem={({item}) => (
              <View style={tw`px-4 pb-3`}>
                <RecordingRow recording={item} />
              </View>
            )}
            ListEmptyComponent={
              <View style={tw`pt-12`}>
                <EmptyView icon="mic" title={t('empty.title')} message={t('empty.message')} />
              </View>
            }
            maintainVisibleContentPosition={{disabled: true}}
            onEndReached={() => list.hasNextPage && list.fetchNextPage()}
            contentContainerStyle={{paddingBottom: FLOATING_BUTTON_CLEARANCE}}
          />
        )}
      </QueryView>
      <Hint
        id="recordMeeting"
        title={t('hints.recordMeeting.title')}
        body={t('hints.recordMeeting.body')}
        style={[tw`absolute self-center`, {bottom}]}>
        <Button
          icon="mic"
          label={t('record')}
          onPress={() => navigation.navigate('Recorder')}
          style={[tw`px-6`, ELEVATIONS.high]}
        />
      </Hint>
    </Screen>
  );
}
