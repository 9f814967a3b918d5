import type { IncomingMessage, ServerResponse } from 'node:http';
import nodePath from 'node:path';
import { json } from 'node:stream/consumers';

import { memoize } from 'es-toolkit/function';

import type { RecordChange } from '@/lib/services/syncStore';

import { FakeZone } from './FakeZone';
import { createDirectoryStorage } from './zoneStorage';

export const CLOUD_DIRECTORY = nodePath.join(__dirname, '../../.cloud');

/** Browsers with different values of this cookie have separate accounts. Each test sets its own. */
export const NAMESPACE_COOKIE = 'cloudNamespace';

const NAMESPACE_PATTERN = new RegExp(`${NAMESPACE_COOKIE}=([\\w-]+)`);
const URL_PATTERN = /^\/cloud\/(\w+)\/(\w+)$/;

/** Each method sends only the parameters that it needs. */
interface RequestParameters {
  changes: RecordChange[];
  token: string | null;
  path: string;
  base64: string;
}

const openZone = memoize(
  (directory: string) => new FakeZone({ storage: createDirectoryStorage(directory) }),
);

/** Handles `POST /cloud/<account>/<method>`. */
export async function handleCloudRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const match = URL_PATTERN.exec(request.url ?? '');
  // A page from another origin cannot send this content type without a preflight, which fails here.
  if (!match || request.headers['content-type'] !== 'application/json') {
    response.writeHead(400).end('expected a JSON request to /cloud/<account>/<method>');
    return;
  }

  const [, account, method] = match;
  const namespace = NAMESPACE_PATTERN.exec(request.headers.cookie ?? '')?.[1] ?? 'default';
  const zone = openZone(nodePath.join(CLOUD_DIRECTORY, namespace, account));
  const result = await callZone(zone, method, (await json(request)) as RequestParameters);
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(result));
}

async function callZone(
  zone: FakeZone,
  method: string,
  { changes, token, path, base64 }: RequestParameters,
): Promise<object> {
  switch (method) {
    case 'createZone':
    case 'deleteZone':
    case 'expireTokens':
      return zone[method]();
    case 'saveRecords':
      return zone.saveRecords(changes);
    case 'fetchChanges':
      return zone.fetchChanges(token);
    case 'writeFile':
      return zone.writeFile(path, Buffer.from(base64, 'base64'));
    case 'readFile': {
      const result = await zone.readFile(path);
      return 'error' in result ? result : { value: Buffer.from(result.value).toString('base64') };
    }
    case 'deleteFile':
      return zone.deleteFile(path);
    default:
      throw new Error(`method must be a CloudZone method, received ${method}`);
  }
}
