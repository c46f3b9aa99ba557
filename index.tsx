import { registerRootComponent } from 'expo';
import { type ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { createProductionServices } from '@/services/production/create-production-services';

const services = createProductionServices();

function ProductionApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(ProductionApp);
