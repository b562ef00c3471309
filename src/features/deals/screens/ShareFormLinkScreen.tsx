import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {useGetFundQuery, type FundProfile} from '@core/api/generated';
import {QueryView} from '@core/api/QueryView';
import {Hint} from '@core/hints/Hint';
import {useOpenUrl} from '@core/toasts/useOpenUrl';
import {useToast} from '@core/toasts/useToast';
import {AppText, Button, Card, Logo, Screen, ScrollContent, Skeleton} from '@shared/components';
import {PALETTES} from '@shared/constants/theme.config';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

const QR_CODE_SIZE = 184;

interface FormLinkProps {
  fund: FundProfile;
}

function FormLinkCard({fund}: FormLinkProps): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  return (
    <Card style={tw`items-center gap-3 py-5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Logo name={fund.name} url={fund.logoUrl} size={44} />
        <View style={tw`shrink`}>
          <AppText variant="subheading" numberOfLines={2}>
            {fund.name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t('shareLink.scan')}
          </AppText>
        </View>
      </View>
      {/* Dark on white in both themes, because some scanners cannot read an inverted code. */}
      <View
        accessible
        role="img"
        aria-label={t('shareLink.qrCode')}
        style={tw`rounded-[18px] border border-border bg-on-fill p-5`}>
        <QRCode value={fund.formUrl} size={QR_CODE_SIZE} color={PALETTES.light.text} />
      </View>
      <AppText selectable variant="caption" weight="medium" style={tw`text-center`}>
        {fund.formUrl}
      </AppText>
    </Card>
  );
}

function FormLinkActions({fund}: FormLinkProps): ReactElement {
  const {t} = useTranslation('deals');
  const {sharing} = usePlatform();
  const {showError} = useToast();
  const openUrl = useOpenUrl();
  return (
    <>
      <Hint
        id="shareFormLink"
        title={t('hints.shareFormLink.title')}
        body={t('hints.shareFormLink.body')}>
        <Button
          icon="share"
          label={t('shareLink.share')}
          onPress={() => sharing.shareText(fund.formUrl).catch(showError)}
        />
      </Hint>
      <Button
        variant="secondary"
        icon="external-link"
        label={t('shareLink.open')}
        onPress={() => openUrl(fund.formUrl)}
      />
    </>
  );
}

export function ShareFormLinkScreen(): ReactElement {
  const {t} = useTranslation('deals');
  const {tw} = useTheme();
  const fundQuery = useGetFundQuery();
  const skeleton = (
    <Skeleton style={tw`gap-3 px-4 pt-1`}>
      <View style={tw`h-88 rounded-[18px] bg-muted`} />
      <View style={tw`h-[50px] rounded-full bg-muted`} />
    </Skeleton>
  );
  return (
    <Screen title={t('shareLink.title')}>
      <QueryView query={fundQuery} skeleton={skeleton}>
        {fund => (
          <ScrollContent onRefresh={fundQuery.refetch}>
            <FormLinkCard fund={fund} />
            <FormLinkActions fund={fund} />
            <AppText variant="caption" color="secondary" style={tw`px-4 text-center`}>
              {t('shareLink.help')}
            </AppText>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
