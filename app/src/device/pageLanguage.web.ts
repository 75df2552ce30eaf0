/** Tells screen readers how to pronounce the page. */
export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
