import type { RouteDefinition } from '@/app/navigation/routeDefinition';

import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const authRoutes: RouteDefinition[] = [
  { name: 'Welcome', getComponent: () => WelcomeScreen },
  { name: 'SignIn', getComponent: () => SignInScreen },
  { name: 'SignUp', getComponent: () => SignUpScreen },
  { name: 'ResetPassword', getComponent: () => ResetPasswordScreen },
];
