/** Appends the unencoded, slash-separated `path` to `directoryUri`. */
export function joinUri(directoryUri: string, path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return `${directoryUri.replace(/\/$/, '')}/${encodedPath}`;
}
