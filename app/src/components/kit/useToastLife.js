import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useFeedback, useStore } from '../../hooks/useStore.js';

const GOOD_NEWS_MS = 3_000;
const NEEDS_READING_MS = 8_000;

export const isGoodNews = ({ tone, action }) => tone === 'live' && !action;

/** Announces and ends each toast once, however often it moves between a screen and its sheets. */
export function useToastLife() {
  const { dismiss } = useFeedback();
  const toast = useStore('feedback', (state) => state.toast);

  useEffect(() => {
    if (!toast || toast.stays) return undefined;
    const timer = setTimeout(dismiss, isGoodNews(toast) ? GOOD_NEWS_MS : NEEDS_READING_MS, toast);
    return () => clearTimeout(timer);
  }, [dismiss, toast]);

  // iOS has no live regions.
  useEffect(() => {
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
}
