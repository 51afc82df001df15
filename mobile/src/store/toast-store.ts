import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The app's host and one for each open modal, topmost first. */
  hostIds: string[];
  /** The hosts that were already mounted when `toast` was raised. The first one shows it. */
  eligibleHostIds: string[];
}

const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [], eligibleHostIds: [] }));

export function showToast(toast: Toast): void {
  useToastStore.setState(({ hostIds }) => ({ toast, eligibleHostIds: hostIds }));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns a function that removes the host, whose toast then moves to the host under it. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [hostId, ...hostIds] }));
  return () =>
    useToastStore.setState(({ hostIds, eligibleHostIds }) => ({
      hostIds: hostIds.filter(id => id !== hostId),
      eligibleHostIds: eligibleHostIds.filter(id => id !== hostId),
    }));
}

export function useHostedToast(hostId: string): Toast | null {
  return useToastStore(({ toast, eligibleHostIds }) =>
    eligibleHostIds[0] === hostId ? toast : null,
  );
}
