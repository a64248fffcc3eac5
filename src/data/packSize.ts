/** The size shown before the manifest is known. A test keeps it within 10% of packs/fr/. */
export const ESTIMATED_PACK_BYTES = 37_000_000;
