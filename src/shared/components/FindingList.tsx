import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';

const FINDING_ICONS = {
  strength: {name: 'circle-check', color: 'success'},
  risk: {name: 'triangle-alert', color: 'warning'},
} as const;

interface FindingProps {
  kind: keyof typeof FINDING_ICONS;
  text: string;
  numberOfLines?: number;
}

function Finding({kind, text, numberOfLines}: FindingProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  return (
    <View accessible aria-label={t(`findings.${kind}`, {text})} style={tw`flex-row gap-2`}>
      <View style={tw`pt-px`}>
        <Icon {...FINDING_ICONS[kind]} size={16} />
      </View>
      <AppText variant="caption" numberOfLines={numberOfLines} style={tw`flex-1`}>
        {text}
      </AppText>
    </View>
  );
}

interface FindingListProps {
  strengths: string[];
  risks: string[];
  /** Truncates each finding. */
  numberOfLines?: number;
}

export function FindingList({
  strengths,
  risks,
  numberOfLines,
}: FindingListProps): ReactElement | null {
  const {tw} = useTheme();
  if (strengths.length + risks.length === 0) {
    return null;
  }
  return (
    <View style={tw`gap-2`}>
      {strengths.map((text, index) => (
        <Finding key={index} kind="strength" text={text} numberOfLines={numberOfLines} />
      ))}
      {risks.map((text, index) => (
        <Finding key={index} kind="risk" text={text} numberOfLines={numberOfLines} />
      ))}
    </View>
  );
}
