import { expect, test, vi } from 'vitest';

import { Client, form } from '../testing/client';
import { onBothDatabases } from '../testing/harness';
import { adDraft, stockedShop } from '../testing/stocked-shop';
import { gate, times } from '../testing/waiting';

const edits = [{ type: 'tap', keep: false, at: { x: 0.2, y: 0.3 } }];

onBothDatabases((h) => {
  test('projects page without gaps, the last changed first', async () => {
    const seller = await h.seller();
    const made = [];
    for (const name of 'ABCDE') made.push(await seller.upload('photo', name));
    await seller.ok('PATCH', `/projects/${made[1].id}`, { name: '  Żółta\r\n <b>torba</b>\0 ' });

    const names = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await seller.get(`/projects?limit=2&cursor=${cursor}`);
      names.push(page.projects.map(({ name }) => name));
      cursor = page.nextCursor;
    }
    expect(names).toEqual([['Żółta <b>torba</b>', 'E'], ['D', 'C'], ['A']]);
  });

  test('an upload that is sent again with its key is kept once', async () => {
    const { seller, project } = await h.shop();
    const ad = () =>
      form({ projectId: project.id, card: JSON.stringify(adDraft(project.sourceAssetId)) }, 'ad');
    const cards = await Promise.all(
      times(5, () => seller.ok('POST', '/ad-cards', ad(), { 'idempotency-key': 'a' })),
    );
    await Promise.all(
      times(5, () =>
        seller.ok('POST', '/assets', form({ name: 'Mug' }, 'x'), { 'idempotency-key': 'b' }),
      ),
    );

    expect((await seller.get('/assets')).assets.map(({ kind }) => kind)).toEqual([
      'source',
      'adCard',
      'source',
    ]);
    expect(cards[4].asset.adCard).toMatchObject({
      ...adDraft(project.sourceAssetId),
      exportedAssetId: cards[0].asset.id,
    });
    expect(await seller.balance()).toBe(10);
  });

  test('an added photo has its own product, which the pictures made from it share', async () => {
    const { seller, project } = await h.shop();
    const { asset } = await seller.ok(
      'POST',
      '/assets',
      form({ projectId: project.id }, 'side view'),
    );
    await h.work();
    await seller.ok('PATCH', `/assets/${asset.id}/reading`, { product: 'ring' });
    const [picture] = (await h.finished(seller, project, 'studio', {}, [asset.id])).assets;

    expect(await seller.product(picture.id)).toMatchObject({
      photoAssetId: asset.id,
      stance: { sizeCm: 2 },
      reading: { product: 'ring', category: 'jewellery', alternatives: ['tote bag'] },
    });
    expect(
      (await h.finished(seller, project, 'copy', {}, [picture.id])).copyResults[0].text,
    ).toContain('ring');
    expect((await seller.product(project.sourceAssetId)).reading.product).toBe('tote bag');
  });

  test('a label is read once', async () => {
    const { seller, project } = await h.shop();
    const reading = vi.spyOn(h.services.engine.reader, 'readLabel');
    await seller.ok('POST', `/assets/${project.sourceAssetId}/label`);
    expect(await seller.ok('POST', `/assets/${project.sourceAssetId}/label`)).toEqual({
      labelText: ['Fernleaf'],
    });
    expect(reading).toHaveBeenCalledOnce();
  });

  test('saved edits replace the cut-out, and older pictures are then filmed flat', async () => {
    const { seller, project, image, film } = await stockedShop(h);
    const path = `/assets/${project.sourceAssetId}/cutout-edits`;
    const before = await seller.product(project.sourceAssetId);
    const after = await seller.ok('PUT', path, { edits });

    expect(await seller.get(path)).toEqual({ edits });
    expect(after.revision).not.toBe(before.revision);
    expect(String(await seller.get(after.cutoutUrl))).toBe('edited');
    const [later] = (await h.finished(seller, project, 'proVideo', {}, [image.id])).assets;
    const frameOf = async ({ mediaUrl }) => Object.keys(JSON.parse(await seller.get(mediaUrl))[0]);
    expect([await frameOf(film), await frameOf(later)]).toEqual([['staging', 'cutout'], ['jpeg']]);
  });

  test('regenerating rewrites one card, and keeps earlier versions and edits', async () => {
    const { seller, project } = await h.shop();
    const { copyResults } = await h.finished(seller, project, 'copy', {
      outputs: ['seo'],
      language: 'pt-BR',
    });
    await seller.ok('PATCH', `/copy-results/${copyResults[0].id}`, { editedText: 'Mine' });
    const writing = vi.spyOn(h.services.engine.text, 'writeCards');
    await h.finished(seller, project, 'copy', {
      regenerate: 'seoTitle',
      steer: 'shorter',
      language: 'pt',
    });

    expect(writing.mock.calls[0][0].seed).toBe(Number(copyResults[0].text.split(' ')[1]) + 1);
    expect(writing.mock.calls[0][0]).toMatchObject({
      types: ['seoTitle'],
      steer: 'shorter',

      avoid: [copyResults[0].text],
    });
    expect((await seller.get(`/projects/${project.id}/copy`)).copyResults).toMatchObject([
      { type: 'seoTitle', editedText: null, language: 'pt' },
      { type: 'keywords' },
      { type: 'seoTitle', editedText: 'Mine' },
    ]);
  });

  test("the writer sees the cards of the shop's other products, and nobody else's", async () => {
    const [seller, stranger] = [await h.seller(), await h.seller()];
    const write = async (who, photo, language = 'en') =>
      (await h.finished(who, await who.upload(photo), 'copy', { outputs: ['seo'], language }))
        .copyResults;
    const ofOtherMug = await write(seller, 'a blue mug');
    await write(seller, 'a jug', 'fr');
    await write(seller, 'a red mug');
    await write(stranger, 'their own mug');

    const writing = vi.spyOn(h.services.engine.text, 'writeCards');
    await write(seller, 'a red mug');
    const idsOf = (cards) => cards.map(({ id }) => id).sort();
    expect(idsOf(writing.mock.lastCall[0].nearby)).toEqual(idsOf(ofOtherMug));
  });

  test("a download has its project's name, and can be read in ranges", async () => {
    const seller = await h.seller();
    const project = await seller.upload('0123456789', 'Żółta "torba"/2');
    const { mediaUrl, fileName } = await seller.get(`/assets/${project.sourceAssetId}`);
    const range = (bytes) => seller.send('GET', mediaUrl, undefined, { range: `bytes=${bytes}` });

    expect(fileName).toMatch(/^żółta-torba-2-\w{6}\.jpg$/);
    const part = await range('2-4');
    expect([part.status, String(part.bytes), part.headers.get('content-range')]).toEqual([
      206,
      '234',
      'bytes 2-4/10',
    ]);
    expect(part.headers.get('content-disposition')).toContain(encodeURIComponent(fileName));
    expect([String((await range('-2')).bytes), (await range('10-')).status]).toEqual(['89', 416]);
  });

  test('a catalogue opens with no account, at the public address if there is one', async () => {
    const { seller, catalogue } = await stockedShop(h);
    const reply = await new Client(h.url).send('GET', catalogue.pdfUrl, undefined, {
      accept: 'text/html',
    });
    expect([reply.headers.get('content-type'), String(reply.bytes)]).toEqual([
      'application/pdf',
      '%PDF Spring',
    ]);

    seller.url = await h.serverWith({ PUBLIC_URL: 'https://photos.example/' });
    expect((await seller.get('/catalogues')).catalogues[0].pdfUrl).toBe(
      `https://photos.example/shared/${catalogue.shareToken}`,
    );
    await seller.ok('DELETE', `/catalogues/${catalogue.id}`);
    expect((await seller.send('GET', catalogue.pdfUrl)).status).toBe(404);
  });

  test('deleting a picture refunds the jobs that need it and withdraws its catalogues', async () => {
    const { seller, project, image, ad, film, catalogue } = await stockedShop(h);
    const balance = await seller.balance();
    const job = await seller.start(project, 'proVideo', {}, [image.id]);
    await seller.ok('DELETE', `/assets/${image.id}`);

    expect(await seller.get(`/jobs/${job.id}`)).toMatchObject({
      state: 'refunded',
      errorCode: 'input_deleted',
    });
    expect(await seller.balance()).toBe(balance);
    expect((await seller.send('GET', catalogue.pdfUrl)).status).toBe(404);
    expect((await seller.get(`/assets/${ad.id}`)).adCard.assetId).toBeNull();
    expect((await seller.send('GET', film.mediaUrl)).status).toBe(200);
    expect((await seller.send('DELETE', `/assets/${project.sourceAssetId}`)).status).toBe(409);
  });

  test('a picture deleted while its catalogue is being made does not live on in it', async () => {
    const { seller, image } = await stockedShop(h);
    const printing = gate();
    vi.spyOn(h.services.engine.long, 'makeCatalogue').mockImplementation(() =>
      printing.pass().then(() => Buffer.from('%PDF')),
    );
    const reply = seller.send('POST', '/catalogues', { title: 'Late', assetIds: [image.id] });
    await printing.reached;
    await seller.ok('DELETE', `/assets/${image.id}`);
    printing.open();
    expect((await reply).status).toBe(404);
  });

  test('deleting a project refunds its jobs and keeps the ledger', async () => {
    const { seller, project, catalogue } = await stockedShop(h);
    const { balance, transactions } = await seller.get('/credits');
    await seller.start(project, 'campaign', { category: 'bag', poses: 2, film: true });
    await seller.ok('DELETE', `/projects/${project.id}`);

    const after = await seller.get('/credits');
    expect([after.balance, after.transactions.length]).toEqual([balance, transactions.length + 4]);
    expect((await seller.send('GET', catalogue.pdfUrl)).status).toBe(404);
    expect((await seller.get('/assets')).assets).toEqual([]);
  });

  test('a backdrop is public and drawn once, and a preview is free', async () => {
    const { seller, project } = await h.shop();
    const drawing = vi.spyOn(h.services.engine.studio, 'previewBackdrop');
    const plates = await Promise.all(
      times(3, () => new Client(h.url).get('/backdrops/marble?side=256&warmth=0.5')),
    );
    expect(JSON.parse(plates[2])).toMatchObject({ backdrop: 'marble', mood: { warmth: 0.5 } });
    expect(drawing).toHaveBeenCalledOnce();

    const request = {
      assetId: project.sourceAssetId,
      params: { category: 'bag', poses: 2, seed: 7 },
    };
    expect(await seller.ok('POST', '/previews/campaign', request)).toMatchObject({
      seed: 7,
      fit: { mode: 'carried' },
    });
    expect(await seller.balance()).toBe(10);
  });

  test('free work past its rate is refused, for that seller only', async () => {
    const [busy, other] = [await h.shop(), await h.shop()];
    const make = ({ seller, project }) =>
      seller.send('POST', '/catalogues', { title: 'A', assetIds: [project.sourceAssetId] });
    const replies = await Promise.all(times(21, () => make(busy)));
    expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
      { status: 429, body: { code: 'rate_limited' } },
    ]);
    expect((await make(other)).status).toBe(200);
  });
});
