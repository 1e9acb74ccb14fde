import { formatTime } from '../dates';
import { getLeg, type Problem, type Stop } from './problem';
import { type RouteState, takeBreak, visitStop } from './simulation';

function getBookingReason(stop: Stop, entryTime: number, arrivalTime: number): string | null {
  const booking = `Booked for ${formatTime(entryTime)}`;
  if (entryTime < stop.openTime) return `${booking}, but opens at ${formatTime(stop.openTime)}`;
  if (entryTime < arrivalTime) return `${booking}, before you could arrive`;
  return null;
}

/** Explains why `stop` is not in the route, by trying it as the next visit after `state`. */
export function getUnscheduledReason(problem: Problem, state: RouteState, stop: Stop): string {
  const arrivalTime = state.time + getLeg(state.location, stop).legMinutes;
  const bookingReason =
    stop.entryTime === null ? null : getBookingReason(stop, stop.entryTime, arrivalTime);
  if (bookingReason) return bookingReason;

  const visitStart = Math.max(arrivalTime, stop.earliestStart);
  const visitEnd = visitStart + stop.visitMinutes;
  if (visitEnd > stop.closeTime) {
    return `Closes at ${formatTime(stop.closeTime)}, before you could finish`;
  }
  if (visitStart > stop.lastAdmissionTime) {
    return stop.lastAdmissionTime < stop.openTime
      ? `Last admission is before it opens at ${formatTime(stop.openTime)}`
      : `Last admission is at ${formatTime(stop.lastAdmissionTime)}, before you could get in`;
  }
  if (visitEnd > problem.finishTime) {
    return `Would end after your ${formatTime(problem.finishTime)} finish time`;
  }
  const fitsAroundBreak = visitStop(state, stop) ?? visitStop(takeBreak(state), stop);
  if (state.pendingBreak && !fitsAroundBreak) {
    return `No time left around your ${state.pendingBreak.durationMinutes}-minute break`;
  }
  return 'No time left between your other stops';
}
