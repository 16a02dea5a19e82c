import { useColors } from './useColors';

/** Screens draw their own headers. */
export function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}
