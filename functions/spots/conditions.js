import { getRuleReference } from '../alerts/alertRules.js';
import { evaluateAlertRule } from '../alerts/evaluateAlertRule.js';
import { parseDocument } from '../database.js';
import { readOwnSpot } from './ownership.js';

async function evaluateAfterRefresh(services, { user, spot, forecast }) {
    try {
        const rule = parseDocument(await getRuleReference(services.firestore, spot.id).get());
        if (rule?.enabled) {
            await evaluateAlertRule(services, { user, spot, rule, loadForecast: () => forecast });
        }
    } catch (error) {
        // The caller still gets the forecast, and the rule keeps its scheduled evaluation.
        services.logger.error(
            `Alert evaluation after a refresh failed for spotId ${spot.id}`,
            error,
        );
    }
}

export async function getForecast(services, user, { spotId }) {
    const spot = await readOwnSpot(services.firestore, user.uid, spotId);
    const forecast = await services.forecastService.getForecast(spot);
    await evaluateAfterRefresh(services, { user, spot, forecast });
    return forecast;
}

export async function getSnapshots({ firestore, forecastService }, { uid }, { spotId, times }) {
    const spot = await readOwnSpot(firestore, uid, spotId);
    return { snapshots: await forecastService.getSnapshots(spot, times) };
}
