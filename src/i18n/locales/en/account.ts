export const account = {
  title: 'Account',
  /** A date-fns pattern. */
  memberSincePattern: "'With Halba since' LLLL yyyy",
  myCards: 'My cards',
  myCardsDescription: 'Balances and transactions',
  ageChecks: 'Age checks',
  ageChecksDescription: 'Your status at each venue',
  name: {
    title: 'Your name',
    label: 'Name',
    missing: 'No name yet',
    edit: 'Edit name',
    hint: 'Staff see it when they scan your card.',
  },
  mode: {
    title: 'Use Halba as',
    customer: 'Customer',
    customerDescription: 'Your code, cards and pours',
    staff: 'Staff',
    venues: 'Your venues',
    venuesDescription: 'Switch to another venue',
    invitationsDescription: 'You are invited to join a team',
    invitationCount_one: '{{count}} invitation',
    invitationCount_other: '{{count}} invitations',
  },
  settings: {
    title: 'Settings',
    description: 'Language, appearance, your data',
    language: 'Language',
    deviceLanguage: 'Device default',
    appearance: 'Appearance',
    appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    yourData: 'Your data',
    export: 'Export my data',
    exportDescription: 'Everything we store, in one file',
    signOutTitle: 'Sign out?',
    signOutMessage:
      'Your cards and balances stay in your account. Sign in again to show your code.',
  },
  privacy: {
    title: 'Privacy',
    description: 'What we store, and for how long',
    promise:
      'No ads, no trackers and no bank details. A venue sees only what you do at that venue.',
    untilDeletion: 'Until you delete your account',
    topics: {
      account: {
        title: 'Your account',
        text: 'Your email address, name and language. If you sign in with Google or Apple, also the identifier that they give us. If you work at a venue, your role and the changes you make there.',
      },
      pours: {
        title: 'Cards and pours',
        text: "Your cards, balances, loads, sessions and pours. The venue's staff can see them, with your name and email address.",
      },
      ageChecks: {
        title: 'Age checks',
        text: 'The result, the type of document and your year of birth, for the venue that checked you. Never the document number.',
      },
      photo: {
        title: 'Photo of your ID',
        text: "Optional. It is stored without its metadata, and only that venue's staff can open it.",
        retention: 'Until the decision, at most 7 days',
      },
      location: {
        title: 'Your location',
        text: "Used only to sort venues by distance and to show you on the map, which your phone's map service draws.",
        retention: 'Never stored or logged',
      },
      signIn: {
        title: 'Signing in',
        text: 'When each of your devices signed in. A device is signed out after 90 days without use. To stop misuse, we count attempts by email and IP address, in coded form, for up to a day.',
        retention: 'Until sign-out',
      },
      phone: {
        title: 'On this phone',
        text: 'A copy of your profile, cards, history and age checks, so that you can see them offline.',
        retention: 'Until you sign out',
      },
      deletion: {
        title: 'Deleting your account',
        text: 'You have 14 days to change your mind. Then we erase your personal data and block your cards. Venues keep amounts and volumes for their accounts, with no link to you.',
        retention: 'Erased within 30 days',
      },
    },
  },
  deletion: {
    title: 'Delete account',
    balances: 'Money left on your cards',
    balancesNotice:
      "Spend it or ask the venue for a refund first. Deleting your account doesn't pay it back.",
    noBalance: 'There is no money left on your cards.',
    consequences: 'What happens',
    steps: {
      now: {
        title: 'Right away',
        text: 'You are signed out on every device, and you leave any venue where you work.',
      },
      grace: { title: 'For 14 days', text: 'Sign in again to cancel the deletion.' },
      erasure: {
        title: 'After that',
        text: 'Your personal data is erased and your cards are blocked, for good. Venues keep your pours with no link to you.',
      },
    },
    confirmationTitle: 'Delete your account?',
    confirmationMessage: 'After 14 days your data and your cards are gone for good.',
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type {{word}} to confirm',
    confirmationError: 'Type the word {{word}}',
    submit: 'Delete my account',
    done: 'Your account will be deleted, unless you sign in before {{date}}.',
  },
};
