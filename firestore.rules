rules_version = '2';

// The ranges repeat functions/domain/validation.js. A collection without a match block below
// (forecastCache, quotas, sessionSummaries) is closed to every client.
service cloud.firestore {
    match /databases/{database}/documents {
        function isOwner(uid) {
            return request.auth != null && request.auth.uid == uid;
        }

        function getUser() {
            return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
        }

        // A deleted user's ID token stays valid for up to an hour. getUser() fails without a profile.
        function hasAccount() {
            return request.auth != null && getUser().get('deletionStartedAt', null) == null;
        }

        function canWrite(uid) {
            return isOwner(uid) && hasAccount();
        }

        function changesOnly(fields) {
            return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
        }

        function isIntegerInRange(value, min, max) {
            return value is int && value >= min && value <= max;
        }

        function isNumberInRange(value, min, max) {
            return value is number && value >= min && value <= max;
        }

        function isText(value, minLength, maxLength) {
            return value is string
                && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
        }

        match /users/{uid} {
            function hasValidPreferences(user) {
                return user.units.keys().hasOnly(['height', 'speed'])
                    && user.units.height in ['m', 'ft']
                    && user.units.speed in ['kmh', 'kn', 'mph']
                    && user.timezone.matches('[A-Za-z0-9_+:/-]{1,64}')
                    && user.uses24HourClock is bool;
            }

            allow get: if isOwner(uid);
            allow update: if canWrite(uid)
                && changesOnly(['units', 'timezone', 'uses24HourClock'])
                && hasValidPreferences(request.resource.data);
        }

        match /spots/{spotId} {
            function hasValidDetails(spot) {
                return isText(spot.name, 1, 40)
                    && isText(spot.notes, 0, 500)
                    && isIntegerInRange(spot.facingDeg, 0, 359)
                    && spot.updatedAt == request.time;
            }

            allow read: if isOwner(resource.data.uid);
            allow update: if canWrite(resource.data.uid)
                && changesOnly(['name', 'notes', 'facingDeg', 'updatedAt'])
                && hasValidDetails(request.resource.data);
        }

        match /sessions/{sessionId} {
            function isOwnActiveSpot(spotId) {
                let user = getUser();
                return isOwner(get(/databases/$(database)/documents/spots/$(spotId)).data.uid)
                    && (spotId in user.activeSpotIds
                        || (user.plan == 'premium' && user.planExpiresAt > request.time));
            }

            // Reading a missing field denies the write, so no function below needs hasAll.
            function isValidSource(source) {
                return source.keys().hasOnly(['marine', 'wind', 'tide', 'modelRun'])
                    && isText(source.marine, 1, 200)
                    && isText(source.wind, 1, 200)
                    && isText(source.tide, 1, 200)
                    && isText(source.modelRun, 1, 200);
            }

            function isValidSnapshot(snapshot) {
                return snapshot.keys().hasOnly([
                        'time', 'waveHeightM', 'wavePeriodS', 'waveDirDeg', 'swellHeightM',
                        'swellPeriodS', 'swellDirDeg', 'isSwellEstimated', 'windSpeedMs',
                        'windDirDeg', 'tideHeightM', 'tideTrend', 'source'
                    ])
                    && snapshot.time.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:00:00[.]000Z')
                    && isNumberInRange(snapshot.waveHeightM, 0, 50)
                    && (snapshot.wavePeriodS == null || isNumberInRange(snapshot.wavePeriodS, 0, 60))
                    && (snapshot.waveDirDeg == null || isNumberInRange(snapshot.waveDirDeg, 0, 360))
                    && isNumberInRange(snapshot.swellHeightM, 0, 50)
                    && isNumberInRange(snapshot.swellPeriodS, 0, 60)
                    && isNumberInRange(snapshot.swellDirDeg, 0, 360)
                    && snapshot.isSwellEstimated is bool
                    && isNumberInRange(snapshot.windSpeedMs, 0, 150)
                    && isNumberInRange(snapshot.windDirDeg, 0, 360)
                    && isNumberInRange(snapshot.tideHeightM, -20, 20)
                    && snapshot.tideTrend in ['rising', 'falling', 'slack']
                    && isValidSource(snapshot.source);
            }

            // A device's clock may be up to a day ahead of the server's.
            function isPastDeviceTime(value) {
                return value is timestamp && value <= request.time + duration.value(1, 'd');
            }

            function isValidSession(session) {
                return session.keys().hasOnly([
                        'id', 'uid', 'spotId', 'startAt', 'durationMin', 'rating', 'board',
                        'notes', 'snapshot', 'snapshotState', 'createdAt', 'updatedAt'
                    ])
                    && session.id == sessionId
                    && sessionId.matches('[A-Za-z0-9-]{1,64}')
                    && session.spotId is string
                    && isPastDeviceTime(session.startAt)
                    // 2017-01-01 starts 14 hours earlier at a spot in UTC+14.
                    && session.startAt >= timestamp.date(2017, 1, 1) - duration.value(14, 'h')
                    && isIntegerInRange(session.durationMin, 15, 600)
                    && isIntegerInRange(session.rating, 1, 10)
                    && (session.board == null || isText(session.board, 0, 60))
                    && isText(session.notes, 0, 500)
                    && (session.snapshotState == 'ready'
                        ? isValidSnapshot(session.snapshot)
                        : session.snapshotState in ['pending', 'failed'] && session.snapshot == null)
                    && session.createdAt is timestamp
                    && session.updatedAt == request.time;
            }

            // A retry may read or delete a session that is already gone.
            allow get: if resource == null ? request.auth != null : isOwner(resource.data.uid);
            allow list: if isOwner(resource.data.uid);
            allow create: if canWrite(request.resource.data.uid)
                && isValidSession(request.resource.data)
                && isOwnActiveSpot(request.resource.data.spotId);
            allow update: if canWrite(resource.data.uid)
                && request.resource.data.uid == resource.data.uid
                && request.resource.data.createdAt == resource.data.createdAt
                && isValidSession(request.resource.data)
                && (request.resource.data.spotId == resource.data.spotId
                    || isOwnActiveSpot(request.resource.data.spotId));
            allow delete: if resource == null ? hasAccount() : canWrite(resource.data.uid);
        }

        match /alertRules/{spotId} {
            function isLocalTime(value) {
                return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
            }

            function hasValidPreferences(rule) {
                return isIntegerInRange(rule.minScore, 50, 95)
                    && isLocalTime(rule.quietStart)
                    && isLocalTime(rule.quietEnd)
                    && rule.includesPredictedDays is bool;
            }

            allow read: if isOwner(resource.data.uid);
            allow update: if canWrite(resource.data.uid)
                && changesOnly(['minScore', 'quietStart', 'quietEnd', 'includesPredictedDays'])
                && hasValidPreferences(request.resource.data);
        }

        match /alertEvents/{eventId} {
            allow read: if isOwner(resource.data.uid);
        }
    }
}
