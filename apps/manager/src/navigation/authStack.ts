import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** The routes of someone who is signed out or belongs to no organization. */
type AuthParams = {
  SignIn: undefined;
  CreateAccount: { email: string };
  ForgotPassword: { email: string };
  Join: undefined;
  AccessRemoved: undefined;
  CreateOrganization: undefined;
  DeleteAuthAccount: undefined;
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<
  AuthParams,
  Name
>;

export const AuthStack = createNativeStackNavigator<AuthParams>();
