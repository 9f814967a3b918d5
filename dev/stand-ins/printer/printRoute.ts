import type { IncomingMessage, ServerResponse } from 'node:http';

export async function handlePrintRequest(
  _request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  response.writeHead(501).end(); // PLACEHOLDER
}
