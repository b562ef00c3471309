/** `widgets.readSnapshot` returns what a home-screen widget would read. */
export function createFakeWidgetServices() {
  let storedSnapshot = null;
  return {
    widgets: {
      writeSnapshot: jest.fn(snapshot => {
        storedSnapshot = snapshot;
      }),
      clearSnapshot: () => {
        storedSnapshot = null;
      },
      readSnapshot: () => storedSnapshot,
    },
  };
}
