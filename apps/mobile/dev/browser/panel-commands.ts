type PanelCommand = 'restartApp' | 'approvePurchase';

// A channel does not receive its own messages, so the panel's document ignores its commands.
const channel = new BroadcastChannel('panel-commands');

export function sendPanelCommand(command: PanelCommand): void {
  channel.postMessage(command);
}

export function subscribeToPanelCommands(handlers: Record<PanelCommand, () => void>): void {
  channel.addEventListener('message', (event: MessageEvent<PanelCommand>) =>
    handlers[event.data](),
  );
}
