/** A page may call only the server that served it, so the browser goes to the other one's page. */
export function openOtherServer(serverUrl: string): void {
  if (serverUrl !== window.location.origin) window.location.assign(serverUrl);
}
