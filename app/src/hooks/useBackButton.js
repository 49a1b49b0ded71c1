import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button and edge swipe to `onBack`, if any, while this screen is in front. */
export function useBackButton(onBack) {
  const screen = use(NavigationContext);

  const handleBack = useEffectEvent(() => {
    if (!onBack || screen?.isFocused() === false) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    let subscription;
    // The latest listener is asked first, and after a link the navigator's own is yet to be added.
    const timer = setTimeout(() => {
      subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    });
    return () => {
      clearTimeout(timer);
      subscription?.remove();
    };
  }, []);
}
