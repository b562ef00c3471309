import {skipToken} from '@reduxjs/toolkit/query';
import escapeRegExp from 'lodash-es/escapeRegExp';
import {useMemo, useState} from 'react';

import {
  useGetTranscriptQuery,
  type RecordingDetail,
  type RecordingTranscript,
  type TimedText,
} from '@core/api/generated';
import type {QueryState} from '@core/api/QueryView';

export interface Transcript {
  query: QueryState<RecordingTranscript>;
  searchText: string;
  setSearchText: (text: string) => void;
  /** Captures the whole match, so that `split` keeps it. Null without a search. */
  searchPattern: RegExp | null;
  matchingLines: TimedText[];
}

function buildSearchPattern(searchText: string): RegExp | null {
  // Phone keyboards type a typographic apostrophe.
  const source = escapeRegExp(searchText.trim()).replace(/\s+/g, ' ').replace(/['’]/g, "['’]");
  return source ? new RegExp(`(${source})`, 'i') : null;
}

export function useTranscript({id, summary}: RecordingDetail): Transcript {
  const query = useGetTranscriptQuery(summary ? {recordingId: id} : skipToken);
  const [searchText, setSearchText] = useState('');
  const searchPattern = useMemo(() => buildSearchPattern(searchText), [searchText]);
  const lines = query.currentData?.lines;
  const matchingLines = useMemo(
    () => lines?.filter(({text}) => searchPattern?.test(text) ?? true) ?? [],
    [lines, searchPattern],
  );
  return {query, searchText, setSearchText, searchPattern, matchingLines};
}
