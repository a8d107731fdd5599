import { statSync } from 'node:fs';

import { createRenderPlan } from '../../../src/domain/renderPlan';
import { runCutVideo } from '../../cli/runCutVideo';
import { createEngine, getUri, renderSource } from './support/createEngine';
import { expectKeptDuration, expectNear } from './support/cutRecording';
import { probeFile } from './support/decodeMedia';
import { getSamplePath } from './support/generateMedia';
import { createTemporaryPath } from './support/temporaryFiles';

function expectEstimatedSize(outputPath: string, estimatedBytes: number) {
  const { size } = statSync(outputPath);
  expect(size).toBeLessThanOrEqual(1.2 * estimatedBytes);
  expect(estimatedBytes).toBeLessThanOrEqual(1.25 * size);
}

test('night-circuit calibrates to -44 dB and keeps 27.6 s after 7 cuts', async () => {
  const report = await runCutVideo({
    sourcePath: getSamplePath('night-circuit'),
    aspect: 'landscape_16_9',
    settings: {},
  });

  expect(report.thresholdDb).toBe(-44);
  expect(report.segments.filter(segment => !segment.keep)).toHaveLength(7);
  expectNear(report.keptMs, 27_600, 100);
});

test.each([
  ['night-circuit', 'vertical_9_16'],
  ['canyon-time-trial', 'landscape_16_9'],
])('%s exports as %s at its estimated size', async (name, aspect) => {
  const outputPath = createTemporaryPath('export.mp4');

  const { keptMs, estimatedBytes } = await runCutVideo({
    sourcePath: getSamplePath(name),
    outputPath,
    aspect,
    settings: {},
  });

  expectKeptDuration({ outputPath, keptMs });
  expectEstimatedSize(outputPath, estimatedBytes);
});

describe('glacier-no-audio', () => {
  const sourcePath = getSamplePath('glacier-no-audio');
  let outputPath: string;

  beforeAll(async () => {
    outputPath = await renderSource(sourcePath);
  });

  test('exports whole, as video only', () => {
    expect(probeFile(outputPath).streams).toMatchObject([
      { codec_type: 'video', duration: '5.000000', nb_frames: '150' },
    ]);
  });

  test('exports at its estimated size', async () => {
    const probe = await (await createEngine()).probeVideo(getUri(sourcePath));

    const plan = createRenderPlan(probe, 'landscape_16_9', probe.durationMs);

    expectEstimatedSize(outputPath, plan.estimatedBytes);
  });
});
