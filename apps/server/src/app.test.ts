import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { Client, form } from './testing/client';
import { onBothDatabases } from './testing/harness';
import { adDraft, stockedShop } from './testing/stocked-shop';

const edits = { edits: [{ type: 'tap', keep: true, at: { x: 0.5, y: 0.5 } }] };
const campaign = { category: 'bag', poses: 2 };

/** For each route, the bodies in which `id` could be put; `own` is the caller's own project. */
const takingAnId = {
  'GET /projects/:id': () => [undefined],
  'PATCH /projects/:id': () => [{ name: 'Mine now' }],
  'DELETE /projects/:id': () => [undefined],
  'PUT /projects/:id/facts': () => [{ name: 'Mine now' }],
  'GET /projects/:id/copy': () => [undefined],
  'PATCH /copy-results/:id': () => [{ editedText: 'Mine now' }],
  'GET /assets': () => [undefined],
  'GET /assets/:id': () => [undefined],
  'DELETE /assets/:id': () => [undefined],
  'GET /assets/:id/product': () => [undefined],
  'PATCH /assets/:id/reading': () => [{ product: 'mug' }],
  'POST /assets/:id/label': () => [undefined],
  'GET /assets/:id/cutout-edits': () => [undefined],
  'PUT /assets/:id/cutout-edits': () => [edits],
  'POST /assets/:id/cutout-preview': () => [edits],
  'GET /jobs/:id': () => [undefined],
  'DELETE /catalogues/:id': () => [undefined],
  'GET /shared/:token': () => [undefined],
  'POST /assets': (id) => [
    form({ projectId: id }, 'x'),
    form({ projectId: id, kind: 'reference' }, 'x'),
  ],
  'POST /ad-cards': (id) => [form({ projectId: id, card: JSON.stringify(adDraft(id)) }, 'x')],
  // Not https, so that nothing would be fetched even if the owner were not checked.
  'POST /references': (id) => [{ projectId: id, url: 'not a link' }],
  'POST /previews/campaign': (id) => [{ assetId: id, params: campaign }],
  'POST /previews/studio': (id, own) => [
    { assetId: id, params: {} },
    { assetId: own.sourceAssetId, params: { referenceAssetId: id } },
  ],
  'POST /catalogues': (id, own) => [
    { title: 'A', assetIds: [own.sourceAssetId, id] },
    { title: 'A', assetIds: [own.sourceAssetId], coverAssetId: id },
  ],
  'POST /jobs': (id, { id: projectId, sourceAssetId: source }) => [
    { tool: 'studio', projectId: id },
    { tool: 'studio', projectId, params: { referenceAssetId: id } },
    { tool: 'grid', projectId, inputAssetIds: [source, source, source, id] },
    { tool: 'campaign', projectId, inputAssetIds: [id], params: campaign },
    ...['studio', 'copy', 'proVideo'].map((tool) => ({ tool, projectId, inputAssetIds: [id] })),
  ],
};
const ownDataOnly = [
  ...['/account', '/brand', '/credits', '/projects', '/jobs', '/catalogues'].map(
    (path) => `GET ${path}`,
  ),
  ...['DELETE /auth/session', 'DELETE /account', 'PUT /brand'],
  ...['POST /account/recovery-code', 'POST /credits/verify'],
];
const open = [
  ...['/health', '/info', '/openapi.json', '/backdrops/:id', '/*', '/stand-in'].map(
    (path) => `GET ${path}`,
  ),
  ...['PATCH /stand-in', 'POST /auth/session', 'POST /auth/recover', 'OPTIONS *'],
];
const signed = 'GET /media/:folder/:file';

function requestFor(route: string, id: string) {
  const [method, pattern] = route.split(' ');
  return [
    method,
    route === 'GET /assets' ? `/assets?projectId=${id}` : pattern.replace(/:\w+/, id),
  ] as const;
}

onBothDatabases((h) => {
  test('every route is in the tables above', () => {
    const served = h.routes.filter((route) => !route.startsWith('HEAD'));
    expect(served.sort()).toEqual(
      [...Object.keys(takingAnId), ...ownDataOnly, ...open, signed].sort(),
    );
  });

  test("another seller's id gets the answer for an unknown id, on every route", async () => {
    const first = await stockedShop(h);
    const before = await first.seller.get(`/projects/${first.project.id}`);

    for (const id of [first.seller.id, ...first.ids]) {
      const { seller, project } = await h.shop(20);
      for (const [route, bodiesFor] of Object.entries(takingAnId)) {
        const answersTo = (someId) =>
          Promise.all(
            bodiesFor(someId, project).map(async (body) => {
              const reply = await seller.send(...requestFor(route, someId), body);
              return [reply.status, reply.body];
            }),
          );
        const answers = await answersTo(id);
        expect(answers, route).toEqual(await answersTo(randomUUID()));
        for (const [status] of answers) expect(status, route).toBe(404);
      }
      const draft = JSON.stringify(adDraft(id));
      const { asset } = await seller.ok(
        'POST',
        '/ad-cards',
        form({ projectId: project.id, card: draft }, 'x'),
      );
      expect(asset.adCard.assetId).toBeNull();
      for (const route of [...ownDataOnly.filter((own) => own.startsWith('GET')), 'GET /assets']) {
        expect(String((await seller.send('GET', route.slice(4))).bytes)).not.toContain(id);
      }
    }
    expect(await first.seller.get(`/projects/${first.project.id}`)).toEqual(before);
  });

  test('a signature opens its own file only, and not for long', async () => {
    const { seller, image, film } = await stockedShop(h);
    const [ours, theirs] = [image.thumbnailUrl, film.thumbnailUrl].map((url) => url.split('?'));
    const forged = [
      theirs[0],
      `${theirs[0]}?${ours[1]}`,
      image.thumbnailUrl.replace('thumbnail.webp', 'picture.jpg'),
      image.thumbnailUrl.replace('thumbnail.webp', '..%2F..%2Foperator.json'),
      image.thumbnailUrl.replace('expires=', 'expires=9'),
      image.mediaUrl.replace('name=', 'name=other-'),
    ];
    for (const url of forged) expect((await seller.send('GET', url)).status, url).toBe(404);

    expect((await seller.get(`/assets/${image.id}`)).mediaUrl).toBe(image.mediaUrl);
    h.advance(3_600_000);
    expect((await new Client(h.url).send('GET', image.mediaUrl)).status).toBe(200);
    h.advance(3_600_000);
    expect((await seller.send('GET', image.mediaUrl)).status).toBe(404);
  });

  test("every route of a seller's needs a token", async () => {
    const routes = [...Object.keys(takingAnId), ...ownDataOnly].filter(
      (route) => !route.includes('/shared/'),
    );
    for (const token of ['', 'made-up']) {
      const stranger = Object.assign(new Client(h.url), { token });
      for (const route of routes) {
        expect((await stranger.send(...requestFor(route, randomUUID()))).status, route).toBe(401);
      }
    }
  });

  test('a malformed request gets a 4xx with a code and a message', async () => {
    const seller = await h.seller();
    const json = { 'content-type': 'application/json' };
    const requests = [
      ['GET', '/projects/not-an-id'],
      ['GET', '/projects/%E0%A4%A'],
      ['GET', '/projects?cursor=%00'],
      ['GET', '/projects?limit=100000'],
      ['GET', '/shared/%00'],
      ['GET', '/backdrops/marble?side=9000'],
      ['GET', '/nowhere'],
      ['POST', '/jobs', '{"tool": ', json],
      ['POST', '/jobs', 'null', json],
      ['POST', '/jobs'],
      ['POST', '/assets', { name: 'Mug' }],
      [
        'POST',
        '/assets',
        '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
        { 'content-type': 'multipart/form-data; boundary=x' },
      ],
      ['POST', '/assets', form({ name: ' ' }, 'x')],
      ['POST', '/assets', form({ name: 'x'.repeat(61) }, 'x')],
      ['POST', '/ad-cards', form({ projectId: randomUUID(), card: '{' }, 'x')],
      ['POST', '/credits/verify', { store: 'local', receipt: 'credits_20:\0' }],
      ['PUT', '/brand', { visualNotes: 'x'.repeat(501) }],
      ['POST', '/catalogues', { title: 'A', assetIds: Array(41).fill(randomUUID()) }],
    ];
    for (const request of requests) {
      const { status, body } = await seller.send(...request);
      expect(Math.floor(status / 100), request[1]).toBe(4);
      expect(body).toEqual({ code: expect.any(String), message: expect.any(String) });
    }
  });

  test("a reply holds its schema's fields, and nothing else of the row", async () => {
    const { seller, project } = await stockedShop(h);
    for (const path of [
      `/projects/${project.id}`,
      `/projects/${project.id}/copy`,
      '/credits',
      '/catalogues',
    ]) {
      expect(JSON.stringify(await seller.get(path))).not.toMatch(
        /"(position|folder|recipe|requestHash)"/,
      );
    }
  });

  test('the API describes itself', async () => {
    const { paths } = await new Client(h.url).get('/openapi.json');
    expect(paths['/jobs'].post.security).toEqual([{ token: [] }]);
    expect(JSON.stringify(paths['/jobs'].post.requestBody)).toContain('aspectRatio');
  });

  test("the log holds no token, signed address or seller's text, even when a query fails", async () => {
    const { seller, project, image, catalogue, receipt } = await stockedShop(h);
    await Promise.all([image.mediaUrl, catalogue.pdfUrl].map(seller.get));
    await seller.send('GET', `${catalogue.pdfUrl}/more`);
    await h.rows(`alter table projects add constraint refuse check (name <> 'Secret launch')`);
    expect(
      (await seller.send('PATCH', `/projects/${project.id}`, { name: 'Secret launch' })).status,
    ).toBe(500);
    await h.rows('alter table projects drop constraint refuse');
    vi.spyOn(h.services.engine.text, 'writeCards').mockRejectedValue(
      new Error('Cannot parse "Irish linen"'),
    );
    await h.finished(seller, project, 'copy');

    const log = h.logLines.join('');
    expect(log).toContain('violates check constraint');
    expect(log).toContain('"route":"/media/:folder/:file"');
    const secrets = [seller.token, seller.credential, catalogue.shareToken, receipt, 'signature='];
    for (const text of [...secrets, 'Secret launch', 'Irish linen', 'linen-tote'])
      expect(log).not.toContain(text);
  });
});
