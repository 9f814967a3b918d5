import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';

import type { Size } from '@/shared/types/geometry';

import { TABLE_LENGTH } from './renderScene';

const DRAWINGS_DIRECTORY = path.join(__dirname, '../../samples/drawings');

export const A4_SIZE: Size = { width: 210, height: 297 };
export const DRAWING_FILE_NAMES = readdirSync(DRAWINGS_DIRECTORY);

export function readDrawing(fileName: string): Buffer {
  return readFileSync(path.join(DRAWINGS_DIRECTORY, fileName));
}

function formatCenteredBounds({ width, height }: Size): string {
  return `x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}"`;
}

export function drawRectangle(size: Size, color: string, rotationDegrees = 0): string {
  return `<rect ${formatCenteredBounds(size)} fill="${color}" transform="rotate(${rotationDegrees})"/>`;
}

export function drawTable(color: string): string {
  return drawRectangle({ width: TABLE_LENGTH, height: TABLE_LENGTH }, color);
}

export const WOOD_COLOR = '#8a5a33';
export const WOOD_TABLE = drawTable(WOOD_COLOR);
export const PAPER_COLOR = '#f4f2ec';
export const WHITE_PAPER = drawRectangle(A4_SIZE, PAPER_COLOR);

/** Draws the grout lines of a tiled floor. */
export function drawTileGrid(tileLength: number, rotationDegrees: number): string {
  const commands = range(-TABLE_LENGTH, TABLE_LENGTH, tileLength).map(
    (offset) =>
      `M${offset} ${-TABLE_LENGTH}V${TABLE_LENGTH}M${-TABLE_LENGTH} ${offset}H${TABLE_LENGTH}`,
  );
  return `<path d="${commands.join('')}" stroke="#0006" stroke-width="3" transform="rotate(${rotationDegrees})"/>`;
}

export function drawSamplePaper(fileName: string, size: Size): string {
  const uri = `data:image/jpeg;base64,${readDrawing(fileName).toString('base64')}`;
  return `<image ${formatCenteredBounds(size)} preserveAspectRatio="none" href="${uri}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawShape(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

/** Draws a soft shadow in the shape of `pathData`. */
export function drawShadow(pathData: string): string {
  return `<filter id="penumbra" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="6"/></filter><path d="${pathData}" opacity="0.35" filter="url(#penumbra)"/>`;
}
