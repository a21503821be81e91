/* The types package covers only the main entry, which also loads an HTTP client. */
declare module 'probe-image-size/sync' {
  import type { sync } from 'probe-image-size';

  const probeImageSize: typeof sync;
  export default probeImageSize;
}
