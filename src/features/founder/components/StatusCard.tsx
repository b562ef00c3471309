import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText, Avatar, Button, ListRow, RowGroup} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import type {ApplicationProps} from './ApplicationProps';
import {StatusProgress} from './StatusProgress';

/** The status in a sentence, with the fund's note after a pass and the investment manager. */
export function StatusCard({application}: ApplicationProps): ReactElement {
  const {t} = useTranslation('founder');
  const {tw} = useTheme();
  const navigation = useNavigation();
  const {id, stage, fund, passNote, investmentManager} = application;
  return (
    <RowGroup>
      <View style={tw`gap-3 py-4`}>
        <StatusProgress stage={stage} />
        <AppText>{t(`statusMessages.${stage}`, {fund: fund.name})}</AppText>
        {passNote ? (
          <View style={tw`gap-1 rounded-[14px] bg-background p-3`}>
            <AppText variant="caption" weight="semibold" color="secondary">
              {t('noteFrom', {fund: fund.name})}
            </AppText>
            <AppText selectable>{passNote}</AppText>
          </View>
        ) : null}
        {stage === 'passed' && (
          <Button
            variant="tinted"
            label={t('apply.title')}
            onPress={() => navigation.navigate('ApplyToFund', {sourceApplicationId: id})}
          />
        )}
      </View>
      {investmentManager && (
        <ListRow
          title={investmentManager.name}
          subtitle={t('detail.manager')}
          leading={<Avatar person={investmentManager} size={40} />}
          trailing={
            <Button
              isCompact
              variant="tinted"
              label={t('detail.message')}
              onPress={() => navigation.navigate('Chat', {applicationId: id})}
            />
          }
        />
      )}
    </RowGroup>
  );
}
