/** `subject` is the Google account id that the Auth emulator accepts in an unsigned ID token. */
export const NEW_SURFER_LOGIN = {
    subject: 'new-surfer',
    label: 'New surfer',
    description: 'Free plan, no spots yet',
};

export const PREMIUM_REGULAR_LOGIN = {
    subject: 'premium-regular',
    label: 'Premium regular',
    description: 'Three spots and a year of sessions',
};

export function createTestIdToken(subject) {
    return JSON.stringify({ sub: subject, email: `${subject}@example.com`, email_verified: true });
}
