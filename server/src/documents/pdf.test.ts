import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { extractImages } from 'unpdf';
import { expect, it, vi } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { documentWith, pagesOfPdf } from '../../../dev/fixtures/documents.ts';
import { signaturePicture, sitePicture } from '../../../dev/fixtures/pictures.ts';
import { testServer } from '../../testing/server.ts';
import { pdfAttachment, renderPdf } from './pdf.ts';

const server = await testServer();
const { company, foreman } = await staffedCompany(server);

const pdfOf = (...blocks) => renderPdf(server.services, documentWith(company.id, blocks));
const pagesOf = async (...blocks) => pagesOfPdf(await pdfOf(...blocks));
const picturesIn = (pdf) => extractImages(new Uint8Array(pdf), 1);

const answer = (text) => ({ type: 'answer', label: 'Notes', text });
const photo = (key, caption = '') => ({
  type: 'photos',
  label: 'Photos',
  photos: [{ key, caption }],
});
const table = (rows) => ({
  type: 'table',
  label: 'Labour',
  columns: [{ label: 'Employee' }, { label: 'Hours', numeric: true }],
  rows,
});
const numberedWords = (count) => Array.from({ length: count }, (_, index) => `w${index}`);

it.each(['José Müller', 'Nguyễn Thị Hương', 'Дмитрий Иванов'])('prints %s', async (name) => {
  expect(await pagesOf(answer(name))).toEqual([expect.stringContaining(name)]);
});

it('marks a character that no font has', async () => {
  expect((await pagesOf(answer('Done 👍 today')))[0]).toContain('Done \uFFFD today');
});

it('flows a long answer across pages', async () => {
  const words = numberedWords(1500);

  const pages = await pagesOf(answer(words.join(' ')));

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join(' ').match(/w\d+/g)).toEqual(words);
});

it('prints all of a table cell that is longer than a page', async () => {
  const words = numberedWords(1500);

  const pages = await pagesOf(table([[words.join(' '), '8']]));

  expect(pages.join(' ').match(/w\d+/g)).toEqual(words);
});

it('adds no hyphen to a part number that is longer than a line', async () => {
  const [page] = await pagesOf(answer('X'.repeat(150)));

  expect(page.replaceAll('\n', '')).toContain('X'.repeat(150));
});

it('repeats the head of a table on each page', async () => {
  const pages = await pagesOf(table(numberedWords(60).map((name) => [name, '8'])));

  expect(pages).toEqual(Array(3).fill(expect.stringContaining('Employee Hours')));
});

it('fills the first page with short sections', async () => {
  const sections = numberedWords(12).flatMap((text) => [{ type: 'heading', text }, answer('Yes')]);

  expect((await pagesOf(...sections))[0]).toContain('w6');
});

it('numbers the pages', async () => {
  expect(await pagesOf(answer('Cover'), { type: 'pageBreak' }, answer('Ticket'))).toEqual([
    expect.stringContaining('Page 1 of 2'),
    expect.stringContaining('Page 2 of 2'),
  ]);
});

it('turns a photo upright', async () => {
  const sideways = await sharp(await sitePicture())
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const pdf = await pdfOf(photo(await foreman.upload(sideways)));

  expect(await picturesIn(pdf)).toMatchObject([{ width: 510, height: 680 }]);
});

it('prints a photo’s caption', async () => {
  const key = await foreman.upload(await sitePicture());

  expect((await pagesOf(photo(key, 'Panel 2A')))[0]).toContain('Panel 2A');
});

it('prints who signed and when', async () => {
  const key = await foreman.upload(await signaturePicture('Ana'));
  const signatures = [{ key, name: 'Ana Petrova', time: 'Jan 7, 2027, 3:12 PM' }];

  const [page] = await pagesOf({ type: 'signatures', label: 'Client', signatures });

  expect(page).toContain('Ana Petrova\nSigned Jan 7, 2027, 3:12 PM');
});

it('prints the company’s logo', async () => {
  const document = documentWith(company.id, []);
  document.company.logoKey = await foreman.upload(await sitePicture());

  expect(await picturesIn(await renderPdf(server.services, document))).toHaveLength(1);
});

it('leaves out another company’s picture', async () => {
  const { foreman: outsider } = await staffedCompany(server);

  const pdf = await pdfOf(photo(await outsider.upload(await sitePicture())));

  expect(await picturesIn(pdf)).toEqual([]);
});

it('fits 40 photos that hardly compress into a 10 MB email', async () => {
  const raw = { width: 800, height: 800, channels: 3 };
  const noise = await sharp(randomBytes(800 * 800 * 3), { raw })
    .jpeg()
    .toBuffer();
  const photos = [];
  while (photos.length < 40) {
    photos.push({ key: await foreman.upload(noise, randomUUID()), caption: '' });
  }

  const pdf = await pdfOf({ type: 'photos', label: 'Photos', photos });

  expect((await pagesOfPdf(pdf)).join()).not.toContain('can’t be shown');
  expect(pdf.toString('base64').length).toBeLessThan(9_500_000);
});

it('makes one PDF for ten recipients', async () => {
  const block = photo(await foreman.upload(await sitePicture(5)));
  using read = vi.spyOn(server.services.mediaStore, 'read');

  await Promise.all(Array.from({ length: 10 }, () => pdfOf(block)));

  expect(read).toHaveBeenCalledOnce();
});

it('makes the next PDF after one has failed', async () => {
  await expect(pdfOf(answer(null))).rejects.toThrow();

  expect((await pagesOf(answer('Still working')))[0]).toContain('Still working');
});

it('names the file after the title, without what a file name can’t hold', async () => {
  const document = { ...documentWith(company.id, []), title: 'T&M "in/out" #4' };

  expect((await pdfAttachment(server.services, document)).filename).toBe('T&M in out 4.pdf');
});
