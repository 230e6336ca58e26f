export function configuredServerUrl(): string {
  return window.location.origin;
}
