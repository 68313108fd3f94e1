// SCAFFOLD
export function startDevBackend(options: {
  port: number;
}): Promise<{ stop: () => Promise<void> } | null> {
  void options;
  return Promise.resolve(null);
}
