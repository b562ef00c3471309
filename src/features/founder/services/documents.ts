import type {FounderApplicationDetail, FounderDocument} from '@core/api/generated';

/** The founders' documents that answer no request. */
export function listUnrequestedDocuments(application: FounderApplicationDetail): FounderDocument[] {
  const requestedFileIds = application.documentRequests.map(({file}) => file?.id);
  return application.documents.filter(({file}) => !requestedFileIds.includes(file.id));
}

/** A file that one fund asked for goes to another fund only when the founder switches it on. */
export function listChosenDocumentIds(
  source: FounderApplicationDetail,
  toggledIds: string[],
): string[] {
  const defaultIds = listUnrequestedDocuments(source).map(({id}) => id);
  return source.documents
    .map(({id}) => id)
    .filter(id => defaultIds.includes(id) !== toggledIds.includes(id));
}
