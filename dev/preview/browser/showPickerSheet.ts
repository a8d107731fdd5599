import { getSampleUri } from '../protocol';
import { createElement } from './createElement';

const POSTER_TIME_SECONDS = 2;

export interface PickerSelection {
  fileName: string;
  /** Absent if the selection is a sample. */
  localFile?: File;
}

/** Resolves with null if the user dismisses the sheet. */
export function showPickerSheet(
  sampleNames: string[],
): Promise<PickerSelection | null> {
  return new Promise(resolve => {
    function closeSheet(selection: PickerSelection | null): void {
      dialog.remove();
      resolve(selection);
    }

    const cancelButton = createElement(
      'button',
      { className: 'picker-cancel', onclick: () => closeSheet(null) },
      'Cancel',
    );
    const sampleButtons = sampleNames.map(sampleName =>
      createElement(
        'button',
        { onclick: () => closeSheet({ fileName: sampleName }) },
        createElement('video', {
          src: `${getSampleUri(sampleName)}#t=${POSTER_TIME_SECONDS}`,
          preload: 'metadata',
          ariaHidden: 'true',
        }),
        sampleName,
      ),
    );
    const fileInput = createElement('input', { type: 'file' });
    fileInput.onchange = () => {
      const file = fileInput.files?.[0];
      closeSheet(file ? { fileName: file.name, localFile: file } : null);
    };

    const dialog = createElement(
      'dialog',
      {
        className: 'picker',
        ariaLabel: 'Videos',
        onclose: () => closeSheet(null),
      },
      createElement(
        'header',
        {},
        cancelButton,
        createElement('h1', { tabIndex: -1, autofocus: true }, 'Videos'),
      ),
      createElement('div', { className: 'picker-samples' }, ...sampleButtons),
      createElement('label', {}, 'Choose a file…', fileInput),
    );
    document.body.append(dialog);
    dialog.showModal();
  });
}
