/** The part of expo-file-system that the adapters call, on Node's file system. */
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

class Entry {
  constructor(parent, name = '') {
    this.path = path.join(fileURLToPath(parent.uri ?? parent), name);
    this.uri = pathToFileURL(this.path).href;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent }) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  write(text) {
    fs.writeFileSync(this.path, text);
  }

  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }

  async move(destination, { overwrite }) {
    if (destination.exists && !overwrite) {
      throw new Error(`destination exists: uri=${destination.uri}`);
    }
    await fs.promises.rename(this.path, destination.path);
  }
}

/** Each test sets `cache` to the uri of a temporary directory. */
export const Paths = { cache: null };
