export interface NetworkMonitor {
  isConnected(): boolean;
  subscribe(listener: () => void): () => void;
}
