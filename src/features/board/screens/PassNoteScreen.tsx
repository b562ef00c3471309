import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGetApplicationQuery} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {AppText, Callout, Card, Screen, ScrollContent, Skeleton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {PassNoteForm} from '../components/PassNoteForm';

export function PassNoteScreen({route}: ScreenProps<'PassNote'>): ReactElement {
  const {t} = useTranslation('board');
  const {tw} = useTheme();
  const query = useGetApplicationQuery({applicationId: route.params.applicationId});
  const skeleton = (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      <View style={tw`h-20 rounded-[14px] bg-muted`} />
      <View style={tw`h-48 rounded-[14px] bg-muted`} />
    </Skeleton>
  );

  if (query.currentData?.passNote === null) {
    return <PassNoteForm application={query.currentData} />;
  }
  return (
    <Screen header="close" title={t('note.title')}>
      <QueryView query={query} skeleton={skeleton}>
        {({name, passNote}) => (
          <ScrollContent onRefresh={query.refetch}>
            <Callout tone="success" icon="mail-check" message={t('note.sentTo', {name})} />
            <Card>
              <AppText selectable>{passNote}</AppText>
            </Card>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
