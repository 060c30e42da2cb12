export function eraseTemporaryFile({ uri }: { uri: string }): void {
  URL.revokeObjectURL(uri);
}
