import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import type { Size } from '../../domain/crop';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/tokens';

const MIN_PREVIEW_HEIGHT = 84;
/** Below this body height, the preview yields to the waveform and the drawer. */
const MIN_BODY_HEIGHT_WITH_PREVIEW = 280;
/** A tall source's preview is at most this much of its width high. */
const MAX_HEIGHT_RATIO = 0.7;

interface EditorLayout {
  previewStyle: ViewStyle;
  /** Takes the footer's position, so that the body ends above the drawer. */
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

  const heightRatio = Math.min(source.height / source.width, MAX_HEIGHT_RATIO);
  const maxHeight = (body.width - 2 * spacing.lg) * heightRatio;
  const isPreviewCollapsed =
    isAdvancedOpen && body.height < MIN_BODY_HEIGHT_WITH_PREVIEW;
  return {
    previewStyle: isPreviewCollapsed
      ? { height: 0, overflow: 'hidden' }
      : {
          flexGrow: 2,
          flexBasis: MIN_PREVIEW_HEIGHT,
          maxHeight: Math.max(maxHeight, MIN_PREVIEW_HEIGHT),
        },
    sheetSpacerStyle: {
      height: Math.max(sheet.height + spacing.sm - bottomPadding, 0),
    },
    measureBody,
    measureSheet,
  };
}
