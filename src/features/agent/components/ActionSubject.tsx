import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProposedAction} from '@core/api/generated';
import {useFund} from '@core/session/useFund';
import {AppText, Logo, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface ActionSubjectProps {
  action: ProposedAction;
}

/** The application that a proposal is about, and what would change. */
export function ActionSubject({action: {payload, logoUrl}}: ActionSubjectProps): ReactElement {
  const {t} = useTranslation(['agent', 'common']);
  const {tw} = useTheme();
  const navigation = useNavigation();
  const members = useFund()?.members;
  const {applicationId, applicationName: name} = payload;

  function getLeadName(leadId: string | null): string {
    const lead = members?.find(({id}) => id === leadId);
    return lead?.name ?? t(leadId ? 'common:unknownColleague' : 'action.noLead');
  }

  function describeChange(): string {
    switch (payload.kind) {
      case 'move_stage':
        return t('action.change', {
          before: t(`common:stages.${payload.expectedStage}`),
          after: t(`common:stages.${payload.stage}`),
        });
      case 'set_lead':
        return t('action.change', {
          before: getLeadName(payload.expectedLeadId),
          after: getLeadName(payload.leadManagerId),
        });
      case 'request_document':
        return payload.documentName;
    }
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('Application', {applicationId})}
      style={tw`min-h-11 flex-row items-center gap-3`}>
      <Logo name={name} url={logoUrl} />
      <View style={tw`flex-1`}>
        <AppText weight="semibold">{t(`action.titles.${payload.kind}`, {name})}</AppText>
        <AppText variant="caption" color="secondary">
          {describeChange()}
        </AppText>
      </View>
    </Touchable>
  );
}
