import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { sizes, spacing } from '../theme/tokens';
import { SavedExportToast } from './SavedExportToast';
import { ToastPill } from './ToastPill';

const VISIBILITY_MS = 5000;

/** The library keeps a hidden toast mounted, where screen readers find it. */
function renderWhileVisible(
  { isVisible }: ToastConfigParams<unknown>,
  toast: ReactNode,
): ReactNode {
  return isVisible && <View style={styles.toast}>{toast}</View>;
}

const TOAST_CONFIG: ToastConfig = {
  success: params =>
    renderWhileVisible(params, <ToastPill message={params.text1 ?? ''} />),
  error: params =>
    renderWhileVisible(
      params,
      <ToastPill isError message={params.text1 ?? ''} />,
    ),
  savedExport: params =>
    renderWhileVisible(
      params,
      <SavedExportToast
        savedExport={params.props.savedExport}
        onPlay={params.hide}
      />,
    ),
};

/** Shows toasts above a screen's main button. */
export function ToastHost(): ReactElement {
  const footerHeight = useBottomPadding() + sizes.button;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={footerHeight + spacing.sm}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    paddingHorizontal: spacing.lg,
  },
});
