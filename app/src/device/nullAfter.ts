/** Resolves with the work's result, or with null once it has failed or taken too long. */
export function nullAfter<Result>(ms: number, work: Promise<Result>): Promise<Result | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), ms);
    work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
