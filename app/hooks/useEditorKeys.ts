/** Phones have no keys to listen to. The browser's twin of this file does. */
export function useEditorKeys(): void {}
