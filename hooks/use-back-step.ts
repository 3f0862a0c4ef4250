import { usePreventRemove } from 'expo-router/react-navigation';

/** While `isEnabled`, the back button and gesture call `goToPreviousStep` and stay on the screen. */
export function useBackStep(isEnabled: boolean, goToPreviousStep: () => void): void {
  usePreventRemove(isEnabled, goToPreviousStep);
}
