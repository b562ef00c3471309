import type {ReactElement} from 'react';

import {QueryView} from '@core/api/QueryView';
import {Screen} from '@shared/components';
import type {ScreenProps} from '@shared/types/routes';

import {ApplicationSkeleton} from '../components/ApplicationSkeleton';
import {ApplicationView} from '../components/ApplicationView';
import {SECTIONS} from '../components/SectionTabs';
import {useApplicationDetail} from '../hooks/useApplicationDetail';

export function ApplicationScreen({navigation, route}: ScreenProps<'Application'>): ReactElement {
  const {card, detailQuery} = useApplicationDetail(route.params.applicationId);
  // A deep link can carry any text as its section.
  const section = SECTIONS.find(name => name === route.params.section) ?? 'overview';

  if (!card) {
    return (
      <Screen>
        <QueryView query={detailQuery} skeleton={<ApplicationSkeleton />}>
          {() => <ApplicationSkeleton />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ApplicationView
      key={card.id}
      storedCard={card}
      detailQuery={detailQuery}
      section={section}
      onSectionChange={nextSection => navigation.setParams({section: nextSection})}
    />
  );
}
