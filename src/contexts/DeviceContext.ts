import type { DeviceServices } from '@/device/deviceServices';

import { createRequiredContext } from './createRequiredContext';

export const [DeviceContext, useDevice] = createRequiredContext<DeviceServices>('DeviceContext');
