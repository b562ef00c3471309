import partition from 'lodash-es/partition';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ApplicationCard, DocumentRequestPage} from '@core/api/generated';
import type {QueryState} from '@core/api/QueryView';
import {SectionStatus} from '@core/api/SectionStatus';
import type {DocumentUpload} from '@core/uploads/useDocumentUpload';
import {EmptyView, RowGroup, SectionHeader} from '@shared/components';

import type {DetailQuery} from '../hooks/useApplicationDetail';
import {DocumentActions} from './DocumentActions';
import {DocumentRequestCard} from './DocumentRequestCard';
import {DocumentRow} from './DocumentRow';

interface DocumentsSectionProps {
  card: ApplicationCard;
  detailQuery: DetailQuery;
  requestsQuery: QueryState<DocumentRequestPage>;
  upload: DocumentUpload;
}

export function DocumentsSection({
  card,
  detailQuery,
  requestsQuery,
  upload,
}: DocumentsSectionProps): ReactElement {
  const {t} = useTranslation('applications');
  const detail = detailQuery.currentData;
  const requests = requestsQuery.currentData?.items;
  if (!detail || !requests) {
    return (
      <SectionStatus
        query={detail ? requestsQuery : detailQuery}
        errorTitle={t('documents.failed')}
      />
    );
  }

  const [acceptedRequests, openRequests] = partition(requests, ({status}) => status === 'accepted');
  // An open request shows its file on its own card.
  const documents = detail.documents.filter(
    document => !openRequests.some(({file}) => file?.id === document.file.id),
  );
  return (
    <>
      <DocumentActions card={card} upload={upload} />
      {openRequests.length > 0 && <SectionHeader title={t('requests.title')} />}
      {openRequests.map(request => (
        <DocumentRequestCard key={request.id} request={request} />
      ))}
      {documents.length > 0 && (
        <>
          <SectionHeader title={t('documents.files')} />
          <RowGroup>
            {documents.map(document => (
              <DocumentRow
                key={document.id}
                applicationId={card.id}
                document={document}
                isAccepted={acceptedRequests.some(({file}) => file?.id === document.file.id)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {documents.length + openRequests.length === 0 && upload.progress === null && (
        <EmptyView
          icon="file-text"
          title={t('documents.emptyTitle')}
          message={t('documents.emptyMessage')}
        />
      )}
    </>
  );
}
