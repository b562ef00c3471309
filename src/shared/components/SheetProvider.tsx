import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {useRequiredContext} from '../hooks/useRequiredContext';
import {useTheme} from '../hooks/useTheme';

interface SheetStack {
  /** The open sheets, from back to front. */
  sheetIds: string[];
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

/** Hosts the sheets. Android has no modal view flag, so what they cover is hidden from TalkBack. */
export function SheetProvider({children}: PropsWithChildren): ReactElement {
  const {tw} = useTheme();
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const stack = useMemo(() => ({sheetIds, setSheetIds}), [sheetIds]);
  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          importantForAccessibility={sheetIds.length > 0 ? 'no-hide-descendants' : 'auto'}
          style={tw`flex-1`}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** VoiceOver skips only the siblings of a modal view, so this must be a sheet's outermost one. */
export function SheetContainer({children}: PropsWithChildren): ReactElement {
  const {sheetIds, setSheetIds} = useRequiredContext(SheetStackContext, 'SheetStackContext');
  const sheetId = useId();
  const isCovered = sheetIds.slice(0, -1).includes(sheetId);

  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return (
    <View
      accessibilityViewIsModal={!isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      collapsable={false}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
