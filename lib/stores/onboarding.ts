import type { Href } from 'expo-router';
import { create } from 'zustand';

interface OnboardingState {
  /** Keeps a newly approved owner on the result screen until they choose what to do next. */
  hasUnseenResult: boolean;
  /** The screen that they chose. It can be opened only once the tabs are mounted. */
  nextHref: Href | null;
}

export const useOnboardingStore = create<OnboardingState>(() => ({
  hasUnseenResult: false,
  nextHref: null,
}));
