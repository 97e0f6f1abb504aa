/** A test keeps PRIVACY_POLICY.md, the copy that store listings link to, identical to this. */
export const PRIVACY_POLICY = {
    overline: 'Last updated January 2027',
    title: 'Privacy policy',
    sections: [
        {
            heading: 'What we store',
            text: 'Your spots, sessions, alert settings and alerts, your units, time zone and plan, and a notification token if you allow notifications. Signing in gives us an account identifier; Google also shares your name, email address and profile picture, which stay with the sign-in record.',
        },
        {
            heading: 'Who can see it',
            text: 'No other user can see your spots or sessions. Swellback has no advertising and no analytics, and we don’t sell your data.',
        },
        {
            heading: 'Your location',
            text: 'Location access is optional and only centres the map. We store the pins you save, never your phone’s position.',
        },
        {
            heading: 'Services we use',
            text: 'Google Firebase handles sign-in and stores your data. Google Maps or Apple Maps draws the map. Our server asks Open-Meteo for the conditions at your spots, without saying who you are.',
        },
        {
            heading: 'Export and deletion',
            text: 'Settings lets you export every session and delete your account. Deleting erases your data from our database and from the phone you delete it on. Signing out leaves a copy on the phone, which only your account can open.',
        },
    ],
};
