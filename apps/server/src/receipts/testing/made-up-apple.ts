import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { execaSync } from 'execa';
import { SignJWT } from 'jose';

/** A certificate chain shaped like Apple's, under a root of our own. */
export function madeUpApple(folder) {
  mkdirSync(folder);
  const issue = (name, issuer, ...extensions) => {
    execaSync(
      'openssl',
      [
        ...'req -x509 -nodes -days 2 -newkey ec -pkeyopt ec_paramgen_curve:P-256'.split(' '),
        ...['-subj', `/CN=${name}`, '-keyout', `${name}.key`, '-out', `${name}.pem`],
        ...(issuer ? ['-CA', `${issuer}.pem`, '-CAkey', `${issuer}.key`] : []),
        ...extensions.flatMap((extension) => ['-addext', extension]),
      ],
      { cwd: folder },
    );
    return new X509Certificate(readFileSync(join(folder, `${name}.pem`))).raw.toString('base64');
  };
  const x5c = [
    issue('root', null),
    issue('middle', 'root', '1.2.840.113635.100.6.2.1=DER:0500'),
    issue('leaf', 'middle', '1.2.840.113635.100.6.11.1=DER:0500'),
  ].reverse();
  const key = createPrivateKey(readFileSync(join(folder, 'leaf.key')));
  return {
    rootPath: join(folder, 'root.pem'),
    sign: (claims) => new SignJWT(claims).setProtectedHeader({ alg: 'ES256', x5c }).sign(key),
  };
}
