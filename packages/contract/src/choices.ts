export const aspectRatios = ['1:1', '4:5', '9:16', '16:9'] as const;

export const cameraAngles = ['eyeLevel', 'above', 'flatLay'] as const;

export const marketplaces = ['amazon', 'etsy', 'ebay', 'shopify'] as const;
