import type { TFunction } from 'i18next';

import { ESTIMATED_PACK_BYTES } from '../../data/packSize';
import type { PackFailure } from '../../domain/pack';
import type { PackStatus } from '../../store/packStore';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up, so that a stated size is always enough. */
export function toMegabytes(byteCount: number): number {
  return Math.ceil(byteCount / BYTES_PER_MEGABYTE);
}

export function getPackMegabytes({ bytesTotal }: PackStatus): number {
  return toMegabytes(bytesTotal || ESTIMATED_PACK_BYTES);
}

export function getStatusText(t: TFunction, { state, isUpdateAvailable }: PackStatus): string {
  return t(`pack.status.${state === 'ready' && isUpdateAvailable ? 'updateAvailable' : state}`);
}

export function getFailureText(t: TFunction, failure: PackFailure): string {
  return failure.reason === 'low_storage'
    ? t('pack.failures.low_storage', { size: toMegabytes(failure.bytesNeeded) })
    : t(`pack.failures.${failure.reason}`);
}
