import { backend } from '@tests/phone/backend';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createJpeg } from '@tests/support/jpeg';
import { createTestProgram } from '@tests/support/testProgram';

import { callableMediaServer } from './media';

test('upload restarts when the server deletes the upload between two chunks', async () => {
  backend.database = new InMemoryDatabase();
  backend.account = (await createTestProgram(backend.database)).student;
  const contentBase64 = createJpeg({ byteCount: 300_001 });
  const onProgress = jest.fn().mockImplementationOnce(() =>
    backend.database.runBatch((writer) => {
      writer.delete('mediaChunks', 'photo-jpg_0');
      writer.delete('media', 'photo-jpg');
    }),
  );

  await callableMediaServer.upload({ path: 'photo-jpg', contentBase64, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [0.5], [1]]);
  expect((await callableMediaServer.download('photo-jpg')) === contentBase64).toBe(true);
});
