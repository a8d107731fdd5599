import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import type { Size } from '../../domain/crop';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/tokens';

const MIN_PREVIEW_HEIGHT = 48;
/** Above this text scale, a pinned footer would leave no room for the body. */
const MAX_PINNED_FONT_SCALE = 1.3;
/** Below this body height, the preview collapses while the sheet is open. */
const MIN_BODY_HEIGHT_WITH_PREVIEW = 280;
/** A tall source's preview is at most this much of its width high. */
const MAX_HEIGHT_RATIO = 0.7;

interface EditorLayout {
  isFooterPinned: boolean;
  previewStyle: ViewStyle;
  /** Takes the footer's position, so that the body ends above the sheet. */
  sheetSpacerStyle: ViewStyle;
  measureBody(event: LayoutChangeEvent): void;
  measureSheet(event: LayoutChangeEvent): void;
}

/** The preview grows to the source's shape; the waveform takes the rest. */
export function useEditorLayout(
  source: Size,
  isAdvancedOpen: boolean,
): EditorLayout {
  const [body, measureBody] = useLayoutSize();
  const [sheet, measureSheet] = useLayoutSize();
  const bottomPadding = useBottomPadding();
  const isFooterPinned =
    useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;

  const heightRatio = Math.min(source.height / source.width, MAX_HEIGHT_RATIO);
  const maxHeight = Math.max(
    (body.width - 2 * spacing.lg) * heightRatio,
    MIN_PREVIEW_HEIGHT,
  );
  // Not flexBasis, which Yoga ignores inside a scroll view.
  const baseHeight =
    isFooterPinned || isAdvancedOpen ? MIN_PREVIEW_HEIGHT : maxHeight;
  const isPreviewCollapsed =
    isAdvancedOpen && body.height < MIN_BODY_HEIGHT_WITH_PREVIEW;
  return {
    isFooterPinned,
    previewStyle: isPreviewCollapsed
      ? { height: 0, overflow: 'hidden' }
      : { flexGrow: 3, height: baseHeight, maxHeight },
    sheetSpacerStyle: {
      height: Math.max(sheet.height + spacing.sm - bottomPadding, 0),
    },
    measureBody,
    measureSheet,
  };
}
