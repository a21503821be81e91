import { callableMediaServer } from '@/services/media';

import { CachingMediaStore } from './CachingMediaStore';
import { openMediaDirectory } from './localFiles';
import type { MediaStore } from './MediaStore';

export function createMediaStore(): MediaStore {
  return new CachingMediaStore(callableMediaServer, openMediaDirectory);
}
