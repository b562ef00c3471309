import {
  createContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';

import {HintBubble, type AnchoredHint} from './HintBubble';

export const ActiveHintContext = createContext<Dispatch<
  SetStateAction<AnchoredHint | null>
> | null>(null);

/** Draws the active hint above its children, where no scroll view can clip it. */
export function HintProvider({children}: PropsWithChildren): ReactElement {
  const [activeHint, setActiveHint] = useState<AnchoredHint | null>(null);
  return (
    <ActiveHintContext value={setActiveHint}>
      {children}
      {activeHint && <HintBubble hint={activeHint} />}
    </ActiveHintContext>
  );
}
