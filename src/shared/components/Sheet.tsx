import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {createContext, useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useHardwareBack} from '../hooks/useHardwareBack';
import {ColorSchemeContext, useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export const InsideSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function PresentedSheet({onClose, title, children}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {scheme, tw} = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  useHardwareBack(onClose);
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
      topInset={insets.top + 8}
      backdropComponent={SheetBackdrop}
      backgroundStyle={tw`rounded-b-none rounded-t-[28px] bg-surface`}
      handleIndicatorStyle={tw`w-9 bg-border`}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ColorSchemeContext value={scheme}>
          <View
            role="dialog"
            aria-modal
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
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content. Its children render outside the screen's contexts. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <PresentedSheet {...props} /> : null;
}
