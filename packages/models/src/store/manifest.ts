export interface PinnedFile {
  bytes: number;
  sha256: string;
}

/** A Hugging Face repository at one commit, and the files that are needed from it. */
export interface PinnedModel {
  repo: string;
  revision: string;
  files: Record<string, PinnedFile>;
}

export const WEIGHTS_FILE = 'model.safetensors';

/** Every model that the product runs. All are under the Apache 2.0 licence. */
export const manifest = {
  find: {
    repo: 'facebook/dinov2-small',
    revision: 'ed25f3a31f01632728cabb09d1542f84ab7b0056',
    files: {
      [WEIGHTS_FILE]: {
        bytes: 88_249_960,
        sha256: 'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1',
      },
    },
  },
} satisfies Record<string, PinnedModel>;
