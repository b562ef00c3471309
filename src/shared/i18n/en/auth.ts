export const auth = {
  headline: 'Your deal flow,\nin one place',
  introduction: 'Use the email your fund invited, or the one you applied with.',
  email: 'Email',
  emailPlaceholder: 'you@company.com',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  sendCode: 'Send me a code',
  signIn: 'Sign in',
  usePassword: 'Use a password instead',
  useCode: 'Email me a code instead',
  code: {
    title: 'Check your email',
    introduction: 'We sent a six-digit code to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    resend: 'Send a new code',
    resendCountdown: 'You can ask for a new code in {{time}}',
    resent: 'We sent you a new code.',
  },
  hints: {
    signIn: {
      title: 'No sign-up needed',
      body: 'We email you a code if you were invited or have applied. You can set a password later.',
    },
    signInCode: {
      title: 'Nothing in your inbox?',
      body: 'Look in your spam folder.',
    },
  },
  errors: {
    unknown_email: 'No application found for this email',
    wrong_password: 'That password is not right. Try again, or sign in with a code.',
    too_many_codes: 'You can ask for 5 codes in 15 minutes. Use the latest one or try again later.',
    too_many_code_attempts: 'This code was tried 5 times. Ask for a new one.',
    too_many_password_attempts: 'Ten passwords were wrong. Wait 15 minutes or sign in with a code.',
  },
} as const;
