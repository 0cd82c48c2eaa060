import type { Clock } from '../../src/services/clock';

interface Timer {
  dueTime: number;
  callback: () => void;
}

export interface ManualClock extends Clock {
  /** Moves the time forward and calls the timers that become due, earliest first. */
  advanceTime(durationMs: number): void;
  /** Returns the remaining delay of each running timer, shortest first. */
  getTimerDelays(): number[];
}

/** `startTime` is in epoch milliseconds. */
export function createManualClock(startTime: number): ManualClock {
  const timers = new Set<Timer>();
  let time = startTime;

  const getSortedTimers = () => [...timers].sort((first, second) => first.dueTime - second.dueTime);

  return {
    getTime: () => time,
    getTimerDelays: () => getSortedTimers().map((timer) => timer.dueTime - time),
    startTimer(delayMs, callback) {
      const timer = { dueTime: time + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endTime = time + durationMs;
      let [timer] = getSortedTimers();
      while (timer !== undefined && timer.dueTime <= endTime) {
        timers.delete(timer);
        time = timer.dueTime;
        timer.callback();
        [timer] = getSortedTimers();
      }
      time = endTime;
    },
  };
}
