// "Sync now", and the background task: records first, because a file can only follow its record.
interface Runnable {
  runToEnd(): Promise<void>;
}

export async function sendEverything({ sync, uploads }: { sync: Runnable; uploads: Runnable }) {
  await sync.runToEnd();
  await uploads.runToEnd();
}
