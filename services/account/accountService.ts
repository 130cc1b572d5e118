export interface AccountService {
  /** Deletes the user's documents and Auth user on the server. It is safe to repeat. */
  deleteAccount(): Promise<void>;
}
