// The engine's media helpers delete their files in Jest's global `afterAll`.
Object.assign(globalThis, {
  afterAll: (cleanUp: () => void) => process.once('exit', cleanUp),
});
