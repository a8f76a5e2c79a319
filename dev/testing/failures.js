/** Fails a workflow at each of its steps in turn. */

const FAILING_METHODS = {
  photos: ['saveImage', 'readBytes', 'writeBytes', 'deleteAll'],
  files: ['openReader', 'createShareFile', 'clearTemporaryFiles'],
  secureStore: ['setItem', 'deleteItem'],
};

/** Makes step `stepIndex` throw, where a step is an SQL call or a file or secure-store write. */
function injectFailure({ device, state }, stepIndex) {
  let stepCount = 0;
  function countStep() {
    stepCount += 1;
    if (stepCount === stepIndex + 1) throw new Error('database or disk is full');
  }

  state.sqlite.beforeCall = countStep;
  for (const [capability, methodNames] of Object.entries(FAILING_METHODS)) {
    for (const methodName of methodNames) {
      const method = device[capability][methodName];
      device[capability][methodName] = (...parameters) => {
        countStep();
        return method(...parameters);
      };
    }
  }
  return {
    stop() {
      const hasFailed = stepCount > stepIndex;
      stepCount = Infinity;
      return hasFailed;
    },
  };
}

/**
 * For each step of `run(services)`: makes fresh services with `prepare()`, fails that step, and
 * calls `verify(services)`. Returns the number of steps.
 */
export async function failEachStep({ prepare, run, verify }) {
  for (let stepIndex = 0; ; stepIndex += 1) {
    const services = await prepare();
    const failure = injectFailure(services, stepIndex);
    const error = await run(services).then(
      () => null,
      (reason) => reason,
    );
    if (!failure.stop()) {
      if (error) throw error;
      return stepIndex;
    }
    await verify(services);
  }
}
