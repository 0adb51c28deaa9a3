export const TERMS = {
  title: 'Terms of use',
  summary: [
    { icon: 'account-check-outline', text: 'You must be 18 or older and in New Zealand to play.' },
    { icon: 'ticket-confirmation-outline', text: 'A ticket is final once you confirm it.' },
    { icon: 'shield-check-outline', text: 'You set a weekly limit, and can stop at any time.' },
  ],
  sections: [
    {
      heading: 'Who can play',
      paragraphs: [
        'To top up or play you must be 18 or older, have your identity verified and be in New Zealand at the time. Anyone can check results, scan a paper ticket or find a store.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'You may hold one account, in your own name, with details that are true. Keep your password to yourself, and change it straight away if you think someone else knows it.',
      ],
    },
    {
      heading: 'Your wallet',
      paragraphs: [
        'All amounts are in New Zealand dollars. Fantail gives no credit and pays no interest. A top-up can be spent once the payment is approved.',
        'Withdrawals go to a verified bank account in your name. Money that is being withdrawn can’t be spent, and returns to your wallet if the withdrawal fails.',
      ],
    },
    {
      heading: 'Tickets and subscriptions',
      paragraphs: [
        'Check your numbers, draws and cost before you confirm, because an online ticket can’t be changed or cancelled. If sales close while you are buying, we ask before moving you to the next draw.',
        'A subscription buys from your wallet when each of its draws opens. If your balance or weekly limit doesn’t cover the ticket before sales close, you are not in that draw.',
      ],
    },
    {
      heading: 'Results',
      paragraphs: [
        'The official result decides every prize. A virtual draw only replays it. The outcome of an instant game is set when you pay, and the way you reveal it changes nothing.',
      ],
    },
    {
      heading: 'Prizes',
      paragraphs: [
        'Each line wins its best division only, and a jackpot is shared equally by the lines that win it. Smaller prizes on online tickets are paid into your wallet. Larger prizes must be claimed in person, before the date shown on the ticket.',
        'Scanning a paper ticket shows its result but doesn’t claim the prize. You need the paper ticket itself to be paid.',
      ],
    },
    {
      heading: 'Limits and self-exclusion',
      paragraphs: [
        'Your weekly limit covers tickets, subscriptions and instant games over any 7 days. A lower limit applies at once and a higher one after 24 hours.',
        'Self-exclusion starts at once and can’t be shortened. You must not open another account while it lasts.',
      ],
    },
    {
      heading: 'Closing your account',
      paragraphs: [
        'You can close your account in Settings once it has no balance, active ticket, unfinished game, pending payment or unclaimed prize. If your balance is under the smallest withdrawal, email us from Help and we will pay it to your verified bank account. Closing cancels your subscriptions and can’t be undone.',
      ],
    },
  ],
};
