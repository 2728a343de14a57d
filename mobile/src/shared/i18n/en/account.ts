import type { account as german } from '../de/account';

export const account: typeof german = {
  appName: 'Lagepunkt',
  version: 'Version {{version}}',
  benefit: {
    title: 'More with your account',
    favourites: 'Favourites on all your devices',
    compare: 'Compare up to 4 sites',
    radar: 'Get new matches by push',
  },
  prompt: {
    favourite: {
      title: 'Save as a favourite',
      message: 'Sign in, and we will save this entry for you straight away.',
    },
    order: {
      title: 'Save this search',
      message: 'Sign in, and carry straight on with your search order.',
    },
  },
  field: {
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    passwordRule: 'At least {{count}} characters',
    company: 'Company',
    role: 'Role',
    rolePlaceholder: 'e.g. Head of Expansion',
    optional: 'optional',
  },
  fieldError: {
    email: 'Please enter a valid e-mail address.',
    passwordMissing: 'Please enter your password.',
    passwordTooShort: 'The password needs at least {{count}} characters.',
    tooLong: 'Please use at most {{count, number}} characters.',
  },
  signIn: {
    action: 'Sign in',
    tagline: 'Good locations,\nalways in view.',
    intro: 'Favourites and search orders on every device.',
    forgotPassword: 'Forgot password?',
    continueAsGuest: 'Continue as guest',
    expired: {
      title: 'Please sign in again',
      intro: 'Your session has ended. Sign in to carry on where you left off.',
    },
  },
  register: {
    title: 'Register',
    invitation: 'Register for free',
    heading: 'Your free account',
    intro: 'Save and compare sites, and hear about new matches.',
    privacyNote: 'How we process your data:',
    submit: 'Create account',
  },
  reset: {
    title: 'Forgot password',
    heading: 'Request a new password',
    intro: 'We will send you a link by e-mail.',
    submit: 'Send link',
    resubmit: 'Send link again',
    sent: {
      title: 'Please check your inbox',
      message: 'If there is an account with this address, the link is on its way.',
    },
  },
  summary: {
    syncedAt: 'Synced at {{time}}',
    syncedOn: 'Synced on {{date}}',
    favourites_one: 'Favourite',
    favourites_other: 'Favourites',
    orders_one: 'Search order',
    orders_other: 'Search orders',
    radar: 'with radar',
  },
  profile: {
    title: 'Profile',
    heading: 'Your details',
    intro: 'Signed in as {{email}}',
    notSet: 'Add',
    submit: 'Save',
    saved: 'Profile saved',
  },
  settings: 'Settings and help',
  notifications: {
    title: 'Notifications',
    granted: 'Allowed',
    denied: 'Off',
    undetermined: 'Not set up',
    undeterminedHint: 'We will ask you when you switch on the radar for a search order.',
  },
  language: {
    title: 'Language',
    description: 'Applies to the app, e-mails and notifications.',
    device: 'Same as device',
    de: 'Deutsch',
    en: 'English',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out anyway?',
    message_one:
      '{{count, number}} change to your favourites has not been synced, and will be lost if you sign out.',
    message_other:
      '{{count, number}} changes to your favourites have not been synced, and will be lost if you sign out.',
    confirm: 'Discard and sign out',
    done: 'You are signed out',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account for good?',
    message:
      'Your favourites, search orders and search profile will be deleted. This cannot be undone.',
    done: 'Your account has been deleted',
    failed: 'Deletion failed',
  },
  feedback: {
    title: 'Feedback and questions',
    heading: 'What can we improve?',
    intro: 'You send your message from your e-mail app.',
    directIntro: 'You can also send your message directly.',
    subject: 'Subject',
    subjectMissing: 'Please enter a subject.',
    text: 'Message',
    textMissing: 'Please write a message.',
    replyAddress: 'E-mail for our reply',
    openComposer: 'Open in e-mail app',
    sendDirectly: 'Send directly',
    copied: {
      title: 'Text copied',
      message:
        'No e-mail account is set up. Send the text to {{recipient}}, or directly from here.',
    },
    sent: 'Thank you for your message',
  },
  legal: {
    title: 'Privacy and imprint',
    documents: 'Legal',
    privacy: 'Privacy policy',
    imprint: 'Imprint',
    linkCopied: {
      title: 'Link copied',
      message: 'No browser found.',
    },
    credits: 'Sources and licences',
    credit: {
      boundaries: {
        title: 'Municipalities and borders',
        source: '© GeoBasis-DE / BKG 2016 (data modified), GeoNutzV',
      },
      places: { title: 'Towns and districts', source: 'GeoNames (data modified), CC BY 4.0' },
      postcodes: { title: 'Postcodes', source: 'OpenGeoDB, public domain' },
      font: {
        title: 'Inter typeface',
        source: '© 2020 The Inter Project Authors, SIL Open Font License 1.1',
      },
    },
  },
};
