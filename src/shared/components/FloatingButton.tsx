import type {ReactElement} from 'react';

import {ELEVATIONS} from '../constants/theme.config';
import {useBottomInset} from '../hooks/useBottomInset';
import {useTheme} from '../hooks/useTheme';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 120;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const {tw} = useTheme();
  const bottom = useBottomInset() + 16;
  return (
    <IconButton
      variant="primary"
      size={56}
      style={[tw`absolute right-4`, ELEVATIONS.high, {bottom}]}
      {...props}
    />
  );
}
