// What an operator decides about one running server.
export interface Settings {
  mode: "trial" | "production";
  /** Holds media, and in trial mode the embedded database. */
  dataDir: string;
  /** Without it, the embedded database is used. */
  databaseUrl?: string;
  /** Tokens, cursors and keys all derive from it. */
  secret: string;
  /** The address that mailed links lead to. */
  publicUrl: string;
  /** Without it, mail is printed in the terminal. */
  smtpUrl?: string;
  mailFrom: string;
  /** Off, only an invited address gets an account, and nobody makes a company. */
  openSignUp: boolean;
  testStore: boolean;
  /** Whether the server prints reports for the browser app. */
  browserPrinting: boolean;
  /** Whom owners ask for unlocks, where no store is on. */
  billingContact?: string;
  termsUrl?: string;
  privacyUrl?: string;
  /** The addresses of the reverse proxies whose forwarded headers are believed. */
  trustProxy: string | false;
  /** Sign-ups and mails that one network address may ask for in 15 minutes. */
  mailsPerCaller: number;
  /** Bytes of files that one company may store, before and after it has paid for or been granted anything. */
  storageQuota: { free: number; paid: number };
  /** The same for its records. */
  recordQuota: { free: number; paid: number };
  /** Bytes of the disk that uploads leave free. Without it, 1 GB, or a tenth of a small disk. */
  diskReserve?: number;
  logLevel: "silent" | "warn" | "info";
}
