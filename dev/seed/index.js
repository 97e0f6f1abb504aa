import { NEW_SURFER_LOGIN, PREMIUM_REGULAR_LOGIN } from '../testLogins.js';
import { seedRegularSurfer } from './regularSurfer.js';
import { createTestUser } from './testUsers.js';

export { getEmulatorFirestore } from '../functions/emulatorApp.js';
export { createTestUser, seedRegularSurfer };

/** Seeds both test logins. `fetch` must serve the same conditions as the functions' provider. */
export async function seedTestLogins({ clock, fetch }) {
    await createTestUser(NEW_SURFER_LOGIN.subject);
    await seedRegularSurfer({ subject: PREMIUM_REGULAR_LOGIN.subject, clock, fetch });
}
