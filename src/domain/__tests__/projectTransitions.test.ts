import { applyProjectEvent, recoverProject } from '../projectTransitions';
import { buildProject } from './builders';

describe('applyProjectEvent', () => {
  it.each([
    ['imported', 'analysisStarted', 'analyzing'],
    ['imported', 'exportStarted', 'exporting'],
    ['analyzing', 'editChanged', 'ready'],
    ['analyzing', 'analysisAborted', 'imported'],
    ['ready', 'editChanged', 'ready'],
    ['ready', 'exportStarted', 'exporting'],
    ['exporting', 'editChanged', 'exporting'],
    ['exporting', 'exportSucceeded', 'exported'],
    ['exporting', 'exportSucceededWithOlderEdit', 'ready'],
    ['exporting', 'exportFailed', 'failed'],
    ['exporting', 'exportCancelled', 'ready'],
    ['exported', 'editChanged', 'ready'],
    ['exported', 'exportStarted', 'exporting'],
    ['failed', 'editChanged', 'ready'],
    ['failed', 'exportStarted', 'exporting'],
  ])('moves %s on %s to %s', (status, event, expected) => {
    expect(applyProjectEvent(buildProject({ status }), event).status).toBe(
      expected,
    );
  });

  it.each([
    ['analyzing', 'exportStarted'],
    ['exporting', 'exportStarted'],
    ['ready', 'exportSucceeded'],
  ])('throws for %s on %s', (status, event) => {
    expect(() => applyProjectEvent(buildProject({ status }), event)).toThrow(
      `Event ${event} is invalid for project status ${status}`,
    );
  });
});

describe('recoverProject', () => {
  it.each([
    ['imported', 'imported'],
    ['analyzing', 'imported'],
    ['ready', 'ready'],
    ['exporting', 'failed'],
    ['exported', 'exported'],
    ['failed', 'failed'],
  ])('loads %s as %s', (status, expected) => {
    expect(recoverProject(buildProject({ status })).status).toBe(expected);
  });
});
