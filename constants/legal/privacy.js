export const PRIVACY_POLICY = {
  title: 'Privacy policy',
  summary: [
    { icon: 'map-marker-check-outline', text: 'We check your location but don’t keep it.' },
    { icon: 'card-account-details-outline', text: 'Your ID photo is deleted after review.' },
    { icon: 'eye-off-outline', text: 'Fantail has no advertising or tracking.' },
  ],
  sections: [
    {
      heading: 'What we collect',
      paragraphs: [
        'Your name, date of birth, email address and mobile number, so that we can run your account and confirm your age. Your password is stored in a form that nobody can read back.',
        'We also keep your tickets, instant games, favourites, subscriptions, wallet history and safer play settings.',
      ],
    },
    {
      heading: 'Your ID',
      paragraphs: [
        'The photo of your ID is stored privately and seen only by the person who reviews it. It is deleted when they decide, and we keep only the decision.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'When you top up or play, your phone’s position is sent to us to confirm that you are in New Zealand. We don’t store it, and the app never reads it in the background.',
        'The store map is provided by Google Maps, which receives the area that you view under its own privacy policy.',
      ],
    },
    {
      heading: 'Cards and bank accounts',
      paragraphs: [
        'Card details are passed to the payment provider, and we keep only the last four digits. We keep the bank accounts that you add so that we can pay your withdrawals.',
      ],
    },
    {
      heading: 'Camera and notifications',
      paragraphs: [
        'When you scan a ticket, its serial number is sent to us, and no picture leaves your phone. A scan never reveals who bought the ticket.',
        'If you allow notifications, we keep an address for your phone until you sign out.',
      ],
    },
    {
      heading: 'On your phone',
      paragraphs: [
        'The app keeps a copy of your recent information so that you can read it offline. Signing out removes that copy.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'You can see and correct your details in your profile, and turn permissions off in your phone’s settings. To ask for a copy of your information, or to correct a detail that is tied to your ID, email us from Help.',
        'After you close your account, we keep your details, your payment and play records and any self-exclusion, so that past payments can be accounted for and an exclusion still holds.',
      ],
    },
  ],
};
