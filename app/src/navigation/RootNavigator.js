import { SignedInStoresProvider } from '../contexts/StoresContext.js';
import { useStore } from '../hooks/useStore.js';
import SignInScreen from '../screens/signIn/SignInScreen.js';
import SignedInStack from './SignedInStack.js';

/** Signing in is outside navigation, so the link that a person came by opens once they are in. */
export default function RootNavigator() {
  const userId = useStore('auth', (state) => state.user?.id);
  if (!userId) return <SignInScreen />;
  return (
    <SignedInStoresProvider userId={userId}>
      <SignedInStack />
    </SignedInStoresProvider>
  );
}
