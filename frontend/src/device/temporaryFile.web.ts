export function eraseTemporaryFile({ uri }: { uri: string }): void {
  URL.revokeObjectURL(uri);
}

export function eraseAllTemporaryFiles(): void {
  // A browser keeps them in the page's memory only.
}
