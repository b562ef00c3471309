import {FlashList} from '@shopify/flash-list';
import findLast from 'lodash-es/findLast';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import type {RecordingDetail} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {Button, Screen, SegmentedControl} from '@shared/components';
import {useBottomInset} from '@shared/hooks/useBottomInset';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {useRecordingNotes} from '../hooks/useRecordingNotes';
import {useRecordingPlayer} from '../hooks/useRecordingPlayer';
import {useTranscript} from '../hooks/useTranscript';
import {AudioOutput} from './AudioOutput';
import {NotesSection} from './NotesSection';
import {PlayerControls} from './PlayerControls';
import {ProcessingStatus} from './ProcessingStatus';
import {RecordingMenu} from './RecordingMenu';
import {RecordingOverview} from './RecordingOverview';
import {ShareButton} from './ShareButton';
import {SummarySection} from './SummarySection';
import {TimedTextRow} from './TimedTextRow';
import {TranscriptHeader} from './TranscriptHeader';

const TABS = ['summary', 'transcript', 'notes'] as const;

interface StoredRecordingViewProps {
  recording: RecordingDetail;
  onRefresh: () => unknown;
}

export function StoredRecordingView({
  recording,
  onRefresh,
}: StoredRecordingViewProps): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  const player = useRecordingPlayer();
  const notes = useRecordingNotes(recording);
  const transcript = useTranscript(recording);
  const refreshProps = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + 16;
  // The overview gives way to the keyboard, so that notes and search results stay in view.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary');
  const [isPastOverview, setIsPastOverview] = useState(false);
  const overviewHeight = useRef(0);
  const allLines = transcript.query.currentData?.lines;
  const activeLine =
    player.videoProps && findLast(allLines, ({startSec}) => startSec <= player.positionSec);

  function renderTabContent(): ReactElement {
    if (tab === 'notes') {
      return <NotesSection notes={notes} />;
    }
    const {summary, isDraft} = recording;
    if (!summary) {
      return <ProcessingStatus recording={recording} />;
    }
    if (tab === 'transcript') {
      return <TranscriptHeader transcript={transcript} isDraft={isDraft} />;
    }
    return <SummarySection recording={recording} summary={summary} onPlayFrom={player.playFrom} />;
  }

  function renderFooter(): ReactElement | null {
    if (notes.hasChanges) {
      return (
        <Button label={t('notes.save')} isLoading={notes.isSaving} onPress={notes.saveNotes} />
      );
    }
    const isPlayerNeeded = player.videoProps && (isPastOverview || isKeyboardVisible);
    return isPlayerNeeded ? <PlayerControls recording={recording} player={player} /> : null;
  }

  const header = (
    <View style={tw`gap-3 px-4 pb-2 pt-1`}>
      <View
        style={tw.style('gap-3', isKeyboardVisible && 'hidden')}
        onLayout={({nativeEvent}) => {
          overviewHeight.current = nativeEvent.layout.height;
        }}>
        <RecordingOverview recording={recording} player={player} />
      </View>
      <Hint
        id="browseRecording"
        isEnabled={recording.summary !== null}
        title={t('hints.browseRecording.title')}
        body={t('hints.browseRecording.body')}>
        <SegmentedControl
          options={TABS.map(value => ({value, label: t(`tabs.${value}`)}))}
          value={tab}
          onChange={setTab}
        />
      </Hint>
      {renderTabContent()}
    </View>
  );

  return (
    <Screen
      footer={renderFooter()}
      actions={
        <>
          <ShareButton recording={recording} lines={allLines} />
          <RecordingMenu recording={recording} />
        </>
      }>
      {recording.playbackUrl !== null && player.videoProps && (
        <AudioOutput url={recording.playbackUrl} videoProps={player.videoProps} />
      )}
      <FlashList
        {...refreshProps}
        data={tab === 'transcript' ? transcript.matchingLines : null}
        keyExtractor={({startSec}) => String(startSec)}
        renderItem={({item}) => (
          <View style={tw`px-5`}>
            <TimedTextRow
              line={item}
              isActive={item === activeLine}
              searchPattern={transcript.searchPattern}
              onPress={player.playFrom}
            />
          </View>
        )}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        onScroll={({nativeEvent}) =>
          setIsPastOverview(nativeEvent.contentOffset.y > overviewHeight.current)
        }
        contentContainerStyle={{paddingBottom}}
      />
    </Screen>
  );
}
