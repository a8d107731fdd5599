import { createElement } from './createElement';

const NOTICE_DURATION_MS = 4000;

/** Stands in for system UI that a browser does not have. */
export function showNotice(text: string): void {
  document.querySelector('.system-notice')?.remove();
  const notice = createElement(
    'div',
    { className: 'system-notice', role: 'status' },
    text,
  );
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
