import { initConnection } from 'expo-iap';
import pTimeout from 'p-timeout';

const QUERY_TIMEOUT_MS = 10_000;

async function openConnection(): Promise<void> {
  const isConnected = await pTimeout(initConnection(), { milliseconds: QUERY_TIMEOUT_MS });
  if (!isConnected) throw new Error('initConnection resolved to false: payments are restricted');
}

/** The billing connection. It opens on first use, and again after a failure. */
export class StoreConnection {
  private connection: Promise<void> | null = null;

  async connect(): Promise<void> {
    this.connection ??= openConnection();
    try {
      await this.connection;
    } catch (error) {
      this.reset();
      throw error;
    }
  }

  reset(): void {
    this.connection = null;
  }

  /** Rejects after a timeout, so `query` must not wait for the user. */
  async runQuery<Result>(query: () => Promise<Result>): Promise<Result> {
    await this.connect();
    try {
      return await pTimeout(query(), { milliseconds: QUERY_TIMEOUT_MS });
    } catch (error) {
      this.reset();
      throw error;
    }
  }
}
