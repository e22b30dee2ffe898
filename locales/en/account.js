export default {
  signIn: {
    title: 'Sign in',
    noPassword: 'No email or password. This phone is your key.',
    benefits: {
      log: 'Check in and log a game in three taps',
      progress: 'See which gun and field suit you',
      comrades: 'Swap player cards with comrades',
    },
    agreement: 'By signing in you agree to these:',
    haveCode: 'I have a transfer code',
    startOver: 'Start a new account',
    ended: 'You have been signed out',
  },
  onboarding: {
    title: 'Welcome',
    nameHint: 'Other players will see this name.',
  },
  transfer: {
    title: 'Transfer code',
    intro:
      'A transfer code moves your account to a new phone. It is the only way to get your records back if this phone is lost.',
    rules:
      'It works once and never expires. Anyone who has it can take the account, so show it to nobody.',
    exists: 'You have made a code. If you have lost it, make a new one.',
    confirmSaved: 'I have saved it',
    mayBeVoid: 'Your earlier code may have stopped working, so make a new one soon.',
    shownOnce: 'This code is shown only now. Keep it somewhere other than this phone.',
    make: 'Make a code',
    makeAnother: 'Make a new code',
    copy: 'Copy code',
    reminder: 'Save a transfer code, so that a lost phone does not take your records with it.',
    getCode: 'Get code',
    enterTitle: 'Move an account here',
    enterIntro: 'Enter the code from Settings on your other phone. That phone will be signed out.',
    redeem: 'Move my account',
  },
  settings: {
    title: 'Settings',
    language: 'Language',
    phoneLanguage: 'Same as the phone',
    support: 'Support',
    signOut: 'Sign out',
    deleteAccount: 'Delete account',
    deleting: 'Deleting. This can take a minute or two.',
    deleted: 'Your account has been deleted',
    version: 'Sabacho {{version}}',
  },
};
