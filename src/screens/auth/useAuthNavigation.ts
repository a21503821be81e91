import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type AuthNavigation = NativeStackNavigationProp<
  Record<'SignIn' | 'SignUp' | 'ResetPassword', undefined>
>;

export function useAuthNavigation(): AuthNavigation {
  return useNavigation<AuthNavigation>();
}
