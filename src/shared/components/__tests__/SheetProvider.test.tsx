import {render, screen} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {Text, View} from 'react-native';

import {SheetContainer, SheetProvider} from '../SheetProvider';

// The library's mock has no portal, so this stand-in draws the sheets beside the provider's content.
let mockSheetNames: string[] = [];
const mockRenderSheets = () =>
  mockSheetNames.map(name => (
    <View key={name}>
      <SheetContainer>
        <Text>{name}</Text>
      </SheetContainer>
    </View>
  ));
jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetModalProvider: ({children}: PropsWithChildren) => (
    <>
      {children}
      {mockRenderSheets()}
    </>
  ),
}));

function buildApp(sheetNames: string[]) {
  mockSheetNames = sheetNames;
  return (
    <SheetProvider>
      <Text>Screen</Text>
    </SheetProvider>
  );
}

describe('SheetProvider', () => {
  it('hides the screen from a screen reader while a sheet is open', () => {
    render(buildApp(['Filters']));

    expect(screen.queryByText('Screen')).toBeNull();
  });

  it('exposes only the front sheet to a screen reader', () => {
    render(buildApp(['Comments', 'Comment menu']));

    expect(screen.queryByText('Comments')).toBeNull();
    expect(screen.getByText('Comment menu')).toBeOnTheScreen();
  });

  it('exposes the screen again after the last sheet closes', () => {
    render(buildApp(['Filters']));

    screen.rerender(buildApp([]));

    expect(screen.getByText('Screen')).toBeOnTheScreen();
  });
});
