import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import type {ActivityItem} from '@core/activity/activityApi';
import {
  useListDocumentRequestsQuery,
  type ApplicationCard,
  type CommentItem,
} from '@core/api/generated';
import {useCurrentCard} from '@core/applications/useCurrentCard';
import {useDocumentUpload} from '@core/uploads/useDocumentUpload';
import {Screen} from '@shared/components';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';
import {useTheme} from '@shared/hooks/useTheme';

import {useActivity} from '../hooks/useActivity';
import type {DetailQuery} from '../hooks/useApplicationDetail';
import {ActivityFooter} from './ActivityFooter';
import {ActivityRow} from './ActivityRow';
import {ApplicationHeader} from './ApplicationHeader';
import {ApplicationMenu} from './ApplicationMenu';
import {CommentComposer} from './CommentComposer';
import {CommentMenu} from './CommentMenu';
import {ContactButtons} from './ContactButtons';
import {DocumentsSection} from './DocumentsSection';
import {LikeButton, LikeSummary} from './Likes';
import {OverviewSection} from './OverviewSection';
import {SectionTabs, type Section} from './SectionTabs';

/** The scroll offset at which the large name has left the screen. */
const TITLE_SCROLL_OFFSET = 44;
const REQUEST_PAGE_SIZE = 200;

interface ApplicationViewProps {
  storedCard: ApplicationCard;
  detailQuery: DetailQuery;
  section: Section;
  onSectionChange: (section: Section) => void;
}

export function ApplicationView({
  storedCard,
  detailQuery,
  section,
  onSectionChange,
}: ApplicationViewProps): ReactElement {
  const {tw} = useTheme();
  const card = useCurrentCard(storedCard);
  const applicationId = card.id;
  const activity = useActivity({applicationId, isCommentsOnly: false});
  const requestsQuery = useListDocumentRequestsQuery({applicationId, limit: REQUEST_PAGE_SIZE});
  // Held here, so that an upload keeps its progress while another section is shown.
  const upload = useDocumentUpload();
  const refreshProps = usePullToRefresh(() =>
    Promise.all([detailQuery.refetch(), activity.refetch(), requestsQuery.refetch()]),
  );
  const listRef = useRef<FlashListRef<ActivityItem>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [selectedComment, setSelectedComment] = useState<CommentItem | null>(null);
  const isActivity = section === 'activity';

  const listHeader = (
    <View style={tw`gap-3`}>
      <ApplicationHeader card={card} website={detailQuery.currentData?.facts.website} />
      <SectionTabs
        section={section}
        counts={{documents: card.documentCount, activity: activity.totalCount}}
        onChange={onSectionChange}
      />
      {section === 'overview' && <OverviewSection card={card} detailQuery={detailQuery} />}
      {section === 'documents' && (
        <DocumentsSection
          card={card}
          detailQuery={detailQuery}
          requestsQuery={requestsQuery}
          upload={upload}
        />
      )}
      {isActivity && <LikeSummary card={card} />}
    </View>
  );
  const footer = isActivity ? (
    <CommentComposer applicationId={applicationId} onSent={() => listRef.current?.scrollToTop()} />
  ) : (
    <ContactButtons card={card} />
  );

  return (
    <Screen
      title={isScrolled ? card.name : undefined}
      actions={
        <>
          <LikeButton card={card} />
          <ApplicationMenu card={card} />
        </>
      }
      footer={footer}>
      <FlashList
        ref={listRef}
        data={isActivity ? activity.items : []}
        keyExtractor={item => item.id}
        getItemType={item => item.kind}
        renderItem={({item}) => <ActivityRow item={item} onSelectComment={setSelectedComment} />}
        ListHeaderComponent={listHeader}
        ListFooterComponent={isActivity ? <ActivityFooter activity={activity} /> : null}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`px-4 pb-4 pt-1`}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
        {...refreshProps}
      />
      {selectedComment && (
        <CommentMenu comment={selectedComment} onClose={() => setSelectedComment(null)} />
      )}
    </Screen>
  );
}
