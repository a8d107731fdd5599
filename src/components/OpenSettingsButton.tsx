import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useActionRunner } from '../hooks/useActionRunner';
import { Button, type ButtonProps } from './Button';

/** Opens the app's page in the system settings. */
export function OpenSettingsButton(
  buttonProps: Pick<ButtonProps, 'variant' | 'size'>,
): ReactElement {
  const { t } = useTranslation();
  const { galleryAccess } = useServices();
  const runAction = useActionRunner();
  return (
    <Button
      {...buttonProps}
      label={t('common.openSettings')}
      onPress={() => runAction(galleryAccess.openSettings())}
    />
  );
}
