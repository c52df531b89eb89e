/** How an Expo module rejects. */
export function codedError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}
