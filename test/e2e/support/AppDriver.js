import { expect } from '@playwright/test';
import { ALL_SERVICES, BackendNetwork } from './BackendNetwork.js';

/** Operates the app as a surfer does, through accessible roles and names. */
export class AppDriver {
    constructor(page, uid) {
        this.page = page;
        this.uid = uid;
        this.network = new BackendNetwork(page);
    }

    getByRole(role, name) {
        return this.page.getByRole(role, { name, exact: true });
    }

    getButton(name) {
        return this.getByRole('button', name);
    }

    getHeading(name) {
        return this.getByRole('heading', name);
    }

    /** Covered screens stay mounted, so only visible text counts. */
    getText(text) {
        return this.page.getByText(text).filter({ visible: true });
    }

    /** Presses the last match, which is a dialog's button when the screen has one of the same name. */
    pressButton(name) {
        return this.getButton(name).last().click();
    }

    openTab(name) {
        return this.getByRole('tab', name).click();
    }

    chooseOption(name) {
        return this.getByRole('radio', name).click();
    }

    fillField(label, text) {
        return this.getByRole('textbox', label).fill(text);
    }

    /** `fraction` runs from 0 at the slider's minimum to 1 at its maximum. */
    async moveSlider(label, fraction) {
        const slider = this.getByRole('slider', label);
        const { width, height } = await slider.boundingBox();
        await slider.click({ position: { x: 1 + fraction * (width - 2), y: height / 2 } });
    }

    async pickDateTime(label, value) {
        await this.pressButton(new RegExp(`^${label}, `));
        await this.page.getByTestId('picker-input').fill(value);
        await this.pressButton('Done');
    }

    async signIn(loginLabel = 'Test surfer') {
        await this.pressButton('Continue with Google');
        await this.chooseOption(loginLabel);
        await expect(this.getHeading('Test logins')).toBeHidden();
    }

    async signOut() {
        await this.openSetting('Sign out');
        await expect(this.getHeading('Sign out?')).toBeVisible();
        await this.pressButton('Sign out');
        await expect(this.getButton('Continue with Google')).toBeVisible();
    }

    async openSetting(name) {
        await this.openTab('Settings');
        await this.pressButton(name);
    }

    expectText(text) {
        return expect(this.getText(text).first()).toBeVisible();
    }

    /** Fills in Add Spot, which must be open, from the first search result. */
    async dropPinAt(placeName) {
        await this.fillField('Search places', placeName);
        await this.getButton(new RegExp(`^${placeName}, `))
            .first()
            .click();
    }

    /** Saves a new spot whose arrow has not been moved. */
    async saveSpotFacingWest() {
        await this.pressButton('Save spot');
        await this.pressButton('Yes, it faces west');
    }

    async addSpot(placeName) {
        await this.dropPinAt(placeName);
        await this.saveSpotFacingWest();
        await expect(this.getSpotCard(placeName)).toBeVisible();
    }

    getSpotCard(spotName) {
        return this.getButton(new RegExp(`^${spotName}, `));
    }

    expectForecastOnCard(spotName) {
        return expect(this.getSpotCard(spotName)).toHaveAccessibleName(/waves \d/);
    }

    openForecast(spotName) {
        return this.getSpotCard(spotName).click();
    }

    async openSpotEditor(spotName) {
        await this.openForecast(spotName);
        await this.pressButton('Edit spot');
    }

    getHourColumns() {
        return this.page.getByTestId('hour-column');
    }

    /** `dayAndTime` is local to the spot, such as 'Thursday 10:00'. */
    getHourColumn(dayAndTime) {
        return this.getButton(new RegExp(`^${dayAndTime}, `));
    }

    getAlertToggle(spotName) {
        return this.getByRole('switch', `Alerts for ${spotName}`);
    }

    async enableAlert(spotName) {
        await this.openTab('Alerts');
        await this.getAlertToggle(spotName).click();
        await expect(this.getAlertToggle(spotName)).toBeChecked();
    }

    getNotification() {
        return this.getButton(/^Notification: /);
    }

    getSessionRows() {
        return this.getButton(/^\d+ \w+ \d{4}, .+, rated \d+, /);
    }

    async openNewestSession() {
        await this.openTab('History');
        await this.getSessionRows().first().click();
    }

    async editNewestSession() {
        await this.openNewestSession();
        await this.pressButton('Edit session');
    }

    async deleteNewestSession() {
        await this.openNewestSession();
        await this.pressButton('Delete session');
        await this.pressButton('Delete');
    }

    expectReadySnapshot() {
        return this.expectText(/Waves: .+ · Wind: .+ · Tide: .+/);
    }

    rateSession(rating) {
        return this.moveSlider('Rating', (rating - 1) / 9);
    }

    /** Opens Log Session from the current screen, fills it in and presses Save. */
    async logSession({ rating, date, startTime, notes }) {
        await this.pressButton('Log session');
        await this.rateSession(rating);
        if (date) {
            await this.pickDateTime('Date', date);
        }
        if (startTime) {
            await this.pickDateTime('Start', startTime);
        }
        if (notes) {
            await this.fillField('Notes', notes);
        }
        await this.pressButton('Save session');
    }

    /** Disconnects, logs the session and waits until it is stored on the device. */
    async logSessionOffline(input) {
        await this.setOffline(true);
        await this.logSession(input);
        await this.expectText('Waiting for a connection');
    }

    async pickCsvFile(text, name = 'surf-diary.csv') {
        const fileChooser = this.page.waitForEvent('filechooser');
        await this.pressButton(/^Choose (a|another) file$/);
        await (
            await fileChooser
        ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
    }

    async configureFake(groupTitle, value) {
        await this.pressButton('Open the dev panel');
        await this.getByRole('radiogroup', groupTitle).getByRole('radio', { name: value }).click();
        await this.pressButton('Done');
    }

    /** Kills the app and opens it again. */
    async restartApp() {
        await this.page.goto('/');
        await expect(this.getButton('Open the dev panel')).toBeVisible();
    }

    /** A browser needs its network to load the app, so only the backend is refused meanwhile. */
    async restartAppOffline() {
        await this.page.goto('about:blank');
        await this.network.refuseRequests(ALL_SERVICES);
        await this.setOffline(false);
        await this.restartApp();
        await this.setOffline(true);
        await this.network.restoreServices();
    }

    /** Taps above the open sheet. The backdrop's own corners lie outside the viewport. */
    async closeSheet() {
        await expect(this.getButton('Close')).toBeVisible();
        await this.page.mouse.click(20, 30);
        await expect(this.getButton('Close')).toBeHidden();
    }

    setOffline(isOffline) {
        return this.page.context().setOffline(isOffline);
    }
}
