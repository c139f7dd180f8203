/**
 * Runs `scenario` with its first operation failing, then its second, and so on until it runs without
 * a failure. An operation is a method call on an object that the scenario wrapped with `addFault`.
 * `scenario` resolves true if its job succeeded, which the run without a failure must.
 */
export async function failEachOperation(scenario: (addFault) => Promise<boolean>) {
  for (let failingIndex = 0; ; failingIndex++) {
    let operationCount = 0;

    function wrapMethod(method) {
      return (...args) => {
        if (operationCount++ === failingIndex) {
          throw new Error(`Injected fault at failingIndex=${failingIndex}`);
        }
        return method(...args);
      };
    }

    const isSuccessful = await scenario((target) =>
      Object.fromEntries(
        Object.entries(target).map(([name, method]) => [name, wrapMethod(method)]),
      ),
    );
    expect(operationCount).toBeGreaterThan(0);
    if (operationCount <= failingIndex) {
      expect(isSuccessful).toBe(true);
      return;
    }
  }
}
