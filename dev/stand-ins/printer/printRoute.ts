import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import type { PrintJob } from '../../../src/lib/services/printer';
import { printWithChromium } from './printWithChromium';

/** Responds to a `PrintJob` in JSON with its PDF. */
export async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  // A page of another origin cannot send this media type without a successful preflight.
  if (request.headers['content-type'] !== 'application/json') {
    response.writeHead(415).end('Content-Type must be application/json');
    return;
  }
  const pdfBytes = await printWithChromium((await json(request)) as PrintJob);
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes);
}
