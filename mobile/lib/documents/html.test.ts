import { htmlOf } from './html';

const TYPED = '<script>"a" & b';

it('keeps users’ text as text in every part of a document', () => {
  const line = { label: TYPED, text: TYPED };
  const document = {
    company: { name: TYPED, address: TYPED, logoKey: null },
    title: TYPED,
    status: { label: TYPED, tone: 'green' },
    facts: [line],
    blocks: [
      { type: 'heading', text: TYPED },
      { type: 'answer', ...line },
      { type: 'table', label: TYPED, columns: [{ label: TYPED }], rows: [[TYPED]] },
      { type: 'totals', lines: [line] },
      { type: 'photos', label: TYPED, photos: [{ key: 'a', caption: TYPED }] },
      { type: 'signatures', label: TYPED, signatures: [{ key: 'b', name: TYPED, time: TYPED }] },
    ],
  };

  const html = htmlOf(document, new Map());

  expect(html).not.toContain('<script');
  expect(html).toContain('&#60;script&#62;&#34;a&#34; &#38; b');
});
