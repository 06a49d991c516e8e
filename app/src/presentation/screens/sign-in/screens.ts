import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { CodeScreen } from './CodeScreen';
import { MagicLinkScreen } from './MagicLinkScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

type SignInParams = {
  SignIn: undefined;
  SignUp: { email: string };
  MagicLink: { email: string; wantsNewPassword: boolean };
  Code: { email: string };
};

export type SignInScreenProps<Name extends keyof SignInParams> =
  NativeStackScreenProps<SignInParams, Name>;

export const signInScreens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  MagicLink: MagicLinkScreen,
  Code: CodeScreen,
};
