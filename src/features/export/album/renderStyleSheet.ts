import { lightColors as colors } from '@/shared/theme/tokens';

import { PAGE_MARGIN, PAPER_SIZES, type PaperFormat } from './paper';

/** WebKit rounds the page height down, so a block of the full height would add a blank page. */
const PAGE_FILL_RATIO = 0.98;

/**
 * A page gets its height from an aspect ratio, because the size of a printed CSS pixel depends on
 * the engine. The image is the only flex item that shrinks, so the caption always fits.
 */
export function renderStyleSheet(paperFormat: PaperFormat): string {
  const { width, height } = PAPER_SIZES[paperFormat];
  const pageRatio = (width - 2 * PAGE_MARGIN) / ((height - 2 * PAGE_MARGIN) * PAGE_FILL_RATIO);

  return `
    * { box-sizing: border-box; margin: 0; }
    html {
      color: ${colors.textPrimary};
      font: 18px/26px Palatino, serif;
      text-align: center;
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
    }
    section + section { break-before: page; }
    img { position: absolute; border: 2px solid ${colors.separator}; }
    h1 { font-size: 50px; line-height: 1.15; }
    h2 { font-size: 28px; line-height: 1.2; }
    .details {
      margin-top: 8px;
      color: ${colors.textSecondary};
      font: 14px/20px -apple-system, Helvetica, sans-serif;
    }
    .details strong { color: ${colors.textPrimary}; }

    .page { position: relative; aspect-ratio: ${pageRatio}; break-inside: avoid; }
    .content {
      position: absolute;
      inset: 0 0 44px;
      display: flex;
      flex-direction: column;
      justify-content: center;
      /* Without this, WebKit can leave the gap of a page break between a caption's lines. */
      contain: size;
    }
    footer { position: absolute; inset: auto 0 0; }

    .cover { background: ${colors.background}; }
    .cover .content { padding: 13% 5% 36px; }
    .cover footer { bottom: 28px; }
    .sun { position: absolute; top: 0; right: 0; width: 27%; }
    .cover .caption { padding: 20px 0 0; }
    .collage { position: absolute; left: 50%; height: 100%; aspect-ratio: 1; translate: -50%; }
    .subtitle { margin: 8px 0 10px; font-size: 24px; line-height: 1.3; font-style: italic; }
    .long-title { font-size: 36px; }

    .image-area { position: relative; width: 100%; min-height: 0; }
    .image-area > img { inset: 0; max-width: 100%; max-height: 100%; margin: auto; }
    .caption { flex: none; padding: 28px 5% 0; }
    .note { margin-top: 16px; white-space: pre-line; }
    .caption .note { font-style: italic; }

    .note-page { padding: 16px 2% 0; }
    .note-page .note { font-size: 17px; line-height: 23px; text-align: start; }
    .note-page hr { width: 40px; margin: 18px auto; border: 1px solid ${colors.highlight}; }
  `;
}
