import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { useWording } from '../contexts/LanguageContext.js';
import { toAppError } from '../services/errors.js';

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 8000;

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  // On Android the toast would come up behind the keyboard.
  Keyboard.dismiss();
  Toast.show({
    type: 'plain',
    text1: message,
    props: { action },
    visibilityTime: action ? TOAST_WITH_ACTION_MS : TOAST_MS,
  });
}

/** Has a screen reader say `message` when it appears. iOS has no live regions to do so. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Turns any failure into its line of the locales' `errors` table. */
export function useErrorText() {
  const { t, format } = useWording();
  return (error) => {
    const { code, params } = toAppError(error);
    return t([`errors.${code}`, 'errors.unexpected'], {
      ...params,
      distance: params.distanceM && format.distance(params.distanceM),
      until: params.until && format.date(params.until, 'dayAndTime'),
    });
  };
}

/** A mutation whose failure shows as a toast. Forms show theirs beside the button instead. */
export function useAction(mutationFn, options) {
  const errorText = useErrorText();
  return useMutation({ mutationFn, onError: (error) => showToast(errorText(error)), ...options });
}
