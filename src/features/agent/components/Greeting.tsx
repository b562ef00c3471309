import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCurrentUser} from '@core/session/useCurrentUser';
import {AppText, IconTile, ScrollContent} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {PromptChip} from './PromptChip';

const EXAMPLES = [
  {key: 'briefing', icon: 'sunrise'},
  {key: 'highScores', icon: 'trending-up'},
  {key: 'meetings', icon: 'calendar'},
  {key: 'inactive', icon: 'hourglass'},
  {key: 'sectors', icon: 'chart-column'},
] as const;

export function Greeting(): ReactElement {
  const {t} = useTranslation('agent');
  const {tw} = useTheme();
  const [firstName = ''] = useCurrentUser().name.split(' ');
  return (
    <ScrollContent>
      <View style={tw`grow justify-center gap-5`}>
        <View style={tw`gap-2`}>
          <IconTile icon="sparkles" size={52} />
          <AppText role="heading" variant="heading" style={tw`mt-1`}>
            {t('greeting.title', {firstName})}
          </AppText>
          <AppText color="secondary">{t('greeting.message')}</AppText>
        </View>
        <View style={tw`items-start gap-2`}>
          {EXAMPLES.map(({key, icon}) => (
            <PromptChip key={key} icon={icon} prompt={t(`examples.${key}`)} />
          ))}
        </View>
      </View>
    </ScrollContent>
  );
}
