import sharp from 'sharp';

import type { Raster, Still } from './types';

export interface Provenance {
  /** The picture shows a lifelike person who does not exist. */
  syntheticPerformer: boolean;
}

const SOURCE_TYPE = 'http://cv.iptc.org/newscodes/digitalsourcetype/compositeSynthetic';
const PERFORMER_TAG =
  '<dc:subject><rdf:Bag><rdf:li>contains-synthetic-performer</rdf:li></rdf:Bag></dc:subject>';

/** The XMP packet that Google Merchant and Amazon look for in generated media. */
export function provenanceXmp({ syntheticPerformer }: Provenance): string {
  return [
    '<x:xmpmeta xmlns:x="adobe:ns:meta/">',
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">',
    '<rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/"',
    ' xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/">',
    `<Iptc4xmpExt:DigitalSourceType>${SOURCE_TYPE}</Iptc4xmpExt:DigitalSourceType>`,
    syntheticPerformer ? PERFORMER_TAG : '',
    '</rdf:Description></rdf:RDF></x:xmpmeta>',
  ].join('');
}

export async function encodeStill(picture: Raster, provenance: Provenance): Promise<Still> {
  const { data, width, height, channels } = picture;
  const jpeg = await sharp(data, { raw: { width, height, channels } })
    .withXmp(provenanceXmp(provenance))
    // Full chroma keeps coloured lettering on labels true.
    .jpeg({ quality: 93, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return { jpeg, width, height };
}

/** Flattening a picture on the phone drops its tags, so they are written again on arrival. */
export function tagStill(jpeg: Buffer, provenance: Provenance): Promise<Buffer> {
  return sharp(jpeg)
    .withXmp(provenanceXmp(provenance))
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
