import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {getErrorMessage} from '@core/api/errors';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {AppText, Button, Callout, IconTile, Sheet} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {useConsentRequest} from '../hooks/useConsentRequest';

const GUARANTEES = [
  {key: 'scope', icon: 'eye'},
  {key: 'control', icon: 'shield-check'},
  {key: 'withdrawal', icon: 'toggle-left'},
] as const;

export function AiConsentSheet(): ReactElement {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  const context = useCurrentUser().role === 'founder' ? 'founder' : undefined;
  const {isOpen, isSaving, error, acceptRequest, declineRequest} = useConsentRequest();
  // With large text on a small phone, the tile would push Decline off the screen.
  const hasLargeText = useWindowDimensions().fontScale > 1;
  return (
    <Sheet isOpen={isOpen} onClose={declineRequest}>
      {!hasLargeText && <IconTile icon="sparkles" size={56} />}
      <View style={tw`gap-2`}>
        <AppText role="heading" variant="heading">
          {t('consent.title')}
        </AppText>
        <AppText color="secondary">{t('consent.explanation', {context})}</AppText>
      </View>
      <View style={tw`my-1 gap-4`}>
        {GUARANTEES.map(({key, icon}) => (
          <View key={key} style={tw`flex-row items-center gap-3`}>
            <IconTile icon={icon} />
            <View style={tw`flex-1`}>
              <AppText weight="semibold">{t(`consent.${key}.title`, {context})}</AppText>
              <AppText variant="caption" color="secondary">
                {t(`consent.${key}.body`, {context})}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      {error ? <Callout tone="danger" message={getErrorMessage(error)} /> : null}
      <View style={tw`gap-2`}>
        <Button label={t('consent.accept')} isLoading={isSaving} onPress={acceptRequest} />
        <Button
          label={t('consent.decline')}
          variant="secondary"
          disabled={isSaving}
          onPress={declineRequest}
        />
      </View>
    </Sheet>
  );
}
