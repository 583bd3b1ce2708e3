import { buildWebApp } from './web-app';

// npm runs this before it packs, and when it installs from git, so that both carry the web app.
await buildWebApp();
