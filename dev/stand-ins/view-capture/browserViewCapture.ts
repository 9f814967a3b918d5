import { getStagingUri } from '@/lib/files/staging';
import { encodeJpeg } from '@dev/samples/encodeJpeg';

import type { FileStore } from '@/lib/services/fileStore';
import type { ViewCapture } from '@/lib/services/viewCapture';

/** The lowest pixel ratio of a supported device. */
const PIXEL_RATIO = 2;

// react-native-view-shot's browser implementation copies the page into a frame that the service
// worker does not control, so stored images fail to load there.
export function createBrowserViewCapture(files: FileStore): ViewCapture {
  return {
    async captureView(view) {
      const image = await renderAsImage(view as unknown as HTMLElement);
      const canvas = new OffscreenCanvas(image.width * PIXEL_RATIO, image.height * PIXEL_RATIO);
      const context = canvas.getContext('2d')!;
      // Chromium starts to load an SVG image's fonts when it first draws the image.
      context.drawImage(image, 0, 0);
      await new Promise(requestAnimationFrame);
      context.drawImage(image, 0, 0, canvas.width, canvas.height);

      const uri = getStagingUri(files, `${crypto.randomUUID()}.jpg`);
      await files.writeBytes(uri, await encodeJpeg(canvas));
      return uri;
    },
  };
}

/** An SVG image can contain HTML, but it loads no external resource. */
async function renderAsImage(element: HTMLElement): Promise<HTMLImageElement> {
  const fontFaces = await inlineFontFaces();
  const markup = new XMLSerializer().serializeToString(await cloneWithResources(element));
  const { offsetWidth, offsetHeight } = element;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${offsetWidth}" height="${offsetHeight}">
    <style>${fontFaces.join('')}</style>
    <foreignObject width="100%" height="100%">${markup}</foreignObject>
  </svg>`;

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

function inlineFontFaces(): Promise<string[]> {
  const rules = [...document.styleSheets]
    .flatMap(({ cssRules }) => [...cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule);
  return Promise.all(
    rules.map(async ({ cssText }) => {
      const [, uri] = /url\("(.+?)"\)/.exec(cssText)!;
      // By default, text is invisible while its font is still loading.
      return cssText.replace('{', '{ font-display: swap;').replace(uri, await fetchDataUri(uri));
    }),
  );
}

/** Copies `node` and its descendants with inline styles and images. */
async function cloneWithResources(node: Node): Promise<Node> {
  if (!(node instanceof Element)) return node.cloneNode();

  const clone = node.cloneNode() as HTMLElement;
  const style = getComputedStyle(node);
  for (const name of style) clone.style.setProperty(name, style.getPropertyValue(name));
  if (clone instanceof HTMLImageElement) clone.src = await fetchDataUri(clone.src);
  clone.append(...(await Promise.all([...node.childNodes].map(cloneWithResources))));
  return clone;
}

async function fetchDataUri(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return `data:${blob.type};base64,${new Uint8Array(await blob.arrayBuffer()).toBase64()}`;
}
