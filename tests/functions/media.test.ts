import { buildAttempt } from '@dev/seed/factories';
import { countBase64Bytes, splitBase64 } from '@domain/media/chunks';
import type { User } from '@domain/schemas/members';
import type { Attempt } from '@domain/schemas/records';
import {
  deleteMediaHandler,
  downloadMediaHandler,
  uploadMediaHandler,
} from '@functions/media/handlers';

import { callHandler } from '../support/handlers';
import { createJpeg } from '../support/jpeg';
import { createTestProgram, saveDocuments, type TestProgram } from '../support/testProgram';
import { database, expectRefusal } from './support';

const JPEG = createJpeg();

let fixture: TestProgram;
let path: string;

beforeEach(async () => {
  fixture = await createTestProgram(database);
  path = `${database.createId()}-jpg`;
});

function createPdf(byteCount: number) {
  const content = Buffer.alloc(byteCount, 'abcdefg');
  content.write('%PDF-1.4');
  return content.toString('base64');
}

function buildUpload(fields: object = {}) {
  return { path, byteCount: 21, chunkIndex: 0, contentBase64: JPEG, ...fields };
}

function uploadChunk(caller: User, fields: object = {}) {
  return callHandler(uploadMediaHandler, { database, caller }, buildUpload(fields));
}

function expectUploadRefusal(
  reason: Parameters<typeof expectRefusal>[0],
  caller: User,
  fields = {},
) {
  return expectRefusal(reason, uploadMediaHandler, { database, caller }, buildUpload(fields));
}

async function downloadFile(caller: User) {
  return (await callHandler(downloadMediaHandler, { database, caller }, { path })).contentBase64;
}

describe('uploadMedia', () => {
  test('stores a PDF of exactly 10 MB, which downloads unchanged', async () => {
    path = `${database.createId()}-pdf`;
    const pdf = createPdf(10_485_760);
    for (const [chunkIndex, contentBase64] of splitBase64(pdf).entries()) {
      await uploadChunk(fixture.student, { byteCount: 10_485_760, chunkIndex, contentBase64 });
    }
    expect((await downloadFile(fixture.student)) === pdf).toBe(true);
  });

  test('refuses a PDF one byte over 10 MB at its first chunk', async () => {
    const fields = { path: 'large-pdf', byteCount: 10_485_761, contentBase64: createPdf(300_000) };
    await expectUploadRefusal('file_too_large', fixture.student, fields);
  });

  test.each([
    ['a PNG named as a JPEG', 'image-jpg', 'iVBORw0KGgo='],
    ['a JPEG named as a PDF', 'image-pdf', JPEG],
  ])('refuses %s', async (_name, filePath, contentBase64) => {
    const fields = { path: filePath, contentBase64, byteCount: countBase64Bytes(contentBase64) };
    await expectUploadRefusal('file_type_unsupported', fixture.student, fields);
  });

  test.each([
    ['content longer than byteCount', { byteCount: 20 }],
    ['a chunk past the end of the file', { chunkIndex: 1 }],
    ['content that is not base64', { contentBase64: '/9j/ !!!' }],
    ['a path with a slash', { path: 'users/a' }],
  ])('refuses %s', (_name, fields) =>
    expectUploadRefusal('invalid_input', fixture.student, fields),
  );

  test.each([
    [1601, 1600],
    [1600, 1601],
  ])('refuses a photo of %i × %i px', (width, height) =>
    expectUploadRefusal('file_too_large', fixture.student, {
      contentBase64: createJpeg({ width, height }),
    }),
  );

  test('stores a photo of 1600 × 1600 px', async () => {
    const contentBase64 = createJpeg({ width: 1600, height: 1600 });
    await expect(uploadChunk(fixture.student, { contentBase64 })).resolves.toEqual({});
  });

  test('refuses a JPEG that has no frame header', () =>
    expectUploadRefusal('file_type_unsupported', fixture.student, {
      byteCount: 3,
      contentBase64: '/9j/',
    }));

  test('refuses a chunk whose previous chunk is missing', async () => {
    const contentBase64 = createJpeg({ byteCount: 300_000 });
    await uploadChunk(fixture.student, { byteCount: 600_021, contentBase64 });
    const fields = { byteCount: 600_021, chunkIndex: 2 };
    await expectUploadRefusal('file_unavailable', fixture.student, fields);
  });

  test('keeps the first content when a chunk is sent again', async () => {
    await uploadChunk(fixture.student);
    await uploadChunk(fixture.student, { contentBase64: createJpeg({ width: 1 }) });
    expect(await downloadFile(fixture.student)).toBe(JPEG);
  });

  test('refuses the path of another member’s file', async () => {
    await uploadChunk(fixture.student);
    await expectUploadRefusal('file_unavailable', fixture.otherStudent);
  });

  test('refuses a later chunk of a file that was not started', async () => {
    await expectUploadRefusal('file_unavailable', fixture.student, {
      byteCount: 300_021,
      chunkIndex: 1,
    });
  });

  test('refuses a new file after 40 in ten minutes, but not a retry', async () => {
    const { student } = fixture;
    const counter = { id: `uploadMedia_${student.id}`, count: 39, windowStartedAt: Date.now() };
    await saveDocuments(database, 'rateLimits', counter);
    await uploadChunk(student);
    await expect(uploadChunk(student)).resolves.toEqual({});
    await expectUploadRefusal('rate_limited', student, { path: 'another-jpg' });
  });
});

describe('downloadMedia', () => {
  test.each(['student', 'evaluator', 'coordinator'] as const)('admits the %s', async (name) => {
    await uploadChunk(fixture.student);
    expect(await downloadFile(fixture[name])).toBe(JPEG);
  });

  test.each(['otherStudent', 'unassignedEvaluator'] as const)('refuses %s', async (name) => {
    await uploadChunk(fixture.student);
    const options = { database, caller: fixture[name] };
    await expectRefusal('student_not_assigned', downloadMediaHandler, options, { path });
  });

  test('refuses the coordinator of another program', async () => {
    await uploadChunk(fixture.student);
    const caller = (await createTestProgram(database)).coordinator;
    await expectRefusal('not_found', downloadMediaHandler, { database, caller }, { path });
  });

  test('refuses a file whose upload is incomplete', async () => {
    path = `${database.createId()}-pdf`;
    await uploadChunk(fixture.student, { byteCount: 300_001, contentBase64: createPdf(300_000) });
    const options = { database, caller: fixture.student };
    await expectRefusal('file_unavailable', downloadMediaHandler, options, { path });
  });
});

describe('a chat image', () => {
  const getThreadId = () => `${fixture.student.id}_${fixture.evaluator.id}`;

  async function sendImage(sender: User) {
    await uploadChunk(sender, { threadId: getThreadId() });
    await saveDocuments(database, 'threads', {
      id: getThreadId(),
      programId: sender.programId,
      studentId: fixture.student.id,
      evaluatorId: fixture.evaluator.id,
      lastMessageAt: 0,
      lastMessagePreview: 'Photo',
      lastSenderId: sender.id,
    });
  }

  test.each([
    ['student', 'evaluator'],
    ['evaluator', 'student'],
  ] as const)('uploaded by the %s before the thread exists reaches the %s', async (from, to) => {
    await sendImage(fixture[from]);
    expect(await downloadFile(fixture[to])).toBe(JPEG);
  });

  test.each(['coordinator', 'otherStudent'] as const)('is refused to %s', async (name) => {
    await sendImage(fixture.student);
    const options = { database, caller: fixture[name] };
    await expectRefusal('not_a_participant', downloadMediaHandler, options, { path });
  });

  test('is refused to the student’s other evaluator', async () => {
    const caller = { ...fixture.unassignedEvaluator, studentIds: [fixture.student.id] };
    await saveDocuments(database, 'users', caller);
    await sendImage(fixture.student);
    await expectRefusal('not_a_participant', downloadMediaHandler, { database, caller }, { path });
  });

  test('cannot be uploaded by a third person', async () => {
    await expectUploadRefusal('not_a_participant', fixture.coordinator, {
      threadId: getThreadId(),
    });
  });
});

describe('deleteMedia', () => {
  async function uploadEvidence(status: Attempt['status']) {
    const { student, skill } = fixture;
    await uploadChunk(student);
    const attempt = buildAttempt(student, { skillId: skill.id, evidencePath: path, status });
    await saveDocuments(database, 'attempts', attempt);
  }

  test('deletes the evidence of a returned attempt with its chunks', async () => {
    await uploadEvidence('returned');
    await callHandler(deleteMediaHandler, { database, caller: fixture.student }, { path });
    expect(await database.get('media', path)).toBeNull();
    expect(await database.get('mediaChunks', `${path}_0`)).toBeNull();
  });

  test('succeeds for a file that is already deleted', async () => {
    const options = { database, caller: fixture.student };
    await expect(callHandler(deleteMediaHandler, options, { path })).resolves.toEqual({});
  });

  test.each(['submitted', 'verified'] as const)('refuses %s evidence', async (status) => {
    await uploadEvidence(status);
    const options = { database, caller: fixture.student };
    await expectRefusal('evidence_locked', deleteMediaHandler, options, { path });
  });

  test.each(['evaluator', 'coordinator'] as const)('refuses the uploader’s %s', async (name) => {
    await uploadChunk(fixture.student);
    const options = { database, caller: fixture[name] };
    await expectRefusal('permission_denied', deleteMediaHandler, options, { path });
  });

  test('refuses a file of another program', async () => {
    await uploadChunk(fixture.student);
    const caller = (await createTestProgram(database)).student;
    await expectRefusal('not_found', deleteMediaHandler, { database, caller }, { path });
  });
});
