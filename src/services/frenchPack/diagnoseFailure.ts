import {
  getRequiredFreeBytes,
  MAX_PART_BYTES,
  PackError,
  type PackFailure,
} from '../../domain/pack';
import type { PackServices } from './packServices';

/**
 * Returns the cause of a failed download. The platforms report a full disk and a lost network as
 * generic errors, so both are queried after the failure. Never rejects.
 */
export async function diagnoseFailure(
  { fileStore, downloader }: PackServices,
  error: unknown,
  remainingBytes: number,
): Promise<PackFailure> {
  const failure: PackFailure = error instanceof PackError ? error.failure : { reason: 'storage' };
  const isNetworkFailure = failure.reason === 'server' || failure.reason === 'stalled';
  if (!isNetworkFailure && failure.reason !== 'storage') return failure;
  try {
    if (isNetworkFailure && !(await downloader.isOnline())) return { reason: 'offline' };
    if ((await fileStore.getFreeBytes()) < MAX_PART_BYTES) {
      return { reason: 'low_storage', bytesNeeded: getRequiredFreeBytes(remainingBytes) };
    }
    return failure;
  } catch {
    return failure;
  }
}
