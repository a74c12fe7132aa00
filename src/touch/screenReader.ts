import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import type {ViewProps} from 'react-native';

/** VoiceOver would read this out as an action of its own. */
const ACTIONS = Platform.OS === 'ios' ? undefined : [{name: 'activate'}];

/** Makes a view a button. TalkBack's double tap sends an action, and VoiceOver's an event of its own. */
export const asButton = (
  label: string | undefined,
  onActivate?: () => void,
): ViewProps => ({
  accessible: true,
  role: 'button',
  'aria-label': label,
  // Android keeps the last state that it was given, so false has to be said.
  'aria-disabled': !onActivate,
  accessibilityActions: ACTIONS,
  onAccessibilityAction: onActivate,
  onAccessibilityTap: onActivate,
});

export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibility(text);

/** Speaks a text when it appears or changes. iOS has no live regions. */
export const useAnnouncement = (text?: string): void =>
  useEffect(() => {
    if (text) {
      announce(text);
    }
  }, [text]);
