import { computeDistanceKm } from '@swellback/domain';
import { expect, test } from './support/test.js';

test('a spot found by search is saved and gets a forecast', async ({ app, account }) => {
    await app.signIn();
    await app.addSpot('Supertubos');
    await app.expectForecastOnCard('Supertubos');
    await account.expectDocuments('spots', [{ name: 'Supertubos', timezone: 'Europe/Lisbon' }]);
});

test('acceptance check 2: an inland pin is refused', async ({ app, account, page }) => {
    await app.signIn();
    const map = page.getByTestId('spot-map');
    const { width, height } = await map.boundingBox();
    // In the initial world view this is 20° N 5° E, in the Sahara.
    await map.click({ position: { x: width * 0.75, y: height / 2 } });
    await app.fillField('Name', 'Dunes');
    await app.pressButton('Save spot');
    await app.expectText('No ocean data near this point');
    await account.expectDocuments('spots', []);
});

test('dragging the arrow sets the facing direction', async ({ app, account, page, spot }) => {
    await app.openSpotEditor(spot.name);
    await app.getByRole('slider', 'Facing direction').hover();
    const map = await page.getByTestId('spot-map').boundingBox();
    await page.mouse.down();
    await page.mouse.move(map.x + map.width / 2, map.y + map.height / 2 + 150, { steps: 20 });
    await page.mouse.up();
    await app.expectText(/^Faces S \d+°$/);
    await app.pressButton('Save spot');
    await account.expectDocuments('spots', [{ facingDeg: expect.closeTo(180, -1), lat: spot.lat }]);
});

test('renaming a spot shows the new name', async ({ app, account, spot }) => {
    await app.openSpotEditor(spot.name);
    await app.fillField('Name', 'Home break');
    await app.pressButton('Save spot');
    await expect(app.getHeading('Home break')).toBeVisible();
    await account.expectDocuments('spots', [{ name: 'Home break' }]);
});

test('a move over 2 km warns first, and past conditions stay', async ({ app, account, spot }) => {
    const { snapshot } = await account.addSession(spot);
    await app.openSpotEditor(spot.name);
    await app.dropPinAt('Nazaré');
    await app.pressButton('Save spot');
    await app.expectText('The pin has moved more than 2 km');
    await account.expectDocuments('spots', [{ lat: spot.lat, lon: spot.lon }]);

    await app.pressButton('Move spot');
    await expect(app.getButton('Edit spot')).toBeVisible();
    const [movedSpot] = await account.listDocuments('spots');
    expect(computeDistanceKm(spot, movedSpot)).toBeGreaterThan(2);
    await account.expectDocuments('sessions', [{ snapshot }]);
});

test('deleting a spot removes its sessions and alert rule', async ({ app, account, spot }) => {
    await account.addSession(spot);
    await account.addSession(spot);
    await app.openSpotEditor(spot.name);
    await app.pressButton('Delete');
    await app.expectText('Its alerts and 2 sessions go with it');
    await app.pressButton('Delete spot');
    await app.expectText('Add your first spot');
    for (const collectionName of ['spots', 'sessions', 'alertRules']) {
        await account.expectDocuments(collectionName, []);
    }
});
