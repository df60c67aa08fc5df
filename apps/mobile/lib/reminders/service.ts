export function startReminders(_accountId: string): () => void {
  return () => undefined;
}
