import {useState, type ReactElement} from 'react';
import {Image, View} from 'react-native';

import {MONOGRAM_COLORS} from '../constants/theme.config';
import {useMediaUrl} from '../hooks/useMediaUrl';
import {useTheme} from '../hooks/useTheme';
import {getInitials, pickByName} from '../utils/text';
import {AppText} from './AppText';

interface LogoProps {
  name: string;
  /** A media URL as the API returns it. Without a loadable one, a monogram is drawn. */
  url?: string | null;
  size?: number;
}

export function Logo({name, url, size = 40}: LogoProps): ReactElement {
  const {tw} = useTheme();
  const resolveMediaUrl = useMediaUrl();
  const [failedUrl, setFailedUrl] = useState<string>();
  const shape = {width: size, height: size, borderRadius: size * 0.28};

  if (url && url !== failedUrl) {
    return (
      <Image
        aria-hidden
        source={{uri: resolveMediaUrl(url)}}
        resizeMode="contain"
        onError={() => setFailedUrl(url)}
        style={[tw`bg-on-fill`, shape]}
      />
    );
  }
  const backgroundColor = pickByName(name, MONOGRAM_COLORS);
  return (
    <View aria-hidden style={[tw`items-center justify-center`, shape, {backgroundColor}]}>
      <AppText
        weight="bold"
        color="onFill"
        allowFontScaling={false}
        style={{fontSize: size * 0.4, lineHeight: size * 0.5}}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
