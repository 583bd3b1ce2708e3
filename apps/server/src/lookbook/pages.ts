import { fitInto, type BrandFont, type Point, type Size } from '#contract';

import { fontFileFor } from './fonts';
import type { Palette } from './palette';

/** A4's width at the 4:5 shape of a phone feed, in points. */
const PAGE: Size = { width: 595, height: 744 };
const MARGIN = 44;
const COLUMN = PAGE.width - 2 * MARGIN;
const COVER_BAND = 190;
const CAPTION_BAND = 96;

export interface Picture extends Size {
  jpeg: Buffer;
}

export interface Book {
  pdf: PDFKit.PDFDocument;
  font: BrandFont;
  palette: Palette;
  brandName: string;
}

interface TypeStyle {
  size: number;
  colour: string;
  weight?: 'regular' | 'bold';
  tracking?: number;
  align?: 'center' | 'right';
}

type Box = Size & Point;

/** Shrinks the type until it fits its box, so that no text is ever cut. */
function setType({ pdf, font }: Book, text: string, box: Box, style: TypeStyle): void {
  const { colour, weight = 'regular', tracking = 0, align } = style;
  const options = { width: box.width, characterSpacing: tracking, align };
  let size = style.size;
  pdf.font(fontFileFor(text, font, weight));
  while (pdf.fontSize(size).heightOfString(text, options) > box.height) size *= 0.95;
  pdf.fillColor(colour).text(text, box.x, box.y, options);
}

function startPage({ pdf }: Book, colour: string): void {
  pdf.addPage({ size: [PAGE.width, PAGE.height], margin: 0 });
  pdf.rect(0, 0, PAGE.width, PAGE.height).fill(colour);
}

/** The whole picture, centred: a crop could cut the product. */
function placeWhole({ pdf }: Book, picture: Picture, box: Box): Box {
  const { width, height } = fitInto(picture, box);
  const [x, y] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2];
  pdf.image(picture.jpeg, x, y, { width, height });
  return { x, y, width, height };
}

export function addCover(book: Book, title: string, picture: Picture): void {
  const { cover, onCover: colour } = book.palette;
  const bandTop = PAGE.height - COVER_BAND;
  const column = { x: MARGIN, width: COLUMN };
  startPage(book, cover);
  placeWhole(book, picture, { ...column, y: MARGIN, height: bandTop - MARGIN });
  const titleBox = { ...column, y: bandTop + 26, height: 100 };
  setType(book, title, titleBox, { size: 40, colour, weight: 'bold', align: 'center' });
  const brandBox = { ...column, y: PAGE.height - MARGIN - 12, height: 20 };
  setType(book, book.brandName, brandBox, { size: 13, colour, tracking: 1.5, align: 'center' });
}

export function addLook(book: Book, number: number, caption: string, picture: Picture): void {
  const { paper, ink, accent } = book.palette;
  const captionTop = PAGE.height - MARGIN - CAPTION_BAND;
  startPage(book, paper);
  const frame = { x: MARGIN, y: MARGIN, width: COLUMN, height: captionTop - MARGIN + 10 };
  const placed = placeWhole(book, picture, frame);
  const below = placed.y + placed.height;
  book.pdf.rect(placed.x, below + 18, 32, 2).fill(accent);
  const captionBox = { x: placed.x, y: below + 28, width: placed.width, height: 46 };
  setType(book, caption, captionBox, { size: 18, colour: ink, weight: 'bold' });

  const footer = { x: MARGIN, y: PAGE.height - 36, width: COLUMN, height: 16 };
  const small = { size: 9, colour: ink, tracking: 1 };
  setType(book, book.brandName, { ...footer, width: COLUMN - 40 }, small);
  setType(book, String(number).padStart(2, '0'), footer, { ...small, align: 'right' });
}
