declare module 'virtual:used-icons' {
  export const glyphs: Record<string, string>;
  export const fontInBase64: string;
}
