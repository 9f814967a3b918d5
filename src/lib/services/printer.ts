/** WebKit lays a printed page out at 1.25 times its width in points. */
export const CSS_PIXELS_PER_POINT = 1.25;

/** The bundled file of each `fontFamily` in the `typefaces` token. */
const FONT_FILE_NAMES = {
  'Lora-SemiBold': 'Lora_600SemiBold.ttf',
  'Lora-Italic': 'Lora_400Regular_Italic.ttf',
};

/** Lengths are in points. A page has no margins. */
export interface PrintJob {
  /** Can use the `typefaces` families and the system fonts. Cannot load any file. */
  html: string;
  pageWidth: number;
  pageHeight: number;
}

export interface Printer {
  /**
   * Resolves to the URI of a new PDF in the cache directory, which the caller deletes. Never
   * settles if the system terminates the web process that renders `job`.
   */
  printToPdf(job: PrintJob): Promise<string>;
}

/** Returns `html` with the bundled fonts as data URIs. */
export async function embedFonts(
  html: string,
  readBase64: (fileName: string) => Promise<string>,
): Promise<string> {
  const rules = await Promise.all(
    Object.entries(FONT_FILE_NAMES).map(async ([family, fileName]) => {
      const source = `url(data:font/ttf;base64,${await readBase64(fileName)})`;
      return `@font-face { font-family: '${family}'; src: ${source}; font-display: swap; }`;
    }),
  );
  // expo-print prints at the load event, which waits only for the fonts that a layout has requested.
  return `${html}<style>${rules.join('')}</style><script>document.body.offsetHeight</script>`;
}
