import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PitchApplication} from '@core/api/generated';
import {
  Button,
  Callout,
  FieldFrame,
  ListRow,
  Logo,
  OptionSheet,
  RowGroup,
} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {describeApplication} from '../services/applicationText';

interface ApplicationFieldProps {
  applications: PitchApplication[];
  selected: PitchApplication;
  onSelect: (applicationId: string) => void;
}

export function ApplicationField({
  applications,
  selected,
  onSelect,
}: ApplicationFieldProps): ReactElement {
  const {t} = useTranslation('pitch');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {isOpen, onOpen, onClose} = useDisclosure();
  const topics = selected.missingTopics.map(topic => t(`form.topics.${topic}`)).join(', ');

  return (
    <FieldFrame label={t('form.application')}>
      <RowGroup>
        <ListRow
          title={selected.fundName}
          subtitle={describeApplication(selected)}
          leading={<Logo name={selected.fundName} url={selected.fundLogoUrl} />}
          onPress={applications.length > 1 ? onOpen : undefined}
        />
      </RowGroup>
      {topics !== '' && (
        <Callout
          tone="warning"
          title={t('form.missingTitle')}
          message={t('form.missing', {topics})}>
          <Button
            isCompact
            variant="secondary"
            label={t('form.openApplication')}
            onPress={() => navigation.navigate('FounderApplication', {applicationId: selected.id})}
            style={tw`mt-1.5 self-start`}
          />
        </Callout>
      )}
      <OptionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('form.chooseApplication')}
        value={selected.id}
        options={applications.map(application => ({
          value: application.id,
          label: application.fundName,
          subtitle: describeApplication(application),
          leading: <Logo name={application.fundName} url={application.fundLogoUrl} />,
        }))}
        onSelect={onSelect}
      />
    </FieldFrame>
  );
}
