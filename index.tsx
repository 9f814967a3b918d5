import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/lib/device/createDeviceServices';

const services = createDeviceServices();

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
