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
    name: 'VerifyIdentity',
    path: 'verify-identity',
    getComponent: () => require('../../screens/accounts/VerifyIdentityScreen').default,
  },
  {
    name: 'Profile',
    path: 'profile',
    getComponent: () => require('../../screens/accounts/ProfileScreen').default,
  },
  {
    name: 'ChangeEmail',
    path: 'settings/email',
    getComponent: () => require('../../screens/accounts/ChangeEmailScreen').default,
  },
  {
    name: 'ChangePassword',
    path: 'settings/password',
    getComponent: () => require('../../screens/accounts/ChangePasswordScreen').default,
  },
  {
    name: 'CloseAccount',
    path: 'settings/close-account',
    getComponent: () => require('../../screens/accounts/CloseAccountScreen').default,
  },
  {
    name: 'Settings',
    path: 'settings',
    getComponent: () => require('../../screens/accounts/SettingsScreen').default,
  },
  {
    name: 'SaferPlay',
    path: 'safer-play',
    getComponent: () => require('../../screens/accounts/SaferPlayScreen').default,
  },
  {
    name: 'SelfExclusion',
    path: 'safer-play/self-exclusion',
    getComponent: () => require('../../screens/accounts/SelfExclusionScreen').default,
  },
  {
    name: 'Help',
    path: 'help',
    getComponent: () => require('../../screens/accounts/HelpScreen').default,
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
