export const sharing = {
  error: {
    offline: "You're offline — try again when connected",
    unauthorized: 'Sign in to continue',
    invalid: 'That wasn’t accepted. Update the app, then try again.',
    forbidden: 'Only the account that shared this test can change its share.',
    notFound: 'Code not found',
    conflict: 'A code couldn’t be made just now. Try again.',
    tooLarge:
      'This test is over the 2 MB limit for sharing. Remove some drawn steps, then try again.',
    shareLimitReached:
      'You can share up to %{limit} tests at a time. Stop sharing one in Settings, then try again.',
    rateLimited: {
      one: 'Too many attempts. Try again in 1 minute.',
      other: 'Too many attempts. Try again in %{count} minutes.',
    },
    internal: 'Wheeltrack’s server has a problem. Try again later.',
    unexpected: 'Something went wrong on this device. Try again.',
  },
  share: {
    title: 'Share',
    noSteps: 'Sharing sends a test’s steps, so it needs at least one step.',
    signInMessage:
      'Your account keeps track of your codes, so you can stop sharing at any time.',
    failureMessage: 'Your test is safe on this device.',
    contents: {
      title: 'What you’re sharing',
      stepsTitle: 'Steps and drawings',
      stepsCaption: 'Anyone with the code can import a copy.',
      notesTitle: 'Your notes are included',
      notesCaption: 'Those on the test and on each step.',
      progressTitle: 'Your progress stays private',
      progressCaption: 'So do your quiz scores and email address.',
    },
    publish: 'Create share code',
    code: 'Share code %{characters}',
    qrCode: 'QR code',
    instructions:
      'On the other device, tap Import in Wheeltrack, then scan or type this code. Your notes are included.',
    send: 'Send the code',
    sendFailed: 'The code couldn’t be sent. Try again.',
    messageIntro: 'I’ve shared the driving dressage test “%{name}” with you.',
    messageInstructions:
      'In the Wheeltrack app, tap Import and enter the code %{code}, or open this link:\n%{link}',
    changedTitle: 'This test has changed since you shared it',
    changedMessage: 'The code still gives the earlier version.',
    replace: 'Share the latest version',
    replaceTitle: 'Replace the share?',
    replaceMessage:
      'You get a new code, and %{code} stops working. Copies already imported don’t change.',
    confirmReplace: 'Replace share',
  },
  stop: {
    action: 'Stop sharing',
    actionFor: 'Stop sharing %{name}',
    title: 'Stop sharing “%{name}”?',
    message:
      'The code %{code} stops working. Anyone who has imported the test keeps their copy.',
    keep: 'Keep sharing',
    done: 'Sharing stopped',
  },
  import: {
    title: 'Import',
    introTitle: 'Got a share code?',
    introMessage:
      'Type its 6 characters, paste the message you were sent, or scan the QR code.',
    label: 'Share code',
    find: 'Find test',
    submit: 'Import test',
    done: 'Added to your tests',
    earlierTitle: 'You’ve imported this code before',
    earlierMessage:
      'It’s in your tests as “%{name}”. Importing adds another copy.',
    signedOut: 'Shared tests before? Sign in to find them in Settings.',
    signedIn:
      'Signed in as %{email}.\nYour account and shares are in Settings.',
    wrongLength: 'Enter the 6-character code',
    corrupt: 'This shared test is damaged. Ask the sender to share it again.',
  },
  scan: {
    action: 'Scan QR code',
    instructions: 'Point the camera at the QR code',
    foreignCode: 'That isn’t a Wheeltrack QR code',
    typeInstead: 'Type the code instead',
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'Type the code below, or allow the camera in your device’s settings.',
    failedTitle: 'The camera couldn’t be started',
    failedMessage: 'Type the code below, or try scanning again.',
    openSettings: 'Open device settings',
  },
};
