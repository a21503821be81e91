import { getPathContentType } from '@domain/media/files';

import type { OpenMediaDirectory } from '@/device/MediaDirectory';

/** Stands in for the phone's file system in a browser: files in Cache Storage survive a reload. */
export const openBrowserMediaDirectory: OpenMediaDirectory = (root, name) => {
  const openCache = (): Promise<Cache> => caches.open(`wardmark-dev/${root}/${name}`);

  async function saveFile(path: string, sourceUri: string): Promise<string> {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(`/${path}`, new Response(blob));
    return URL.createObjectURL(blob);
  }

  return {
    async findUrl(path) {
      const response = await (await openCache()).match(`/${path}`);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    writeBase64: (path, contentBase64) =>
      saveFile(path, `data:${getPathContentType(path)};base64,${contentBase64}`),
    async copyFrom(path, sourceUri) {
      await saveFile(path, sourceUri);
    },
    async remove(path) {
      await (await openCache()).delete(`/${path}`);
    },
    async listPaths() {
      const requests = await (await openCache()).keys();
      return requests.map((request) => new URL(request.url).pathname.slice(1));
    },
  };
};
