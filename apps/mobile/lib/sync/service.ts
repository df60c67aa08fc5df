export function startSync(_accountId: string): () => void {
  return () => undefined;
}
