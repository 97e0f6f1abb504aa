import memoize from 'lodash/memoize.js';
import { getEmulatorAuth } from '../functions/emulatorApp.js';
import { createTestIdToken } from '../testLogins.js';

/** Creates, once, the auth user, with `subject` as its uid, that the subject's test ID token signs in. */
export const createTestUser = memoize(async (subject) => {
    const { email } = JSON.parse(createTestIdToken(subject));
    const providerData = [{ providerId: 'google.com', uid: subject, email }];
    const { errors } = await getEmulatorAuth().importUsers([
        { uid: subject, email, emailVerified: true, providerData },
    ]);
    if (errors.length > 0) {
        throw errors[0].error;
    }
    return { uid: subject };
});
