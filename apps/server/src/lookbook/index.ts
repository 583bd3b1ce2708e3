import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import type { Brand } from '#contract';

import { addCover, addLook, type Book, type Picture } from './pages';
import { paletteOf } from './palette';

export { assertPrintable } from './fonts';

/** About 190 dots an inch on the page, and small enough to send by mail. */
const PICTURE_SIDE = 1400;

export interface Lookbook {
  title: string;
  brand: Brand;
  cover: Buffer;
  pages: { image: Buffer; caption: string }[];
}

async function pictureForPrint(image: Buffer): Promise<Picture> {
  const { data, info } = await sharp(image)
    .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .keepXmp()
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

export async function renderLookbook({ title, brand, cover, pages }: Lookbook): Promise<Buffer> {
  const images = [cover, ...pages.map((page) => page.image)];
  const [coverPicture, ...pictures] = await Promise.all(images.map(pictureForPrint));
  const pdf = new PDFDocument({
    autoFirstPage: false,
    displayTitle: true,
    info: { Title: title, Author: brand.name },
  });
  const palette = paletteOf(brand.colours);
  const book: Book = { pdf, font: brand.fontFamily, palette, brandName: brand.name };
  addCover(book, title, coverPicture);
  pages.forEach(({ caption }, index) => addLook(book, index + 1, caption, pictures[index]));
  pdf.end();
  return buffer(pdf);
}
