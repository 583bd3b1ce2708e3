import type { Readable } from 'node:stream';

import { NotFound, paginateListObjectsV2, S3, S3ServiceException } from '@aws-sdk/client-s3';

import type { Settings } from '../settings';
import type { MediaStore } from './store';

/** A reply to HEAD has no body, so the SDK can only call its error unknown. */
function explain(error: unknown): never {
  if (error instanceof NotFound) throw new Error('there is no such bucket');
  if (!(error instanceof S3ServiceException)) throw error;
  const status = error.$metadata.httpStatusCode;
  throw new Error(
    status === 403
      ? 'the store refuses S3_ACCESS_KEY_ID or its secret'
      : `the store answered ${status}; check S3_REGION`,
  );
}

export async function s3Store(settings: NonNullable<Settings['s3']>): Promise<MediaStore> {
  const { bucket: Bucket, endpoint, region, credentials } = settings;
  const client = new S3({
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Most stores other than Amazon's refuse the SDK's default trailing checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // The SDK waits for ever by default, and its 50 sockets would all go to slow downloads.
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 30_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  await client.headBucket({ Bucket }).catch(explain);

  async function keysUnder(Prefix?: string): Promise<string[]> {
    const keys: string[] = [];
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
      keys.push(...Contents.flatMap(({ Key }) => Key ?? []));
    }
    return keys;
  }

  return {
    async write(folder, name, bytes) {
      await client.putObject({ Bucket, Key: `${folder}/${name}`, Body: bytes });
    },
    async size(folder, name) {
      try {
        return (await client.headObject({ Bucket, Key: `${folder}/${name}` })).ContentLength ?? 0;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },
    async open(folder, name, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.getObject({ Bucket, Key: `${folder}/${name}`, Range });
      return Body as Readable;
    },
    async remove(folder) {
      // One by one: deleting in bulk reports a failure inside a reply that looks like success.
      const keys = await keysUnder(`${folder}/`);
      await Promise.all(keys.map((Key) => client.deleteObject({ Bucket, Key })));
    },
    list: () => keysUnder(),
  };
}
