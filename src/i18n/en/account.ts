export const account = {
  signIn: 'Sign in',
  email: {
    title: 'No password needed',
    message:
      'To share or import a test, sign in with a code that we email to you.',
    label: 'Email address',
    placeholder: 'name@example.com',
    invalid: 'Enter an email address, such as name@example.com',
    rejected: 'We can’t send email to that address. Check it, then try again.',
    submit: 'Email me a code',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a code to %{email}.\nIt works for %{minutes} minutes.',
    label: '6-digit code',
    invalid: 'Enter the 6 digits from the email',
    refused: 'That code is wrong or has expired. Check it, or tap Resend code.',
    resend: 'Resend code',
    resent: 'New code sent',
    changeEmail: 'Change email',
  },
};
