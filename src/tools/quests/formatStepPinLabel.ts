/** The caption of a step's pin on the World map. The step is first, since the end can truncate. */
export function formatStepPinLabel(questName: string, stepIndex: number): string {
  return `Step ${stepIndex + 1} · ${questName}`;
}
