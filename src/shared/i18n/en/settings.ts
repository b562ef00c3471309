export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  themes: {system: 'Match my phone', light: 'Light', dark: 'Dark'},
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Dealwave?',
    message: 'Everything saved on this phone is removed. Your account stays as it is.',
    unsent_one: '{{count}} change has not been sent yet and will be lost.',
    unsent_other: '{{count}} changes have not been sent yet and will be lost.',
  },
} as const;
