import type {ReactElement} from 'react';
import {Image, View} from 'react-native';

import {TONES} from '../constants/theme.config';
import {useMediaUrl} from '../hooks/useMediaUrl';
import {useTheme} from '../hooks/useTheme';
import {getInitials, pickByName} from '../utils/text';
import {AppText} from './AppText';

const AVATAR_TONES = ['success', 'primary', 'accent', 'danger', 'warning'] as const;
const MAX_STACKED_COUNT = 3;

interface Person {
  name: string;
  photoUrl?: string | null;
}

interface AvatarProps {
  person: Person;
  size?: number;
}

export function Avatar({person, size = 28}: AvatarProps): ReactElement {
  const {colors, tw} = useTheme();
  const resolveMediaUrl = useMediaUrl();
  const {foreground, background} = TONES[pickByName(person.name, AVATAR_TONES)];
  return (
    <View
      accessible
      role="img"
      aria-label={person.name}
      style={[
        tw`items-center justify-center overflow-hidden rounded-full`,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      <AppText
        weight="semibold"
        color={foreground}
        allowFontScaling={false}
        style={{fontSize: size * 0.37, lineHeight: size * 0.5}}>
        {getInitials(person.name)}
      </AppText>
      {person.photoUrl ? (
        <Image source={{uri: resolveMediaUrl(person.photoUrl)}} style={tw`absolute inset-0`} />
      ) : null}
    </View>
  );
}

interface AvatarStackProps {
  people: Person[];
}

export function AvatarStack({people}: AvatarStackProps): ReactElement {
  const {tw} = useTheme();
  const hiddenCount = people.length - MAX_STACKED_COUNT;
  return (
    <View style={tw`flex-row items-center pl-1.5`}>
      {people.slice(0, MAX_STACKED_COUNT).map((person, index) => (
        <View key={index} style={tw`-ml-1.5 rounded-full border-2 border-surface`}>
          <Avatar person={person} size={26} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="label" weight="medium" color="secondary" style={tw`ml-0.5`}>
          +{hiddenCount}
        </AppText>
      )}
    </View>
  );
}
