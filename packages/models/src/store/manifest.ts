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
  outline: process.env.SM
    ? {
        repo: 'facebook/sam2.1-hiera-small',
        revision: 'ee5bba1d82bb8749febdf90f45e84b687142ba03',
        files: {
          [WEIGHTS_FILE]: {
            bytes: 184_305_280,
            sha256: '0a4067b11ce1e23d5229203f11c718a823060d15a4b23fa2372a7d4b77cbbc60',
          },
        },
      }
    : {
        repo: 'facebook/sam2.1-hiera-tiny',
        revision: 'de431c4043854a71d8101e17995dfe596bf101a5',
        files: {
          [WEIGHTS_FILE]: {
            bytes: 155_908_064,
            sha256: '48c14467e5cf9e51870511feb72c89688e82dd74523142c0538b663e193ac2a7',
          },
        },
      },
} satisfies Record<string, PinnedModel>;
