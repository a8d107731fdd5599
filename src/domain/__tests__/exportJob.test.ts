import { hasReusableRender, recoverJob, transitionJob } from '../exportJob';
import { buildJob, buildProject } from './builders';

describe('transitionJob', () => {
  it.each([
    ['queued', 'rendering'],
    ['queued', 'saving'],
    ['queued', 'failed'],
    ['queued', 'cancelled'],
    ['rendering', 'saving'],
    ['rendering', 'failed'],
    ['rendering', 'cancelled'],
    ['saving', 'done'],
    ['saving', 'failed'],
    ['saving', 'cancelled'],
    ['failed', 'queued'],
  ])('moves %s to %s', (state, nextState) => {
    expect(transitionJob(buildJob({ state }), { state: nextState }).state).toBe(
      nextState,
    );
  });

  it.each([
    ['rendering', 'done'],
    ['failed', 'done'],
    ['done', 'failed'],
    ['cancelled', 'saving'],
  ])('throws for %s to %s', (state, nextState) => {
    expect(() =>
      transitionJob(buildJob({ state }), { state: nextState }),
    ).toThrow(`Export job state ${state} cannot become ${nextState}`);
  });

  it('clears the error code on a retry', () => {
    const job = buildJob({ state: 'failed', errorCode: 'NO_SPACE' });
    expect(transitionJob(job, { state: 'queued' }).errorCode).toBeNull();
  });
});

describe('recoverJob', () => {
  it.each(['queued', 'rendering', 'saving'])('fails a %s job', state => {
    expect(recoverJob(buildJob({ state }))).toMatchObject({
      state: 'failed',
      errorCode: 'INTERRUPTED',
    });
  });

  it.each(['done', 'failed', 'cancelled'])('leaves a %s job', state => {
    expect(recoverJob(buildJob({ state }))).toEqual(buildJob({ state }));
  });
});

describe('hasReusableRender', () => {
  it.each([
    ['a job that failed after rendering', {}, true],
    ['a job that failed while rendering', { progress: 0 }, false],
    ['a job of an older edit', { editRevision: 0 }, false],
    ['a cancelled job', { state: 'cancelled' }, false],
  ])('of %s', (_, overrides, expected) => {
    const job = buildJob({ state: 'failed', progress: 1, ...overrides });
    expect(hasReusableRender(job, buildProject())).toBe(expected);
  });
});
