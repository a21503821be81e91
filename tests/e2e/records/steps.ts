import type { Page } from '@playwright/test';

import { choosePhoto } from '../wallet/files';

export function chooseEvidencePhoto(page: Page) {
  return choosePhoto(page, 'Evidence photo', 'Skills checklist');
}
