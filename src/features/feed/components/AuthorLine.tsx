import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useMember} from '@core/session/useFund';
import {AppText, Avatar} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface AuthorLineProps {
  authorId: string;
  detail?: string;
}

export function AuthorLine({authorId, detail}: AuthorLineProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const author = useMember(authorId) ?? {name: t('unknownColleague')};
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Avatar person={author} />
      <AppText variant="caption" weight="semibold" numberOfLines={1} style={tw`shrink`}>
        {author.name}
      </AppText>
      <AppText variant="caption" color="overlaySecondary">
        {detail}
      </AppText>
    </View>
  );
}
