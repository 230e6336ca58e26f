const cleanUps: (() => unknown)[] = [];

/** Runs after the current test, last in first out. */
export function afterThisTest(cleanUp: () => unknown) {
  cleanUps.push(cleanUp);
}

export async function runCleanUps() {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
}
