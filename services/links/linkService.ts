export interface LinkService {
  /** Rejects when no app can open `url`, such as a `tel:` link on a device without a dialler. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
