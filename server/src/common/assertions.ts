import { ConflictException, NotFoundException } from '@nestjs/common';

import { formatNumber } from './format-number';

export function requireFound<Value>(value: Value | null | undefined, recordName: string): Value {
  if (value === null || value === undefined) throw new NotFoundException(`${recordName} not found`);
  return value;
}

/** Optimistic locking. Without `expectedUpdatedAt`, the last write wins. */
export function assertUnchanged(record: { updatedAt: string }, expectedUpdatedAt?: string): void {
  if (expectedUpdatedAt && Date.parse(expectedUpdatedAt) !== Date.parse(record.updatedAt)) {
    throw new ConflictException('Someone else changed this since you opened it');
  }
}

export function assertWithinLimit(count: number, limit: number, recordsName: string): void {
  if (count > limit) {
    throw new ConflictException(
      `You can keep up to ${formatNumber(limit)} ${recordsName}. Remove one to add another.`,
    );
  }
}
