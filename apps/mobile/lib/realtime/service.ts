export function startRealtime(_accountId: string): () => void {
  return () => undefined;
}
