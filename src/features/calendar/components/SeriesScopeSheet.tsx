import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionSheet} from '@shared/components';

import type {SeriesScopePrompt} from '../hooks/useSeriesScope';

const SCOPE_OPTIONS = [
  {scope: 'single', icon: 'calendar'},
  {scope: 'following', icon: 'repeat'},
] as const;

interface SeriesScopeSheetProps extends SeriesScopePrompt {
  title: string;
  isDestructive?: boolean;
}

export function SeriesScopeSheet({
  isDestructive,
  onSelect,
  ...sheetProps
}: SeriesScopeSheetProps): ReactElement {
  const {t} = useTranslation('calendar');
  const actions = SCOPE_OPTIONS.map(({scope, icon}) => ({
    icon,
    isDestructive,
    title: t(`scope.${scope}`),
    onPress: () => onSelect(scope),
  }));
  return <ActionSheet {...sheetProps} actions={actions} />;
}
