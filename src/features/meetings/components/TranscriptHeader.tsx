import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryView} from '@core/api/QueryView';
import {AppText, Callout, SearchField} from '@shared/components';
import {LIMITS} from '@shared/constants/limits.config';

import type {Transcript} from '../hooks/useTranscript';

interface TranscriptHeaderProps {
  transcript: Transcript;
  isDraft: boolean;
}

export function TranscriptHeader({transcript, isDraft}: TranscriptHeaderProps): ReactElement {
  const {t} = useTranslation(['meetings', 'common']);
  const {query, searchText, setSearchText, searchPattern, matchingLines} = transcript;
  const count = matchingLines.length;
  return (
    <QueryView query={query}>
      {() => (
        <>
          <SearchField
            label={t('transcript.search')}
            value={searchText}
            maxLength={LIMITS.nameLength}
            onChangeText={setSearchText}
          />
          {searchPattern && (
            <AppText aria-live="polite" variant="caption" color="secondary">
              {count > 0 ? t('transcript.matchCount', {count}) : t('common:noMatches')}
            </AppText>
          )}
          {isDraft && !searchPattern && (
            <Callout
              tone="warning"
              title={t('transcript.draftTitle')}
              message={t('transcript.draftMessage')}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
