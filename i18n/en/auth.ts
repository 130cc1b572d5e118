export const auth = {
  email: 'Email',
  emailPlaceholder: 'name@example.com',
  password: 'Password',
  passwordHint: 'At least %{limit} characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  welcome: {
    promise: 'Reach your next level without burning out.',
    audience: 'Career coaching for lawyers and consultants.',
  },
  demo: {
    action: 'Enter the demo',
    title: 'Whose week would you like to see?',
    description: 'Explore a sample account without signing up. Nothing you change is saved.',
  },
  signIn: {
    action: 'Sign in',
    title: 'Welcome back',
    description: 'Sign in to pick up your plan.',
    forgotPassword: 'Forgot password',
    noAccount: 'I need an account',
  },
  signUp: {
    action: 'Create account',
    title: 'Start your plan',
    description: 'Use a personal address, so that your plan stays yours if you change firms.',
    hasAccount: 'I already have an account',
    legal:
      'No ads, and your data is never sold. By creating an account you accept the terms of use.',
  },
  reset: {
    action: 'Send reset link',
    title: 'Reset password',
    description: 'We will email you a link to choose a new one.',
    sentTitle: 'Check your inbox',
    sentMessage:
      'If %{email} has an account, a reset link is on its way. It may land in your spam folder.',
    backToSignIn: 'Back to sign in',
    changeAddress: 'Use another address',
  },
  retainedData: {
    title: 'You were signed out',
    message: 'Your data is still on this phone. Sign in again to carry on and sync it.',
    action: 'Remove it from this phone',
    confirmTitle: 'Remove the data from this phone?',
    confirmMessage:
      'Changes that were not synced will be lost. Anything already in your account stays there.',
    removed: 'Data removed from this phone',
    removalFailed: 'The data could not be removed. Try again.',
  },
  errors: {
    invalidCredentials: 'That email and password do not match. Try again, or reset your password.',
    invalidEmail: 'Enter an email address like name@example.com.',
    emailInUse: 'This address already has an account. Sign in instead.',
    weakPassword: 'Choose a longer password that is harder to guess.',
    accountDisabled: 'This account has been disabled.',
    tooManyAttempts: 'There have been too many attempts. Wait a few minutes and try again.',
    offline: 'Steadway could not be reached. Check your connection and try again.',
    unknown: 'Something went wrong on our side. Try again in a moment.',
  },
};
