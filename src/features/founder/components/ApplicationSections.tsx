import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {FounderMeetings} from '@features/calendar';
import {FactsSummary} from '@features/deals';
import {ListRow, Logo, RowGroup, SectionHeader} from '@shared/components';

import type {ApplicationProps} from './ApplicationProps';
import {ImprovementPlan} from './ImprovementPlan';
import {OwnDocuments} from './OwnDocuments';
import {RequestedDocuments} from './RequestedDocuments';
import {ScoreCard} from './ScoreCard';
import {StatusCard} from './StatusCard';

/** A decided application leads with the decision, and its answers are read-only. */
export function DecidedSections({application}: ApplicationProps): ReactElement {
  const {t} = useTranslation('founder');
  return (
    <>
      <StatusCard application={application} />
      <ScoreCard application={application} />
      <RequestedDocuments application={application} />
      <FounderMeetings applicationId={application.id} />
      <OwnDocuments application={application} />
      <SectionHeader title={t('detail.answers')} />
      <FactsSummary facts={application.facts} />
    </>
  );
}

export function OpenSections({application}: ApplicationProps): ReactElement {
  const {t} = useTranslation('founder');
  const navigation = useNavigation();
  const {id: applicationId, name, logoUrl} = application;
  return (
    <>
      <ScoreCard application={application} />
      <RequestedDocuments application={application} />
      <FounderMeetings applicationId={applicationId} />
      <ImprovementPlan application={application} />
      <SectionHeader title={t('detail.status')} />
      <StatusCard application={application} />
      <OwnDocuments application={application} />
      <SectionHeader title={t('detail.manage')} />
      <RowGroup>
        <ListRow
          title={t('detail.edit')}
          subtitle={name}
          leading={<Logo name={name} url={logoUrl} size={36} />}
          onPress={() => navigation.navigate('FounderApplicationForm', {applicationId})}
        />
        <ListRow
          title={t('coFounders.title')}
          icon="users"
          tone="accent"
          onPress={() => navigation.navigate('CoFounders')}
        />
      </RowGroup>
    </>
  );
}
