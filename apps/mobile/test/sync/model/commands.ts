import fc from 'fast-check';
import {
  dropRequest,
  dropResponse,
  forwardRequest,
  respondWithError,
  runBeforeResponse,
  type Interceptor,
} from '../support/test-network';
import * as actions from './actions';
import type { Simulation } from './simulation';

// Commands are plain data, so that fast-check can shrink and print them.
export interface Command {
  action: keyof typeof actions;
  index: number;
  /** What happens to each of the phone's requests, in order. Without it, the phone is offline. */
  faults?: string[];
  /** Runs while the response to the first request with the fault `slowResponse` is in transit. */
  concurrentCommand?: Command;
}

function chooseByWeight(weights: Record<string, number>) {
  const options = Object.entries(weights).map(([name, weight]) => ({
    arbitrary: fc.constant(name),
    weight,
  }));
  return fc.oneof({ withCrossShrink: true }, ...options);
}

const indexArbitrary = fc.nat(59);

const faultArbitrary = chooseByWeight({
  none: 6,
  slowResponse: 3,
  droppedRequest: 1,
  droppedResponse: 1,
  delayedRequest: 2,
  delayedDuplicate: 2,
  serviceUnavailable: 1,
});

const offlineCommandArbitrary = fc.record({
  action: chooseByWeight({
    addHousehold: 2,
    renameGuest: 3,
    removeHousehold: 1,
    editEvent: 2,
    submitReply: 4,
    deliverDelayedRequest: 2,
  }),
  index: indexArbitrary,
});

const onlineCommandArbitrary = fc.record({
  action: chooseByWeight({ runSync: 2, shareLink: 3, replaceLink: 2 }),
  index: indexArbitrary,
  faults: fc.array(faultArbitrary, { maxLength: 8 }),
  concurrentCommand: offlineCommandArbitrary,
});

const lifecycleCommandArbitrary = fc.record({
  action: chooseByWeight({ restartApp: 1, createBackup: 2, restoreOnNewPhone: 1 }),
  index: indexArbitrary,
});

export const commandSequenceArbitrary = fc.array(
  fc.oneof(
    { arbitrary: offlineCommandArbitrary, weight: 4 },
    { arbitrary: onlineCommandArbitrary, weight: 3 },
    { arbitrary: lifecycleCommandArbitrary, weight: 1 },
  ),
  { maxLength: 80, size: 'max' },
);

function createFaultInterceptor(simulation: Simulation, command: Command): Interceptor {
  const { network } = simulation.phone;
  const remainingFaults = [...command.faults];
  const remainingCommands = [command.concurrentCommand];
  const interceptors: Record<string, Interceptor> = {
    none: forwardRequest,
    slowResponse: runBeforeResponse(async () => {
      const nextCommand = remainingCommands.shift();
      if (nextCommand) await actions[nextCommand.action](simulation, nextCommand.index);
    }),
    droppedRequest: dropRequest,
    droppedResponse: dropResponse,
    delayedRequest: network.delayRequest,
    delayedDuplicate: (sendRequest) => {
      network.delayedRequests.push(sendRequest);
      return sendRequest();
    },
    serviceUnavailable: respondWithError(503, 'database_unavailable'),
  };
  return (sendRequest) => interceptors[remainingFaults.shift() ?? 'none'](sendRequest);
}

export async function runCommand(simulation: Simulation, command: Command) {
  if (command.faults !== undefined) {
    simulation.phone.network.interceptor = createFaultInterceptor(simulation, command);
  }
  await actions[command.action](simulation, command.index);
  // The app requests a sync after every action. This one fails, and ends any background run.
  simulation.phone.network.disconnect();
  await simulation.phone.runSync();
}
