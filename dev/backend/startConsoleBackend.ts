import { userInfo } from 'node:os';
import { IMAGE_UPSTREAMS } from '../../server/src/images/imageUpstreams';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './localDatabase';
import { startDevBackend, type DevBackend } from './startDevBackend';
import type { ReceivedMail } from './startSmtpServer';

function printMail({ recipients, content }: ReceivedMail): void {
  console.log(`\nMail to ${recipients.join(', ')}: ${content.subject}\n\n${content.text}`);
}

function printDatabaseHelp(error: NodeJS.ErrnoException): void {
  console.warn(`
The backend is off, because PostgreSQL is unreachable: ${error.message || error.code}
The app still starts, without Pro, the feedback form, the map download and content updates.
To fix it, start PostgreSQL, name a role that may create databases, and run "npm run dev" again:
  export DATABASE_URL=postgres://${userInfo().username}:PASSWORD@127.0.0.1:5432/runeside
To create that role on Debian or Ubuntu:
  sudo -u postgres createuser --createdb --pwprompt ${userInfo().username}`);
}

/** The backend of `npm run dev`, which prints each mail. Resolves to null without PostgreSQL. */
export async function startConsoleBackend(port: number): Promise<DevBackend | null> {
  try {
    await createDatabaseIfMissing(DEV_DATABASE_URL);
  } catch (error) {
    printDatabaseHelp(error as NodeJS.ErrnoException);
    return null;
  }
  return startDevBackend({
    port,
    databaseUrl: DEV_DATABASE_URL,
    // Only a phone and the `--live` preview request images from the backend.
    imageUpstreams: IMAGE_UPSTREAMS,
    onMail: printMail,
    onCheckoutCreated: (url) => console.log(`\nTest checkout; open it again to refund: ${url}`),
  });
}
