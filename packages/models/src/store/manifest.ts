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
  outline: {
    repo: 'facebook/sam2.1-hiera-tiny',
    revision: 'de431c4043854a71d8101e17995dfe596bf101a5',
    files: {
      [WEIGHTS_FILE]: {
        bytes: 155_908_064,
        sha256: '48c14467e5cf9e51870511feb72c89688e82dd74523142c0538b663e193ac2a7',
      },
    },
  },
  match: {
    repo: 'google/siglip-base-patch16-224',
    revision: '7fd15f0689c79d79e38b1c2e2e2370a7bf2761ed',
    files: {
      [WEIGHTS_FILE]: {
        bytes: 812_672_320,
        sha256: '2c63cb7d1f2e95ba501893cbb8faeb4ea9a3af295498d35097126228659c2af8',
      },
      'tokenizer.json': {
        bytes: 2_399_357,
        sha256: 'c6e405cb7c670d56636a9402c81023a55bc6c3c53d89cf02b92f5c5005bfe920',
      },
      'tokenizer_config.json': {
        bytes: 711,
        sha256: 'd6423dae508cc3a129d22ea443841c111832a1a73125b8f25ea8736951698bcb',
      },
    },
  },
  read: {
    repo: 'HuggingFaceTB/SmolVLM-500M-Instruct',
    revision: '753c1752602b5e739af7a7fa6947a635051897a3',
    files: {
      [WEIGHTS_FILE]: {
        bytes: 1_015_025_832,
        sha256: 'd05b567eeaf534e83d375551f068ed57b5f52d37c657197f644af5ef9db091a2',
      },
      'tokenizer.json': {
        bytes: 3_548_256,
        sha256: '5ece781dc8d2b2f3e2f289ca0ae50b17cfc27dd27bfe7971bb8241e0b964331a',
      },
      'tokenizer_config.json': {
        bytes: 28_336,
        sha256: '8a68fb58021bc3df79d70f3d5fa79d2e709083872be1f6965cc9bcd12f3ba66a',
      },
    },
  },
} satisfies Record<string, PinnedModel>;
