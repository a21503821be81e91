import { type AttentionItem, selectAttentionPreview } from './attention';

function buildItem(kind: AttentionItem['kind'], title: string): AttentionItem {
  return { kind, title, studentId: title, reason: '' };
}

test('selectAttentionPreview includes every kind before a second item of one kind', () => {
  const items = [
    buildItem('expired_credential', 'Ana'),
    buildItem('expired_credential', 'Ben'),
    buildItem('expired_credential', 'Cam'),
    buildItem('behind_pace', 'Dev'),
  ];
  expect(selectAttentionPreview(items, 3).map(({ title }) => title)).toEqual(['Ana', 'Ben', 'Dev']);
});
