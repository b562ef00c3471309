import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isInAudience, useCurrentUser} from '@core/session/useCurrentUser';
import {IconButton} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface WriteNewsButtonProps {
  top: number;
}

export function WriteNewsButton({top}: WriteNewsButtonProps): ReactElement | null {
  const {t} = useTranslation('feed');
  const {tw} = useTheme();
  const navigation = useNavigation();
  if (!isInAudience(useCurrentUser(), 'leadership')) {
    return null;
  }
  return (
    <IconButton
      variant="plain"
      color="onFill"
      icon="square-pen"
      label={t('news.write')}
      onPress={() => navigation.navigate('NewsPostForm')}
      style={[tw`absolute right-4 mt-1 bg-on-fill/15`, {top}]}
    />
  );
}
