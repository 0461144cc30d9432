import sharp from 'sharp';
import type { Demo } from './company.ts';

const PEAKS_AND_BOLT = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="300">
  <path d="M10 290 150 70l60 80L300 10l170 280Z" fill="#1f3a5f"/>
  <path d="m310 90-70 105h45l-20 80 80-115h-48Z" fill="#ffc533"/>
</svg>`;

export async function seedLogo({ company, admin }: Demo) {
  const picture = await sharp(Buffer.from(PEAKS_AND_BOLT)).png().toBuffer();
  await company.change({ logoKey: await admin.upload(picture) });
}
