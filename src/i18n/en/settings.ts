export const settings = {
  title: 'Settings',
  version: 'Wheeltrack %{version}',
  account: {
    title: 'Account',
    signedIn: 'Signed in',
    signedOut: 'Not signed in',
    signedOutMessage:
      'To see your shares or delete your account, go back to your tests, tap Import, then Sign in. Only sharing and importing need an account.',
    tokenRefused:
      'Your sign-in has expired, or the account was already deleted. To stop a share or delete an account, sign in again.',
    signOut: 'Sign out',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteMessage:
      'Your email address is erased and all your share codes stop working. This can’t be undone. The tests on this device stay.',
    confirmDelete: 'Delete my account',
    deleted: 'Account deleted',
  },
  speed: {
    title: 'Animation speed',
    message: 'The carriage starts at this speed.',
  },
  shares: {
    title: 'Shared tests',
    signedOut: 'When you’re signed in, the tests you share are listed here.',
    empty: 'You aren’t sharing any tests. Open a test and tap Share.',
    caption: '%{size} · Shared %{date}',
  },
};
