import type { IncomingMessage, ServerResponse } from 'node:http';

import { handlePrintRequest } from '../stand-ins/printer/printRoute';
import { handleCloudRequest } from '../stand-ins/sync-store/cloudRoute';

type Middleware = (request: IncomingMessage, response: ServerResponse, next?: () => void) => void;

const ROUTES = [
  { prefix: '/cloud/', handleRequest: handleCloudRequest },
  { prefix: '/print', handleRequest: handlePrintRequest },
];

/** Adds the routes of the stand-ins that run in Node in front of `middleware`. */
export function addStandInRoutes(middleware: Middleware): Middleware {
  return (request, response, next) => {
    const route = ROUTES.find(({ prefix }) => request.url?.startsWith(prefix));
    if (!route) return middleware(request, response, next);
    route
      .handleRequest(request, response)
      .catch((error) => response.writeHead(500).end(String(error)));
  };
}
