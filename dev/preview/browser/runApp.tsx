import { createRoot } from 'react-dom/client';
import App from '../../../App';
import { createDependencies } from './createDependencies';

export async function runApp(root: HTMLElement): Promise<void> {
  const [dependencies] = await Promise.all([
    createDependencies(),
    // A phone has its bundled fonts before the first layout.
    ...Array.from(document.fonts, font => font.load()),
  ]);
  createRoot(root).render(<App dependencies={dependencies} />);
}
