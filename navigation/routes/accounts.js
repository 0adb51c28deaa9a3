export const accountsRoutes = [
  {
    name: 'SignIn',
    path: 'sign-in',
    getComponent: () => require('../../screens/accounts/SignInScreen').default,
  },
  {
    name: 'CreateAccount',
    path: 'create-account',
    getComponent: () => require('../../screens/accounts/CreateAccountScreen').default,
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    getComponent: () => require('../../screens/accounts/ResetPasswordScreen').default,
  },
  {
    name: 'Terms',
    path: 'terms',
    getComponent: () => require('../../screens/accounts/TermsScreen').default,
  },
  {
    name: 'Privacy',
    path: 'privacy',
    getComponent: () => require('../../screens/accounts/PrivacyScreen').default,
  },
];
