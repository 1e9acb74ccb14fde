export const DELIVER_PUSHES_TASK = 'deliver_pushes';
export const PURGE_EXPIRED_TASK = 'purge_expired';
export const UNLOCK_STALE_JOBS_TASK = 'unlock_stale_jobs';

/** The payload of a `deliver_pushes` job. It holds no personal data. */
export interface PushBatch {
  exhibitionId: string;
  batchIndex: number;
}
