// SCAFFOLD
export function prepareMapDirectory(): Promise<string> {
  return Promise.resolve('build/map');
}
