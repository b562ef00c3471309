import {useNavigation} from '@react-navigation/native';
import xor from 'lodash-es/xor';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useGetFounderApplicationQuery, type FounderApplicationSummary} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {FormLoader} from '@features/deals';
import {
  Button,
  Icon,
  ListRow,
  Logo,
  RowGroup,
  Screen,
  ScrollContent,
  Skeleton,
  TextField,
} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import type {ScreenProps} from '@shared/types/routes';

import {DocumentChoices} from '../components/DocumentChoices';
import {NoApplicationsView} from '../components/NoApplicationsView';
import {SourcePicker} from '../components/SourcePicker';
import {useFundByLink} from '../hooks/useFundByLink';
import {useOwnApplications} from '../hooks/useOwnApplications';
import {listChosenDocumentIds} from '../services/documents';

interface FundChoiceFormProps {
  applications: FounderApplicationSummary[];
  initialSourceId: string;
}

function FundChoiceForm({applications, initialSourceId}: FundChoiceFormProps): ReactElement {
  const {t} = useTranslation('founder');
  const {colors, tw} = useTheme();
  const navigation = useNavigation();
  const [fundLink, setFundLink] = useState('');
  const [sourceApplicationId, setSourceApplicationId] = useState(initialSourceId);
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const {fund, errorMessage, isSearching} = useFundByLink(fundLink, sourceApplicationId);
  const sourceQuery = useGetFounderApplicationQuery({applicationId: sourceApplicationId});
  const source = sourceQuery.currentData;
  const documentIds = source ? listChosenDocumentIds(source, toggledIds) : [];

  function openAnswers(): void {
    if (fund) {
      navigation.navigate('NewApplicationForm', {
        sourceApplicationId,
        fundLink,
        fundName: fund.name,
        documentIds,
      });
    }
  }

  return (
    <Screen
      title={t('apply.title')}
      footer={
        <Button label={t('apply.review')} disabled={!fund || !source} onPress={openAnswers} />
      }>
      <ScrollContent>
        <Hint
          id="applyToFund"
          title={t('hints.applyToFund.title')}
          body={t('hints.applyToFund.body')}>
          <TextField
            label={t('apply.link')}
            placeholder={t('apply.linkPlaceholder')}
            helpText={fund ? undefined : t('apply.linkHelp')}
            error={errorMessage}
            icon="link"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            value={fundLink}
            onChangeText={setFundLink}
            trailing={isSearching && <ActivityIndicator color={colors.secondary} />}
          />
        </Hint>
        {fund && (
          <RowGroup>
            <ListRow
              title={fund.name}
              subtitle={t('apply.found')}
              leading={<Logo name={fund.name} url={fund.logoUrl} />}
              trailing={<Icon name="circle-check" color="success" />}
            />
          </RowGroup>
        )}
        <SourcePicker
          applications={applications}
          sourceId={sourceApplicationId}
          onSelect={setSourceApplicationId}
        />
        <QueryView
          query={sourceQuery}
          skeleton={<Skeleton style={tw`h-32 rounded-[18px] bg-muted`} />}>
          {({documents}) => (
            <DocumentChoices
              documents={documents}
              chosenIds={documentIds}
              onToggle={documentId => setToggledIds(xor(toggledIds, [documentId]))}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

export function ApplyToFundScreen({route}: ScreenProps<'ApplyToFund'>): ReactElement {
  const {t} = useTranslation('founder');
  const query = useOwnApplications();
  return (
    <FormLoader header="back" title={t('apply.title')} query={query}>
      {applications =>
        applications[0] ? (
          <FundChoiceForm
            applications={applications}
            initialSourceId={route.params?.sourceApplicationId ?? applications[0].id}
          />
        ) : (
          <Screen title={t('apply.title')}>
            <NoApplicationsView refetch={query.refetch} />
          </Screen>
        )
      }
    </FormLoader>
  );
}
