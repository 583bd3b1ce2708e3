import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { S3 } from '@aws-sdk/client-s3';
import { execa } from 'execa';

import { eventually, freePort } from './waiting';

const INSTALLED = fileURLToPath(new URL('../../../../.cache/seaweedfs', import.meta.url));
const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

/** conda-forge's SeaweedFS, on loopback. The first run installs it with micromamba. */
export async function startSeaweed(folder: string) {
  const weed = join(INSTALLED, 'bin', 'weed');
  if (!existsSync(weed))
    await execa`micromamba create -y -q -p ${INSTALLED} -c conda-forge seaweedfs`;

  mkdirSync(folder, { recursive: true });
  const keys = [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }];
  const identities = [
    { name: 'test', credentials: keys, actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const option of ['port', 'port.grpc']) ports[`${part}.${option}`] = await freePort();
  }
  const options = [
    ...[
      '-dir=.',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-s3',
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
    ],
    ...['-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.max=100'],
    ...Object.entries(ports).map(([option, port]) => `-${option}=${port}`),
  ];
  const server = execa(weed, ['server', ...options], {
    cwd: folder,
    reject: false,
    stdio: 'ignore',
  });

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  return {
    /** The settings of a new, empty bucket. */
    async newBucket(Bucket: string) {
      await eventually(() => client.createBucket({ Bucket }), 120);
      return {
        S3_BUCKET: Bucket,
        S3_ENDPOINT: endpoint,
        S3_ACCESS_KEY_ID: credentials.accessKeyId,
        S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      };
    },
    async stop() {
      server.kill('SIGKILL');
      await server;
    },
  };
}
