import type { i18n as I18n } from 'i18next';

/** Returns "Today", "Yesterday" or a short date, in the app's language. */
export function formatDay(isoTimestamp: string, i18n: I18n): string {
  const date = new Date(isoTimestamp);
  const today = new Date();
  const yesterday = new Date(today);
  yesterday.setDate(today.getDate() - 1);

  if (date.toDateString() === today.toDateString()) {
    return i18n.t('common.today');
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return i18n.t('common.yesterday');
  }
  return date.toLocaleDateString(i18n.language, {
    year: date.getFullYear() === today.getFullYear() ? undefined : 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

export function formatDayAndTime(isoTimestamp: string, i18n: I18n): string {
  const time = new Date(isoTimestamp).toLocaleTimeString(i18n.language, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${formatDay(isoTimestamp, i18n)} · ${time}`;
}
