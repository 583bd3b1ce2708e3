import { Redirect } from 'expo-router';

import { SignInScreen } from '@/components/sign-in/sign-in-screen';
import { useSession } from '@/store/session';

/** Home is named outright: left to a guard, the router puts another screen in the address bar. */
export default function SignIn() {
  const signedIn = useSession((session) => session.token !== null);
  return signedIn ? <Redirect href="/" /> : <SignInScreen />;
}
