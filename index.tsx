import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { deleteTemporaryFiles } from '@/lib/files/deleteTemporaryFiles';

const services = createDeviceServices();

deleteTemporaryFiles(services.files).catch(console.warn);

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
