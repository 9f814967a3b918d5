import { startPreviewServer } from './startPreviewServer';

void startPreviewServer(Number(process.env.PORT ?? 8082)).then(({ url }) =>
  console.log(`Serving the exported preview at ${url}`),
);
