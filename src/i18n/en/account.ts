export const account = {
  signIn: 'Sign in',
  email: {
    title: 'No password needed',
    message:
      'We’ll email you a 6-digit code. You only need an account to share and import tests.',
    label: 'Email address',
    placeholder: 'name@example.com',
    invalid: 'Enter an email address, such as name@example.com',
    submit: 'Email me a code',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a code to %{email}. It works for %{minutes} minutes.',
    label: '6-digit code',
    invalid: 'Enter the 6 digits from the email',
    refused: 'That code is wrong or has expired. Check it, or get a new one.',
    resend: 'Resend code',
    resent: 'New code sent',
    changeEmail: 'Change email',
  },
};
