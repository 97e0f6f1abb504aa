import { expect } from '@playwright/test';

/** Operates the app as a surfer does, through accessible roles and names. */
export class AppDriver {
    constructor(page, uid) {
        this.page = page;
        this.uid = uid;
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

    async signIn() {
        await this.pressButton('Continue with Google');
        await this.chooseOption('Test surfer');
    }

    /** Fills in Add Spot, which must be open, from the first search result. */
    async dropPinAt(placeName) {
        await this.fillField('Search places', placeName);
        await this.getButton(new RegExp(`^${placeName}, `))
            .first()
            .click();
    }

    async addSpot(placeName) {
        await this.dropPinAt(placeName);
        await this.pressButton('Save spot');
        await expect(this.getSpotCard(placeName)).toBeVisible();
    }

    getSpotCard(spotName) {
        return this.getButton(new RegExp(`^${spotName}, `));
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

    setOffline(isOffline) {
        return this.page.context().setOffline(isOffline);
    }
}
