import type { Settings } from './settings';

/** What the developer panel can do. Browser tests reach it as `wardmarkControls`. */
export interface Controls {
  updateSettings(changes: Partial<Settings>): void;
  signIn(email: string): Promise<void>;
}

declare global {
  var wardmarkControls: Controls | undefined;
}
