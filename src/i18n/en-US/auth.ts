export const auth = {
  welcome: {
    headline: 'Understand\nwhat you own.',
    summary: 'Ask in plain words. Get answers from your real holdings, with the reasoning shown.',
    promises: {
      password: 'We never see your broker password',
      money: 'Your money stays at your broker',
      approval: 'No trade without your approval',
    },
    emailLabel: 'Your e-mail',
    sendCode: 'Send me a code',
    otherMethods: 'or',
    providers: { apple: 'Continue with Apple', google: 'Continue with Google' },
    legal: 'Plainstake is not an adviser, broker-dealer or bank. Its answers are information, not personal advice.',
    offline: 'Connect to the internet to sign in.',
    expired: 'Your session has ended. Sign in again to continue.',
    deleted: 'Your account and all its data have been deleted.',
    unreachableTitle: 'We can’t reach Plainstake',
    unreachable: 'You’re still signed in. No new code is needed.',
    stillUnreachable: 'Still no answer. Please try again in a moment.',
  },
  email: {
    required: 'Enter your e-mail address.',
    invalid: 'That doesn’t look like an e-mail address.',
  },
  code: {
    screenTitle: 'Sign in',
    title: 'Check your e-mail',
    sentTo: 'Enter the 6-digit code we sent to',
    label: '6-digit code',
    lifetime: 'It works once, for 10 minutes.',
    checking: 'Checking your code…',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way.',
  },
  disclaimer: {
    screenTitle: 'Disclaimer',
    title: 'Before you start',
    summary: 'What Plainstake is, and what it isn’t.',
    points: {
      status: {
        title: 'We’re not an adviser',
        text: 'Plainstake is not an investment adviser, broker-dealer or bank.',
      },
      information: {
        title: 'Answers are information',
        text: 'Software, including AI, writes them. They can be wrong and aren’t personal advice.',
      },
      custody: {
        title: 'Your money stays at your broker',
        text: 'We never hold or move it, and no order is placed unless you confirm it.',
      },
      risk: {
        title: 'Investing has risks',
        text: 'You can lose money, prices may be delayed, and past results don’t predict future ones.',
      },
    },
    accept: 'I understand and accept',
    acceptedOn: 'You accepted this on {{date}}.',
  },
  signOut: 'Sign out',
  accountLoadFailed: 'We couldn’t load your account.',
  update: {
    title: 'Time to update',
    message: 'This version of Plainstake is no longer supported. Update it to carry on.',
    action: 'Update Plainstake',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen ran into a problem. Your account and your data are safe.',
    action: 'Back to the start',
  },
} as const;
