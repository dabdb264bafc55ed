export function withDeadline<Result>(work: Promise<Result>, ms: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('It took too long.')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
