import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import fastify from 'fastify';
import { jwtVerify } from 'jose';

/** Google's token and purchase routes as their reference describes them, on loopback. */
export async function madeUpPlay(keyPath, purchases) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const consumed = [];
  const app = fastify();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  app.post('/token', async ({ body }) => {
    const assertion = new URLSearchParams(body).get('assertion');
    await jwtVerify(assertion, publicKey, { issuer: 'till@shop.example' });
    return { access_token: 'pass' };
  });
  app.all('/androidpublisher/v3/applications/example.shop/purchases/*', async (request, reply) => {
    if (request.headers.authorization !== 'Bearer pass') return reply.code(401).send();
    const path = request.params['*'];
    if (request.method === 'POST') return consumed.push(path);
    const purchase = purchases[path.replace('productsv2/tokens/', '')] ?? 404;
    return typeof purchase === 'number' ? reply.code(purchase).send() : purchase;
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const account = {
    client_email: 'till@shop.example',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  writeFileSync(keyPath, JSON.stringify(account));
  return { url, consumed, close: () => app.close() };
}
