import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {AppText, Logo, ScoreRing} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface CompanyRowProps {
  card: ApplicationCard;
  subtitle: string;
  /** Shown after the name. */
  badge?: ReactNode;
}

export function CompanyRow({card, subtitle, badge}: CompanyRowProps): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <Logo name={card.name} url={card.logoUrl} />
      <View style={tw`flex-1`}>
        <View style={tw`flex-row items-center gap-2`}>
          <AppText weight="semibold" numberOfLines={1} style={tw`shrink`}>
            {card.name}
          </AppText>
          {badge ? <View>{badge}</View> : null}
        </View>
        {subtitle !== '' && (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      <ScoreRing score={card.scoreTotal} size={40} />
    </View>
  );
}
