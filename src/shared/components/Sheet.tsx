import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useHardwareBack} from '../hooks/useHardwareBack';
import {ColorSchemeContext, useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {SheetContainer} from './SheetProvider';
import {SheetScrollView} from './SheetScrollView';

export const InsideSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** Set to false for content with its own vertical gesture, such as a picker wheel. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function PresentedSheet({
  onClose,
  title,
  isContentDraggable = true,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {scheme, tw} = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  const navigation = useContext(NavigationContext);
  const topInset = insets.top + 8;
  useHardwareBack(onClose);

  // A sheet is drawn above the navigator, so it would cover a screen that a link opens.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount.
    if (sheetRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={topInset}
      enableContentPanningGesture={isContentDraggable}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundStyle={tw`rounded-b-none rounded-t-[28px] bg-surface`}
      handleIndicatorStyle={tw`w-9 bg-border`}
      onDismiss={handleDismiss}>
      <SheetScrollView topInset={topInset}>
        <ColorSchemeContext value={scheme}>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[tw`gap-3 px-5 pt-1`, {paddingBottom: insets.bottom + 16}]}>
            {title ? (
              <View style={tw`flex-row items-center gap-3`}>
                <AppText role="heading" variant="heading" style={tw`flex-1`}>
                  {title}
                </AppText>
                <IconButton icon="x" label={t('actions.close')} onPress={onClose} />
              </View>
            ) : null}
            <InsideSheetContext value>{children}</InsideSheetContext>
          </View>
        </ColorSchemeContext>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content. Its children render outside the screen's contexts. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <PresentedSheet {...props} /> : null;
}
