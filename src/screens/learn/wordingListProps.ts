import type { Wording } from '../../domain/content';

/** FlatList settings that keep each render batch short and few rows mounted on a slow phone. */
export const WORDING_LIST_PROPS = {
  keyExtractor: ({ phrase }: Wording) => phrase.id,
  initialNumToRender: 4,
  maxToRenderPerBatch: 1,
  updateCellsBatchingPeriod: 16,
  windowSize: 3,
};
