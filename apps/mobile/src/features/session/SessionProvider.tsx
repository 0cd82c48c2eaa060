import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { saveEntitlement } from '../../database/entitlement-repository';
import { useServices } from '../../services/services-context';
import type { SessionState } from './observe-session';
import {
  EventContext,
  HouseholdsContext,
  IsUnlockedContext,
  SessionContext,
  SyncStatusContext,
  type Session,
} from './session-context';

/** Fetches replies and completed purchases at launch and on each return to the foreground. */
function useForegroundRefresh({ database, syncEngine }: Session): void {
  const { purchases } = useServices();

  useEffect(() => {
    function refreshData(): void {
      void syncEngine.requestSync();
      void purchases.deliverOwnedPurchases();
    }

    const unsubscribeFromPurchases = purchases.subscribeToPurchases((transactionId) =>
      saveEntitlement(database, transactionId),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshData();
    });
    refreshData();
    return () => {
      unsubscribeFromPurchases();
      appStateSubscription.remove();
    };
  }, [database, purchases, syncEngine]);
}

export function SessionProvider({
  state,
  children,
}: PropsWithChildren<{ state: SessionState }>): ReactElement {
  useForegroundRefresh(state.session);
  return (
    <SessionContext value={state.session}>
      <EventContext value={state.event}>
        <HouseholdsContext value={state.households}>
          <IsUnlockedContext value={state.isUnlocked}>
            <SyncStatusContext value={state.syncStatus}>{children}</SyncStatusContext>
          </IsUnlockedContext>
        </HouseholdsContext>
      </EventContext>
    </SessionContext>
  );
}
