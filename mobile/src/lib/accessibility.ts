import type { AccessibilityProps } from 'react-native';

/** Hides a view and its controls from VoiceOver and TalkBack while it is covered or off screen. */
export function getHiddenProps(isHidden: boolean): AccessibilityProps {
  return {
    accessibilityElementsHidden: isHidden,
    importantForAccessibility: isHidden ? 'no-hide-descendants' : 'auto',
  };
}
