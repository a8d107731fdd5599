import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createHeadlessServices } from '../../cli/createHeadlessServices';
import { expectKeptDuration } from './support/cutRecording';
import { probeFile } from './support/decodeMedia';
import { generateRecording } from './support/generateMedia';
import { createTemporaryDirectory } from './support/temporaryFiles';

function createServices(sourcePaths: string[]) {
  return createHeadlessServices(createTemporaryDirectory(), sourcePaths);
}

async function importAndAnalyze({ imports, analysis }) {
  const project = await imports.importVideo();
  await analysis.removeSilence(project.id);
  return project;
}

async function exportProject(services, project, aspect = 'landscape_16_9') {
  const job = await services.exports.startExport(project.id, aspect);
  return {
    outputPath: fileURLToPath(job.outputUri),
    keptMs: job.outputDurationMs,
    outputBytes: job.outputBytes,
  };
}

test.each([
  'boss  fight',
  `it's "over"`,
  '100% run %d %20',
  'take #2?',
  '-i clip',
  'concat:a|b',
  '夜のサーキット 最终版',
  '🎮🔥',
])('shows and exports a source named %s', async name => {
  const services = await createServices([
    generateRecording({ fileName: `${name}.mp4`, durationSeconds: 2 }),
  ]);

  const project = await importAndAnalyze(services);

  expect(project.name).toBe(name);
  expect(project.thumbnailUri).not.toBeNull();
  expectKeptDuration(await exportProject(services, project));
});

test('keeps the exports of two sources with the same name', async () => {
  const services = await createServices([
    generateRecording({ durationSeconds: 2 }),
    generateRecording({ durationSeconds: 4 }),
  ]);

  const first = await exportProject(services, await importAndAnalyze(services));
  const second = await exportProject(
    services,
    await importAndAnalyze(services),
  );

  expect(statSync(first.outputPath).size).toBe(first.outputBytes);
  expect(statSync(second.outputPath).size).toBe(second.outputBytes);
  expect(second.outputBytes).not.toBe(first.outputBytes);
});

test('keeps both exports of one project', async () => {
  const services = await createServices([generateRecording()]);
  const project = await importAndAnalyze(services);

  const landscape = await exportProject(services, project);
  const vertical = await exportProject(services, project, 'vertical_9_16');

  expect(probeFile(landscape.outputPath).video.width).toBe(192);
  expect(probeFile(vertical.outputPath).video.width).toBe(60);
});
