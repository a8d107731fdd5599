import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';

/** The gap below a screen's content: the home bar, or a margin without one. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}
