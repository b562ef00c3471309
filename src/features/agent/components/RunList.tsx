import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';

import type {AgentRun} from '@core/api/generated';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {useConversation} from '../hooks/useConversation';
import {OutgoingPromptView} from './OutgoingPromptView';
import {RunView} from './RunView';

const OUTGOING_ROW = {id: 'outgoing', state: 'sending'} as const;

type Row = AgentRun | typeof OUTGOING_ROW;

interface RunListProps {
  runs: AgentRun[];
}

export function RunList({runs}: RunListProps): ReactElement {
  const {tw} = useTheme();
  const {runsQuery, outgoing} = useConversation();
  const refreshProps = usePullToRefresh(runsQuery.refetch);
  const listRef = useRef<FlashListRef<Row>>(null);
  const isSending = outgoing !== null && !runs.some(({id}) => id === outgoing.id);
  // FlashList throws when its last row is removed while being measured, so a replaced run goes first.
  const keptRuns = runs.filter(({id}) => id !== outgoing?.replacesRunId);
  const rows: Row[] = isSending ? [...keptRuns, OUTGOING_ROW] : keptRuns;
  const lastRow = rows.at(-1);

  // An answer is read from its question downwards, so the list does not follow its end.
  function scrollToLastPrompt(animated: boolean): void {
    listRef.current?.scrollToIndex({index: rows.length - 1, animated});
  }
  const revealLastRow = useEffectEvent(() => scrollToLastPrompt(true));
  useEffect(() => revealLastRow(), [lastRow?.id, lastRow?.state]);

  return (
    <FlashList
      {...refreshProps}
      ref={listRef}
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({item: row}) =>
        row.state === 'sending' ? (
          <OutgoingPromptView />
        ) : (
          <RunView key={row.id} run={row} isLatest={row === lastRow} />
        )
      }
      onLoad={() => scrollToLastPrompt(false)}
      onStartReached={runsQuery.loadEarlierRuns}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`px-4 pt-1`}
    />
  );
}
