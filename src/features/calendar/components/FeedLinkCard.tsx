import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useCreateCalendarFeedLinkMutation,
  useGetCalendarFeedLinkQuery,
  useRevokeCalendarFeedLinkMutation,
} from '@core/api/generated';
import {SectionStatus} from '@core/api/SectionStatus';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {useOpenUrl} from '@core/toasts/useOpenUrl';
import {useToast} from '@core/toasts/useToast';
import {AppText, Button, Card} from '@shared/components';
import {usePlatform} from '@shared/hooks/usePlatform';
import {useTheme} from '@shared/hooks/useTheme';

/** The member's private subscription URL. */
export function FeedLinkCard(): ReactElement {
  const {t} = useTranslation('calendar');
  const {tw} = useTheme();
  const {sharing} = usePlatform();
  const {showError} = useToast();
  const confirmRemoval = useConfirmedRemoval();
  const openUrl = useOpenUrl();
  const linkQuery = useGetCalendarFeedLinkQuery();
  const [createLink, creation] = useCreateCalendarFeedLinkMutation();
  const [revokeLink, revocation] = useRevokeCalendarFeedLinkMutation();

  function confirmRevocation(): void {
    confirmRemoval({
      title: t('settings.revokeTitle'),
      message: t('settings.revokeMessage'),
      confirmLabel: t('settings.revokeLink'),
      onConfirm: () => revokeLink().unwrap(),
    });
  }

  if (!linkQuery.data) {
    return <SectionStatus query={linkQuery} />;
  }
  const {url} = linkQuery.data;
  return (
    <Card style={tw`gap-3`}>
      <AppText variant="caption" color="secondary">
        {t(url ? 'settings.feedOn' : 'settings.feedOff')}
      </AppText>
      {url ? (
        <>
          <AppText selectable variant="caption" style={tw`rounded-[14px] bg-muted p-3`}>
            {url}
          </AppText>
          <Button
            icon="calendar-plus"
            label={t('settings.subscribe')}
            onPress={() => openUrl(url.replace(/^https?:/, 'webcal:'))}
          />
          <Button
            variant="secondary"
            icon="share"
            label={t('settings.shareLink')}
            onPress={() => sharing.shareText(url).catch(showError)}
          />
          <Button
            variant="danger"
            label={t('settings.revokeLink')}
            isLoading={revocation.isLoading}
            onPress={confirmRevocation}
          />
        </>
      ) : (
        <Button
          variant="tinted"
          icon="link"
          label={t('settings.createLink')}
          isLoading={creation.isLoading || (creation.isSuccess && linkQuery.isFetching)}
          onPress={() => createLink().unwrap().catch(showError)}
        />
      )}
    </Card>
  );
}
