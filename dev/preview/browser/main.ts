import { createElement } from './createElement';

/** Wider than a tablet in portrait, and operated with a mouse. */
const DESKTOP_MEDIA_QUERY = '(min-width: 1100px) and (pointer: fine)';

const root = document.getElementById('root')!;

if (matchMedia(DESKTOP_MEDIA_QUERY).matches) {
  // In a frame, modals and window dimensions have the phone's size too.
  root.append(
    createElement('iframe', {
      className: 'phone-frame',
      title: 'Lullcut',
      src: location.href,
    }),
  );
} else {
  import('./runApp')
    .then(({ runApp }) => runApp(root))
    .catch((error: Error) => {
      root.append(createElement('pre', { role: 'alert' }, error.message));
      throw error;
    });
}
