/** app.config.js requires it for a release, and dev/.env.development sets it for development. */
export const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;

/** A question's `link` has a stack `route` to open, or the `emailSubject` of a message to support. */
export const HELP_TOPICS = [
  {
    title: 'Playing',
    questions: [
      {
        question: 'Why does Fantail need my location?',
        answer:
          'You can only top up and play while you’re in New Zealand, so we check each time. We don’t keep your location. Results, scanning and stores work without it.',
      },
      {
        question: 'Can I change or cancel a ticket?',
        answer:
          'No. An online ticket is final once you confirm it. You can pause or cancel a subscription at any time, which applies from its next draw.',
        link: { label: 'Open Subscriptions', route: 'Subscriptions' },
      },
      {
        question: 'How do I get my prize?',
        answer:
          'Smaller prizes on online tickets go into your wallet soon after the draw. For a paper ticket, take the ticket itself to any store.',
        link: { label: 'Find a store', route: 'Stores' },
      },
      {
        question: 'How do I claim a prize in person?',
        answer:
          'A larger prize is marked “Claim in person”. Email us before its last day, and we’ll give you a time and the address of our prize office. Bring photo ID and the ticket or its number.',
        link: { label: 'Arrange a claim', emailSubject: 'Claiming a prize' },
      },
    ],
  },
  {
    title: 'Paper tickets and favourites',
    questions: [
      {
        question: 'My ticket won’t scan',
        answer:
          'Lay it flat in good light and hold your phone still above the code. If the code is damaged, type the serial number printed with it.',
        link: { label: 'Enter a serial', route: 'EnterSerial' },
      },
      {
        question: 'How do I get a name printed on my ticket?',
        answer:
          'Give a Big Six or Exact Four favourite a name. At the counter, tap “Show in store” and let them scan your phone. Your numbers and the name are printed on the ticket.',
      },
    ],
  },
  {
    title: 'Money',
    questions: [
      {
        question: 'My top-up hasn’t appeared',
        answer:
          'Look for it in your wallet before you try again. A pending top-up is still with your bank. We keep checking, and add the money as soon as it’s approved.',
        link: { label: 'Open Wallet', route: 'Wallet' },
      },
      {
        question: 'How do I withdraw?',
        answer:
          'Add a bank account in your name and, once we’ve verified it, withdraw to it. The withdrawal shows as pending until it’s processed, and that money can’t be spent.',
        link: { label: 'Withdraw', route: 'Withdraw' },
      },
    ],
  },
  {
    title: 'Your account',
    questions: [
      {
        question: 'Why do you need my ID?',
        answer:
          'To confirm that you’re 18 or older and that the account is yours. We delete the photo once it has been reviewed.',
        link: { label: 'Identity check', route: 'VerifyIdentity' },
      },
      {
        question: 'How do I spend less or take a break?',
        answer:
          'Lower your weekly limit, which applies straight away, or exclude yourself for between 1 month and 5 years.',
        link: { label: 'Open Safer play', route: 'SaferPlay' },
      },
      {
        question: 'Someone else may know my password',
        answer: 'Change it now. That signs out every other device.',
        link: { label: 'Change password', route: 'ChangePassword' },
      },
    ],
  },
];
