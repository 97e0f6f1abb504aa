import { jest } from '@jest/globals';
import { buildSpot } from '../../support/fixtures.js';

test('the tide database is loaded only to resolve a tide model', async () => {
    const loadDatabase = jest.fn(() => ({ near: () => [] }));
    jest.unstable_mockModule('@neaps/tide-database', loadDatabase);
    const { createTestService } = await import('./testService.js');
    const { findStationModel } = await import('../../../functions/forecast/tides/stations.js');
    const spot = buildSpot();

    await createTestService().service.getForecast(spot);
    expect(loadDatabase).not.toHaveBeenCalled();

    await findStationModel({ ...spot, fittedModel: spot.tideModel, startMs: 0 });
    expect(loadDatabase).toHaveBeenCalled();
});
