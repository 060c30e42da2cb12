export function prepareQrDecoder(): void {
  // Phones decode QR codes in the camera's native module.
}
