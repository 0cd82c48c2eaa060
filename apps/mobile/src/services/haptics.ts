export interface Haptics {
  notifySuccess(): void;
}
