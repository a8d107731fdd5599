import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import * as a from './support/actions';
import * as p from './support/platform';
test('smoke', async () => {
  await renderApp();
  await a.tapButton('Import video');
  await a.tapButton('Remove silence');
  console.log(
    screen.getByRole('summary').props,
    a.getSlider('Sensitivity').props,
  );
  await a.tapWaveform(6.5 / 30);
  a.getButton(/Keep this part/);
  await a.scrubWaveform([0.1, 0.2, 0.3, 0.4]);
  await a.setSlider('Sensitivity', -20);
  console.log(
    p.getSeekTimesMs(),
    screen.getByRole('summary').props['aria-label'],
    Object.keys(p.getVideo().props).join(),
    p.getVideo().type,
    screen.getByTestId('removed-ranges').props.d,
  );
  await a.tapButton('Export');
  await a.tapButton('Start export');
  await a.tapButton('Play');
  await a.pressBackButton();
  await a.tapButton('Done');
  await a.tapElement(screen.getByRole('button', { name: /Night/ }));
  a.getButton('Calibrate');
});
