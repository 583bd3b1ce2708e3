import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { BrowserContext, Locator, Page } from 'playwright-core';

import {
  isSettled,
  type Asset,
  type CreditsPage,
  type JobDetail,
  type JobRequest,
  type ProjectDetail,
  type UploadReply,
} from '#contract';

export const BOTTLE = fileURLToPath(
  new URL('../../packages/imaging/src/testing/bottle.jpg', import.meta.url),
);

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** One seller at one phone: what they see and tap, and the API under their token. */
export class Seller {
  readonly requested: string[] = [];
  readonly crashes: string[] = [];
  token = '';

  private constructor(
    readonly page: Page,
    readonly serverUrl: string,
  ) {
    page.context().on('request', (request) => this.requested.push(request.url()));
    page.on('pageerror', (error) => this.crashes.push(error.message));
  }

  static async signIn(phone: BrowserContext, serverUrl: string): Promise<Seller> {
    const seller = new Seller(await phone.newPage(), serverUrl);
    await seller.page.goto('/');
    await seller.tapSignIn();
    return seller;
  }

  async tapSignIn(): Promise<void> {
    const reply = this.page.waitForResponse('**/auth/session');
    await this.tap('Sign in');
    this.token = ((await (await reply).json()) as { token: string }).token;
    await this.control('New product').waitFor();
  }

  /** Screens further down the stack stay in the page, hidden. */
  control(name: Name, role: Role = 'button', within: Page | Locator = this.page): Locator {
    return within.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  tap(name: Name, role?: Role, within?: Locator): Promise<void> {
    return this.control(name, role, within).click();
  }

  type(label: Name, text: string): Promise<void> {
    return this.control(label, 'textbox').fill(text);
  }

  /** Waits until the text is on screen, and fails if it never is. */
  sees(text: Name): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Waits until a picture of this name has loaded. */
  seesPicture(name: Name): Promise<void> {
    return this.control(name, 'img').waitFor();
  }

  async openFromMenu(screen: string): Promise<void> {
    await this.tap('Open menu');
    await this.page.getByLabel(screen, { exact: true }).filter({ visible: true }).first().click();
  }

  /** Taps a button, and returns the job that the app asked for. */
  async startJob(name = 'Generate', within?: Locator): Promise<JobDetail> {
    const reply = this.page.waitForResponse('**/jobs');
    await this.tap(name, 'button', within);
    return (await reply).json() as Promise<JobDetail>;
  }

  async download(button: Name) {
    const arriving = this.page.waitForEvent('download');
    await this.tap(button);
    const file = await arriving;
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
  }

  clipboard(): Promise<string> {
    return this.page.evaluate<string>('navigator.clipboard.readText()');
  }

  async pickFromGallery(file: string | { name: string; mimeType: string; buffer: Buffer }) {
    await this.tap('New product');
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(/gallery/i);
    await (await chooser).setFiles(file);
  }

  async nameProduct(name: string): Promise<UploadReply> {
    await this.type('Product name', name);
    const reply = this.page.waitForResponse('**/assets');
    await this.tap('Create project');
    return (await reply).json() as Promise<UploadReply>;
  }

  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = { authorization: `Bearer ${this.token}`, ...init.headers };
    return fetch(new URL(path, this.serverUrl), { ...init, headers });
  }

  /** A GET, or with a body a POST. */
  async api<Reply>(path: string, body?: object): Promise<Reply> {
    const json = { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
    const post = body && { method: 'POST', ...(body instanceof FormData ? { body } : json) };
    const reply = await this.fetch(path, post);
    if (!reply.ok) throw new Error(`${path}: ${reply.status} ${await reply.text()}`);
    return reply.json() as Promise<Reply>;
  }

  async balance(): Promise<number> {
    return (await this.api<CreditsPage>('/credits')).balance;
  }

  project(id: string): Promise<ProjectDetail> {
    return this.api(`/projects/${id}`);
  }

  async media({ mediaUrl }: Asset): Promise<Buffer> {
    return Buffer.from(await (await this.fetch(mediaUrl)).arrayBuffer());
  }

  /** Sets up by API what another test covers through the app. */
  async addProduct(name = 'Hand wash', photo = BOTTLE): Promise<string> {
    const form = new FormData();
    form.set('name', name);
    form.set('file', new Blob([await readFile(photo)]), 'photo.jpg');
    return (await this.api<UploadReply>('/assets', form)).project.id;
  }

  async addStudioImages(projectId: string, backdrops: string[]): Promise<void> {
    for (const backdrop of backdrops) {
      const request = { tool: 'studio', projectId, params: { backdrop, aspectRatio: '4:5' } };
      await this.settled(await this.api<JobDetail>('/jobs', request as JobRequest));
    }
  }

  async settled(job: JobDetail): Promise<JobDetail> {
    while (!isSettled(job.state)) job = await this.api(`/jobs/${job.id}?seen=${job.state}`);
    return job;
  }

  /** Opens a project as a returning seller would: a restart, then Home, then its row. */
  async openProject(name = 'Hand wash', tool?: string): Promise<void> {
    await this.page.goto('/');
    await this.tap(new RegExp(`^${name},`));
    if (tool) await this.tap(new RegExp(`^${tool},`));
  }
}
