import { flushPromises } from '../harness';

const SYNCHRONOUS_METHODS = ['onProgress', 'getFileUri'];
const DELAYED_DEPENDENCIES = [
  'engine',
  'fileSystem',
  'keyValueStore',
  'permissions',
  'picker',
];

/** Requires Jest's fake timers, with the real `setImmediate`. */
export async function advanceTime(durationMs) {
  await flushPromises();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs++) {
    jest.advanceTimersByTime(1);
    await flushPromises();
  }
}

/** Resolves once all remaining work has ended or hangs. */
export async function advanceUntilIdle() {
  await flushPromises();
  while (jest.getTimerCount() > 0) {
    await advanceTime(1);
  }
}

/** Delays each asynchronous call and its result by the next of `latenciesMs`. */
export function addLatency(dependencies, latenciesMs) {
  let delayCount = 0;
  async function waitForLatency() {
    const latencyMs = latenciesMs[delayCount++ % latenciesMs.length];
    if (latencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, latencyMs));
    }
  }

  function getProperty(target, name) {
    if (typeof target[name] !== 'function') {
      return target[name];
    }
    if (SYNCHRONOUS_METHODS.includes(name)) {
      return target[name].bind(target);
    }
    return async (...args) => {
      await waitForLatency();
      return target[name](...args).finally(waitForLatency);
    };
  }

  const proxies = DELAYED_DEPENDENCIES.map(name => [
    name,
    new Proxy(dependencies[name], { get: getProperty }),
  ]);
  return { ...dependencies, ...Object.fromEntries(proxies) };
}
