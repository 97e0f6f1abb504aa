// AsyncStorage's content in storage version 1. Installed apps hold data of this shape, so never
// edit it: a new version adds a migration and a fixture of its own.
export const VERSION_1_STORAGE = Object.freeze({
    'swellback/signedInUid': 'user-1',
    'swellback/v1/user-1/users':
        '{"user-1":{"uid":"user-1","createdAt":"2025-01-01T00:00:00.000Z","units":{"height":"ft","speed":"kn"},"timezone":"Europe/Lisbon","uses24HourClock":true,"plan":"free","planExpiresAt":null,"activeSpotIds":["spot-1"],"hasChosenActiveSpots":false,"pushToken":null}}',
    'swellback/v1/user-1/spots':
        '{"spot-1":{"id":"spot-1","uid":"user-1","name":"Supertubos","notes":"","lat":39.3355,"lon":-9.3782,"facingDeg":270,"gridLat":39.2917,"gridLon":-9.375,"timezone":"Europe/Lisbon","tideModel":{"kind":"station","name":"Peniche","distanceKm":2,"attribution":"Test harmonics","constituents":[{"name":"M2","amplitude":1,"phase":65}],"offsets":null,"datumOffsetM":2},"createdAt":"2025-01-01T00:00:00.000Z"}}',
    'swellback/v1/user-1/alertRules':
        '{"spot-1":{"spotId":"spot-1","uid":"user-1","enabled":true,"minScore":75,"quietStart":"22:00","quietEnd":"06:00","includesPredictedDays":false,"lastSentFor":"2026-01-15","nextEvaluationAt":"2026-01-13T12:00:00.000Z","createdAt":"2025-01-01T00:00:00.000Z"}}',
    'swellback/v1/user-1/alertEvents':
        '{"spot-1_2026-01-15":{"id":"spot-1_2026-01-15","uid":"user-1","spotId":"spot-1","forecastHour":"2026-01-15T09:00:00.000Z","kind":"match","score":88,"predictedRating":null,"sentAt":"2026-01-13T06:15:00.000Z","deliveryState":"sent","attemptCount":1}}',
    'swellback/v1/user-1/sessions/2025-10':
        '{"session-1":{"id":"session-1","uid":"user-1","spotId":"spot-1","startAt":"2025-10-14T07:00:00.000Z","durationMin":120,"rating":10,"board":null,"notes":"","snapshot":{"time":"2025-10-14T08:00:00.000Z","waveHeightM":1.7,"wavePeriodS":10,"waveDirDeg":295,"swellHeightM":1.5,"swellPeriodS":12,"swellDirDeg":300,"isSwellEstimated":false,"windSpeedMs":2,"windDirDeg":90,"tideHeightM":-0.5,"tideTrend":"rising","source":{"marine":"meteofrance_wave","wind":"ecmwf_ifs","tide":"Peniche, 2 km away","modelRun":"archive"}},"snapshotState":"ready","createdAt":"2025-10-14T10:00:00.000Z"},"session-2":{"id":"session-2","uid":"user-1","spotId":"spot-1","startAt":"2025-10-15T07:00:00.000Z","durationMin":120,"rating":5,"board":null,"notes":"","snapshot":null,"snapshotState":"pending","createdAt":"2025-10-15T10:00:00.000Z"}}',
    'swellback/v1/user-1/syncState': '{"sessionCursorMs":1760522400000,"hasSynced":true}',
    'swellback/v1/user-1/forecast/spot-1':
        '{"spotId":"spot-1","fetchedAt":"2026-01-13T06:15:00.000Z","hours":[{"time":"2026-01-13T00:00:00.000Z","waveHeightM":2.1,"wavePeriodS":10,"waveDirDeg":295,"swellHeightM":1.5,"swellPeriodS":12,"swellDirDeg":300,"isSwellEstimated":false,"windSpeedMs":2,"windDirDeg":90,"tideHeightM":-0.5,"tideTrend":"rising","source":{"marine":"meteofrance_wave","wind":"ecmwf_ifs","tide":"Peniche, 2 km away","modelRun":"archive"}}],"tideEvents":[{"time":"2026-01-13T10:20:00.000Z","type":"high","heightM":1}],"locationKey":"spot-1@39.3355,-9.3782"}',
    'swellback/v1/user-1/pendingWrite/10':
        '{"collectionName":"sessions","documentId":"session-1","operation":"update","fields":{"rating":9},"formInput":{"spotId":"spot-1","date":"2025-10-14","startTime":"08:00","durationMin":120,"rating":9,"board":"","notes":""},"sequenceNumber":10}',
    'swellback/v1/user-1/pendingWrite/11':
        '{"collectionName":"sessions","documentId":"session-2","operation":"delete","sequenceNumber":11}',
    'swellback/v1/user-1/pendingWrite/9':
        '{"collectionName":"sessions","documentId":"unsynced","operation":"create","fields":{"id":"unsynced","uid":"user-1","spotId":"spot-1","startAt":"2026-01-12T07:00:00.000Z","durationMin":120,"rating":7,"board":null,"notes":"","snapshot":null,"snapshotState":"pending","createdAt":"2026-01-12T10:00:00.000Z"},"formInput":{"spotId":"spot-1","date":"2026-01-12","startTime":"07:00","durationMin":120,"rating":7,"board":"","notes":""},"sequenceNumber":9}',
    'swellback/v1/user-1/refusedWrite/sessions/refused':
        '{"collectionName":"sessions","documentId":"refused","operation":"create","fields":{"id":"refused","uid":"user-1","spotId":"spot-1","startAt":"2026-01-11T07:00:00.000Z","durationMin":120,"rating":3,"board":null,"notes":"Closeouts","snapshot":null,"snapshotState":"pending","createdAt":"2026-01-11T10:00:00.000Z"},"formInput":{"spotId":"spot-1","date":"2026-01-11","startTime":"07:00","durationMin":120,"rating":3,"board":"","notes":"Closeouts"},"sequenceNumber":8}',
});
