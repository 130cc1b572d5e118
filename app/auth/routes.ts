import type { RouteDefinition } from '@/app/navigation/routeDefinition';

export const authRoutes: RouteDefinition[] = [
  { name: 'Welcome', getComponent: () => require('./WelcomeScreen').WelcomeScreen },
  { name: 'SignIn', getComponent: () => require('./SignInScreen').SignInScreen },
  { name: 'SignUp', getComponent: () => require('./SignUpScreen').SignUpScreen },
  {
    name: 'ResetPassword',
    getComponent: () => require('./ResetPasswordScreen').ResetPasswordScreen,
  },
];
